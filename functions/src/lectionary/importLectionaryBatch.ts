import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import type { ImportResult } from '@/domain/imports/contract';
import type { SourceBatch, SourceDocument } from '@/domain/lectionary/contracts';
import {
  getSourcePath,
  sourceRowSchema,
  type LectionaryFileType,
  type SourceRow,
} from '@/domain/lectionary/sources';
import { SOURCE_STATUS_PATH } from '@/domain/lectionary/status';

import type { AdminClients } from '../serverContext';
import { parseSourceRows } from './readSources';

/**
 * Books and verses are added to the stored ones, so that a second file can supply what a Bible
 * lacks. A day is replaced as a whole, unless that would lose the stored form of a refused row.
 */
function mergeRows(
  fileType: LectionaryFileType,
  storedRows: SourceRow[],
  { rows, isPartial }: SourceDocument,
): SourceRow[] {
  const isDay = fileType === 'lectionary' || fileType === 'synaxarium';
  if (isDay && isPartial && storedRows.length > 0) return storedRows;

  const keptRows = isDay ? [] : storedRows;
  const rowsByIndex = new Map([...keptRows, ...rows].map((row) => [row.index, row]));
  return [...rowsByIndex.values()].sort((a, b) => a.index - b.index);
}

/** A removed row has no number in the file, so every row of a day that lost one counts as changed. */
function recordOutcomes(
  result: ImportResult,
  document: SourceDocument,
  storedRows: SourceRow[],
  mergedRows: SourceRow[],
): void {
  const storedRowsByIndex = new Map(storedRows.map((row) => [row.index, row]));
  const hasLostRows = mergedRows.length < storedRows.length;

  for (const [position, row] of document.rows.entries()) {
    const rowNumber = document.rowNumbers[position] ?? 0;
    const storedRow = storedRowsByIndex.get(row.index);
    if (!storedRow) result.newRowNumbers.push(rowNumber);
    else if (hasLostRows || !isDeepStrictEqual(row, storedRow))
      result.changedRowNumbers.push(rowNumber);
    else result.unchangedCount += 1;
  }
}

export function importLectionaryBatch(
  { firestore }: AdminClients,
  { fileType, documents, isDryRun }: SourceBatch,
): Promise<ImportResult> {
  const getReference = ({ id }: SourceDocument) => firestore.doc(getSourcePath(fileType, id));

  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...documents.map(getReference));
    const result: ImportResult = {
      newRowNumbers: [],
      changedRowNumbers: [],
      unchangedCount: 0,
      refusals: [],
      addedNames: [],
    };
    let addedRowCount = 0;

    for (const [index, document] of documents.entries()) {
      const storedRows = parseSourceRows(snapshots[index], sourceRowSchema);
      const rows = mergeRows(fileType, storedRows, document);
      if (isDeepStrictEqual(rows, storedRows)) {
        result.unchangedCount += document.rows.length;
        continue;
      }
      recordOutcomes(result, document, storedRows, rows);
      if (isDryRun) continue;
      transaction.set(getReference(document), { rows });
      addedRowCount += rows.length - storedRows.length;
    }

    if (addedRowCount !== 0) {
      const rowCounts = { [fileType]: FieldValue.increment(addedRowCount) };
      transaction.set(firestore.doc(SOURCE_STATUS_PATH), { rowCounts }, { merge: true });
    }
    return result;
  });
}
