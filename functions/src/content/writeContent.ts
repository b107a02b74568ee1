import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections';
import {
  getContentSchema,
  type ContentInput,
  type ContentItem,
  type ContentType,
} from '@/domain/content/contentTypes';
import { parseDocuments } from '@/domain/documents';

import { stageChanges } from './contentWrites';
import type { ContentChange } from './projection';

// An item has up to six writes, and all of them must fit in the same commit.
const COMMIT_LIMITS = { maxItemCount: 64, maxJsonLength: 2_000_000 };

/** The items that exist among `ids`, by id. */
export async function readContent<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  ids: string[],
): Promise<Map<string, ContentItem<Type>>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => firestore.doc(`${contentType}/${id}`));
  const items = parseDocuments(
    await firestore.getAll(...references),
    getContentSchema(contentType),
  );
  return new Map(items.map((item) => [item.id, item]));
}

export async function commitChanges<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  changes: ContentChange<ContentItem<Type>>[],
): Promise<void> {
  for (const chunk of splitIntoBatches(changes, COMMIT_LIMITS)) {
    const batch = firestore.batch();
    await stageChanges(firestore, batch, contentType, chunk);
    await batch.commit();
  }
}

/** Creates or replaces items, each in the same commit as its derived documents. */
export async function writeContent<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  inputs: ContentInput<Type>[],
): Promise<void> {
  const items = inputs.map((input) => getContentSchema(contentType).parse(input));
  const storedItems = await readContent(
    firestore,
    contentType,
    items.map((item) => item.id),
  );
  await commitChanges(
    firestore,
    contentType,
    items.map((after) => ({ before: storedItems.get(after.id), after })),
  );
}

/** Deletes items with their derived documents. */
export async function deleteContent(
  firestore: Firestore,
  contentType: ContentType,
  ids: string[],
): Promise<void> {
  const storedItems = await readContent(firestore, contentType, ids);
  await commitChanges(
    firestore,
    contentType,
    [...storedItems.values()].map((before) => ({ before })),
  );
}
