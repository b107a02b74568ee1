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

// Keeps a commit, with the index entries of its search tokens, under Firestore's 10 MiB.
const COMMIT_LIMITS = { maxItemCount: 64, maxJsonLength: 2_000_000 };

/** The items that exist among `ids`, by id. */
export async function readContent<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  ids: string[],
  reader: Pick<Firestore, 'getAll'> = firestore,
): Promise<Map<string, ContentItem<Type>>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => firestore.doc(`${contentType}/${id}`));
  const items = parseDocuments(await reader.getAll(...references), getContentSchema(contentType));
  return new Map(items.map((item) => [item.id, item]));
}

interface Replacement<Item> {
  id: string;
  /** Missing for an item that is deleted. */
  after?: Item;
  /** Computes `after` again from the item as it is stored at the time of the commit. */
  rebase?(storedItem: Item | undefined): Item;
}

/** Derived counts depend on the stored item, so it is read in the same transaction. */
export async function replaceItems<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  replacements: Replacement<ContentItem<Type>>[],
): Promise<void> {
  for (const chunk of splitIntoBatches(replacements, COMMIT_LIMITS)) {
    await firestore.runTransaction(async (transaction) => {
      const storedItems = await readContent(
        firestore,
        contentType,
        chunk.map(({ id }) => id),
        transaction,
      );
      const changes = chunk
        .map(({ id, after, rebase }) => ({
          before: storedItems.get(id),
          after: rebase?.(storedItems.get(id)) ?? after,
        }))
        .filter(({ before, after }) => before ?? after);
      await stageChanges(firestore, transaction, contentType, changes);
    });
  }
}

/** Creates or replaces items, each in the same commit as its derived documents. */
export async function writeContent<Type extends ContentType>(
  firestore: Firestore,
  contentType: Type,
  inputs: ContentInput<Type>[],
): Promise<void> {
  const items = inputs.map((input) => getContentSchema(contentType).parse(input));
  await replaceItems(
    firestore,
    contentType,
    items.map((after) => ({ id: after.id, after })),
  );
}

/** Deletes items with their derived documents. */
export async function deleteContent(
  firestore: Firestore,
  contentType: ContentType,
  ids: string[],
): Promise<void> {
  await replaceItems(
    firestore,
    contentType,
    ids.map((id) => ({ id })),
  );
}
