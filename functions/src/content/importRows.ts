import type { ContentRecord } from '@/domain/content/contentTypes';
import { RefusalError } from '@/domain/content/refusal';
import { validateItem } from '@/domain/content/validateItem';
import { idSchema } from '@/domain/fields';
import type { ImportRequest, ImportResult, RowRefusal } from '@/domain/imports/contract';
import { convertRows } from '@/domain/imports/convertRows';

import type { ServerContext } from '../serverContext';
import { getServerFields, haveSameContent } from './compareItems';
import { createIdResolver } from './idResolver';
import { createReferenceResolver, writeMissingItems, type MissingItem } from './referenceResolver';
import { createOverlapCheck } from './scheduleOverlaps';
import { readContent, replaceItems } from './writeContent';

/** Of several spellings of one name, the first is kept. */
function deduplicateItems(items: MissingItem[]): MissingItem[] {
  const itemsById = new Map<string, MissingItem>();
  for (const item of items) itemsById.set(item.id, itemsById.get(item.id) ?? item);
  return [...itemsById.values()];
}

/** Checks one batch of rows and, unless it is a dry run, stores those that are new or changed. */
export async function importRows(
  { firestore, acceptedMediaOrigins }: Pick<ServerContext, 'firestore' | 'acceptedMediaOrigins'>,
  { contentType, rows, isDryRun }: ImportRequest,
): Promise<ImportResult> {
  const refusals: RowRefusal[] = [];

  const resolveReferences = await createReferenceResolver(firestore, contentType, rows);
  const resolvedRows = convertRows(rows, refusals, resolveReferences);

  const resolveId = await createIdResolver(firestore, contentType, resolvedRows);
  const rowNumbersById = new Map<string, number>();
  const identifiedRows = convertRows(resolvedRows, refusals, (row) => {
    const id = resolveId(row);
    if (!idSchema.safeParse(id).success) throw new RefusalError('invalid', 'id', id);
    // Two rows can name one item differently, as by its Arabic and its English name.
    if (rowNumbersById.has(id)) {
      throw new RefusalError('repeatedRow', '', String(rowNumbersById.get(id)));
    }
    rowNumbersById.set(id, row.rowNumber);
    return { ...row, id };
  });

  const storedItems = await readContent(firestore, contentType, [...rowNumbersById.keys()]);
  const assertNoOverlap = await createOverlapCheck(firestore, contentType);
  const acceptedRows = convertRows(identifiedRows, refusals, ({ id, fields, ...row }) => {
    function rebase(storedItem: ContentRecord | undefined) {
      const input = { ...storedItem, ...fields, ...getServerFields(contentType, storedItem), id };
      return validateItem(contentType, input, acceptedMediaOrigins);
    }
    const before = storedItems.get(id);
    const after = rebase(before);
    assertNoOverlap(after);
    return { ...row, id, before, after, rebase };
  });

  const pendingRows = acceptedRows.filter(({ before, after }) => !haveSameContent(before, after));
  const missingItems = deduplicateItems(acceptedRows.flatMap((row) => row.missingItems));
  if (!isDryRun) {
    await writeMissingItems(firestore, missingItems);
    await replaceItems(
      firestore,
      contentType,
      pendingRows.map(({ id, after, rebase }) => ({ id, after, rebase })),
    );
  }
  return {
    newRowNumbers: pendingRows.filter((row) => !row.before).map((row) => row.rowNumber),
    changedRowNumbers: pendingRows.filter((row) => row.before).map((row) => row.rowNumber),
    unchangedCount: acceptedRows.length - pendingRows.length,
    refusals,
    addedNames: missingItems.map(({ id, name }) => ({ id, name })),
  };
}
