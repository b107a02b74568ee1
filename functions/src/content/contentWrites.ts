import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ContentItem, ContentRecord, ContentType } from '@/domain/content/contentTypes';

import { DAILY_PROJECTIONS } from '../daily/projections';
import { HYMN_PROJECTIONS } from '../hymns/projections';
import { NEWS_PROJECTIONS } from '../news/projections';
import { RADIO_PROJECTIONS } from '../radio/projections';
import { SERMON_PROJECTIONS } from '../sermons/projections';
import { projectContentKey } from './contentKeys';
import { projectEditorEntry } from './editorEntries';
import type { ContentChange, DocumentWrite, Projection } from './projection';

const PROJECTIONS: { [Type in ContentType]?: Projection<ContentItem<Type>> } = {
  ...DAILY_PROJECTIONS,
  ...HYMN_PROJECTIONS,
  ...NEWS_PROJECTIONS,
  ...RADIO_PROJECTIONS,
  ...SERMON_PROJECTIONS,
};

/** A feed would import a deleted item of these types again, so its id is remembered. */
const FEED_CONTENT_TYPES: ContentType[] = ['newsItems', 'sermons', 'episodes'];

/** The document whose presence keeps feeds from importing the item with `id`. */
export function getTombstonePath(contentType: ContentType, id: string): string {
  return `deletedContent/${contentType}_${id}`;
}

function listItemWrites(
  contentType: ContentType,
  { before, after }: ContentChange<ContentRecord>,
): DocumentWrite[] {
  if (after) return [{ operation: 'set', path: `${contentType}/${after.id}`, data: after }];
  if (!before) return [];

  const writes: DocumentWrite[] = [{ operation: 'delete', path: `${contentType}/${before.id}` }];
  if (FEED_CONTENT_TYPES.includes(contentType)) {
    writes.push({
      operation: 'set',
      path: getTombstonePath(contentType, before.id),
      data: { deletedAt: new Date() },
    });
  }
  return writes;
}

/** Adds `changes` and their derived documents to `transaction`. */
export async function stageChanges<Type extends ContentType>(
  firestore: Firestore,
  transaction: Transaction,
  contentType: Type,
  changes: ContentChange<ContentItem<Type>>[],
): Promise<void> {
  const writes = [
    ...changes.flatMap((change) => [
      ...listItemWrites(contentType, change),
      ...projectEditorEntry(contentType, change),
      ...projectContentKey(contentType, change),
    ]),
    ...((await PROJECTIONS[contentType]?.(firestore, changes)) ?? []),
  ];
  for (const write of writes) {
    const reference = firestore.doc(write.path);
    if (write.operation === 'delete') transaction.delete(reference);
    else transaction.set(reference, write.data, { merge: write.operation === 'merge' });
  }
}
