import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import { getContentSchema, type ContentInput } from '@/domain/content/contentTypes';

import { loadKeyDirectory } from '../content/contentKeys';
import { getTombstonePath, stageChanges } from '../content/contentWrites';
import { readContent } from '../content/writeContent';

// Fifty articles of the greatest length stay under Firestore's 10 MiB a commit.
const ITEMS_PER_TRANSACTION = 50;

type FeedContentType = 'newsItems' | 'sermons' | 'episodes';

/** The `items` that are not stored and that no editor has deleted. */
export async function filterNewItems<Item extends { id: string }>(
  firestore: Firestore,
  contentType: FeedContentType,
  items: Item[],
  transaction?: Transaction,
): Promise<Item[]> {
  if (items.length === 0) return [];

  const listPaths = ({ id }: Item) => [`${contentType}/${id}`, getTombstonePath(contentType, id)];
  const references = items.flatMap(listPaths).map((path) => firestore.doc(path));
  const snapshots = await (transaction ?? firestore).getAll(...references, { fieldMask: [] });
  const storedPaths = new Set(snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path));
  return items.filter((item) => !listPaths(item).some((path) => storedPaths.has(path)));
}

/**
 * Leaves out the `items` that a CSV file or a form has already added under another id. Each gets a
 * tombstone, so that it stays out after an editor changes or deletes that other item.
 */
export async function discardCataloguedAudio<Item extends { id: string; audioUrl: string }>(
  firestore: Firestore,
  contentType: 'sermons' | 'episodes',
  items: Item[],
): Promise<Item[]> {
  const listCandidateIds = await loadKeyDirectory(firestore, contentType, items);
  const storedItems = await readContent(firestore, contentType, items.flatMap(listCandidateIds));
  const isCatalogued = (item: Item) =>
    listCandidateIds(item).some((id) => storedItems.get(id)?.audioUrl === item.audioUrl);

  const tombstonePaths = items
    .filter(isCatalogued)
    .map(({ id }) => getTombstonePath(contentType, id));
  await Promise.all(
    tombstonePaths.map((path) => firestore.doc(path).set({ deletedAt: new Date() })),
  );
  return items.filter((item) => !isCatalogued(item));
}

/**
 * Creates the `inputs` that are new, in order, and resolves to their count. The check and the write
 * share a transaction, so a concurrent import can neither overwrite an edit nor undo a deletion.
 */
export async function createNewContent<Type extends FeedContentType>(
  firestore: Firestore,
  contentType: Type,
  inputs: ContentInput<Type>[],
): Promise<number> {
  const items = inputs.map((input) => getContentSchema(contentType).parse(input));
  let addedCount = 0;
  for (const chunk of splitIntoChunks(items, ITEMS_PER_TRANSACTION)) {
    addedCount += await firestore.runTransaction(async (transaction) => {
      const newItems = await filterNewItems(firestore, contentType, chunk, transaction);
      const changes = newItems.map((after) => ({ after }));
      await stageChanges(firestore, transaction, contentType, changes);
      return changes.length;
    });
  }
  return addedCount;
}
