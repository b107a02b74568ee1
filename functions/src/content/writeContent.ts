import type { Firestore } from 'firebase-admin/firestore';
import type * as z from 'zod';

import { splitIntoChunks } from '@/domain/collections';
import {
  CONTENT_SCHEMAS,
  type ContentInput,
  type ContentItem,
  type ContentType,
} from '@/domain/content/contentTypes';
import { parseDocument } from '@/domain/documents';

import { HYMN_PROJECTIONS } from '../hymns/projections';
import { NEWS_PROJECTIONS } from '../news/projections';
import { RADIO_PROJECTIONS } from '../radio/projections';
import { SERMON_PROJECTIONS } from '../sermons/projections';
import type { Projection } from './projection';

const ITEMS_PER_BATCH = 200;

const PROJECTIONS: { [Type in ContentType]?: Projection<ContentItem<Type>> } = {
  ...HYMN_PROJECTIONS,
  ...NEWS_PROJECTIONS,
  ...RADIO_PROJECTIONS,
  ...SERMON_PROJECTIONS,
};

/** Creates or replaces items, each in the same batch as its derived documents. */
export async function writeContent<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  inputs: ContentInput<Type>[],
): Promise<void> {
  const schema = CONTENT_SCHEMAS[contentType] as unknown as z.ZodType<ContentItem<Type>>;
  const collection = firestore.collection(contentType);

  for (const chunk of splitIntoChunks(inputs, ITEMS_PER_BATCH)) {
    const items = chunk.map((input) => schema.parse(input));
    const snapshots = await firestore.getAll(...items.map((item) => collection.doc(item.id)));
    const changes = snapshots.map((snapshot, index) => ({
      before: parseDocument(snapshot, schema),
      after: items[index],
    }));

    const batch = firestore.batch();
    for (const item of items) batch.set(collection.doc(item.id), item);
    for (const write of (await PROJECTIONS[contentType]?.(firestore, changes)) ?? []) {
      const reference = firestore.doc(write.path);
      if (write.operation === 'delete') batch.delete(reference);
      else batch.set(reference, write.data, { merge: write.operation === 'merge' });
    }
    await batch.commit();
  }
}
