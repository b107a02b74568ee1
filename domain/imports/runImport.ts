import { splitIntoBatches } from '../collections';
import { IMPORT_BATCH_LIMITS, type ImportRequest, type ImportResult } from './contract';
import { IMPORT_FORMATS } from './formats';
import { getPendingRowNumbers, mergeResults } from './importResults';
import type { ImportFile } from './parseImportFile';

interface ImportOptions {
  isDryRun: boolean;
  /** The `importRows` callable in the app, and its handler on the command line. */
  sendBatch(request: ImportRequest): Promise<ImportResult>;
  onProgress(sentRowCount: number, rowCount: number): void;
}

/** Sends the rows of `file` in batches. In the result a refusal's `field` is the column's name. */
export async function runImport(
  file: ImportFile,
  { isDryRun, sendBatch, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const results: ImportResult[] = [];
  let sentRowCount = 0;
  for (const rows of splitIntoBatches(file.rows, IMPORT_BATCH_LIMITS)) {
    results.push(await sendBatch({ contentType: file.contentType, rows, isDryRun }));
    sentRowCount += rows.length;
    onProgress(sentRowCount, file.rows.length);
  }

  const columnNames = new Map(
    IMPORT_FORMATS[file.contentType].columns.map(({ field, name }) => [field, name]),
  );
  const result = mergeResults(results, file.refusals);
  const refusals = result.refusals.map((refusal) => ({
    ...refusal,
    field: columnNames.get(refusal.field) ?? refusal.field,
  }));
  return { ...result, refusals };
}

/** The part of `file` that its dry run found to be new or changed. */
export function selectPendingRows(file: ImportFile, dryRun: ImportResult): ImportFile {
  const rowNumbers = getPendingRowNumbers(dryRun);
  return { ...file, rows: file.rows.filter((row) => rowNumbers.has(row.rowNumber)), refusals: [] };
}
