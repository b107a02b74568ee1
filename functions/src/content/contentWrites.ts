import type { DocumentReference, Firestore, SetOptions } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import type { ContentItem, ContentRecord, ContentType } from '@/domain/content/contentTypes';

import { DAILY_PROJECTIONS } from '../daily/projections';
import { HYMN_PROJECTIONS } from '../hymns/projections';
import { NEWS_PROJECTIONS } from '../news/projections';
import { RADIO_PROJECTIONS } from '../radio/projections';
import { SERMON_PROJECTIONS } from '../sermons/projections';
import { projectEditorEntry } from './editorEntries';
import type { ContentChange, DocumentWrite, Projection } from './projection';

/** Keeps a commit, with the index entries of its search tokens, under Firestore's 10 MiB. */
const MAX_WRITES_PER_COMMIT = 400;

const PROJECTIONS: { [Type in ContentType]?: Projection<ContentItem<Type>> } = {
  ...DAILY_PROJECTIONS,
  ...HYMN_PROJECTIONS,
  ...NEWS_PROJECTIONS,
  ...RADIO_PROJECTIONS,
  ...SERMON_PROJECTIONS,
};

/** A feed would import a deleted item of these types again, so its id is remembered. */
const FEED_CONTENT_TYPES: ContentType[] = ['newsItems', 'sermons', 'episodes'];

/** A batch or a transaction. */
interface Writer {
  set(reference: DocumentReference, data: object, options: SetOptions): unknown;
  delete(reference: DocumentReference): unknown;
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
      path: `deletedContent/${contentType}_${before.id}`,
      data: { deletedAt: new Date() },
    });
  }
  return writes;
}

function applyWrites(firestore: Firestore, writer: Writer, writes: DocumentWrite[]): void {
  for (const write of writes) {
    const reference = firestore.doc(write.path);
    if (write.operation === 'delete') writer.delete(reference);
    else writer.set(reference, write.data, { merge: write.operation === 'merge' });
  }
}

/**
 * Adds `changes` and their derived documents to `writer`. Derived documents that do not fit in one
 * commit, as when a speaker with thousands of sermons is renamed, are committed first, so that
 * after a failure the item is unchanged and saving it again completes them.
 */
export async function stageChanges<Type extends ContentType>(
  firestore: Firestore,
  writer: Writer,
  contentType: Type,
  changes: ContentChange<ContentItem<Type>>[],
): Promise<void> {
  const writes = [
    ...changes.flatMap((change) => [
      ...listItemWrites(contentType, change),
      ...projectEditorEntry(contentType, change),
    ]),
    ...((await PROJECTIONS[contentType]?.(firestore, changes)) ?? []),
  ];
  const [stagedWrites = [], ...overflowChunks] = splitIntoChunks(writes, MAX_WRITES_PER_COMMIT);
  for (const chunk of overflowChunks) {
    const batch = firestore.batch();
    applyWrites(firestore, batch, chunk);
    await batch.commit();
  }
  applyWrites(firestore, writer, stagedWrites);
}
