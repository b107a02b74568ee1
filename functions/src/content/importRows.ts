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
import { readContent, writeContent } from './writeContent';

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
    const before = storedItems.get(id);
    const input = { ...before, ...fields, ...getServerFields(contentType, before), id };
    const after = validateItem(contentType, input, acceptedMediaOrigins);
    assertNoOverlap(after);
    return { ...row, before, after };
  });

  const pendingRows = acceptedRows.filter(({ before, after }) => !haveSameContent(before, after));
  const missingItems = deduplicateItems(acceptedRows.flatMap((row) => row.missingItems));
  if (!isDryRun) {
    await writeMissingItems(firestore, missingItems);
    await writeContent(
      firestore,
      contentType,
      pendingRows.map((row) => row.after),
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
