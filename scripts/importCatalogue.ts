import type { Refusal } from '@/domain/content/refusal';
import type { ImportResult } from '@/domain/imports/contract';
import type { ImportFile } from '@/domain/imports/parseImportFile';
import { runImport, selectPendingRows } from '@/domain/imports/runImport';
import { importRows } from '@/functions/src/content/importRows';

const REFUSAL_MESSAGES: Record<Refusal['reason'], string> = {
  required: 'is required',
  invalid: 'is not a valid value',
  tooLong: 'is too long',
  ambiguousDate: 'could be day first or month first; write it as YYYY-MM-DD',
  ambiguousNumber: 'could be a decimal or thousands; write it without the dot',
  ambiguousDuration: 'could be hours or minutes; write it in seconds',
  insecureMedia: 'must use https://, because release builds do not play http:// media',
  unknownReference: 'names no existing item; import that item first',
  ambiguousReference: 'names more than one item; use its id',
  overlappingSlot: 'is already on air at that time',
  publishedReport: 'is a published report, which an import cannot change',
  repeatedRow: 'is the number of an earlier row with the same item',
  extraCells: 'has more cells than the header; quote the cell that contains the delimiter',
};

export function printResult(label: string, result: ImportResult): void {
  const { newRowNumbers, changedRowNumbers, unchangedCount, refusals, addedNames } = result;
  for (const { rowNumber, field, value, reason } of refusals) {
    const parts = [
      `Row ${rowNumber}:`,
      field,
      value && JSON.stringify(value),
      REFUSAL_MESSAGES[reason],
    ];
    console.log(parts.filter(Boolean).join(' '));
  }
  console.log(
    `${label}: ${newRowNumbers.length} new, ${changedRowNumbers.length} changed, ` +
      `${unchangedCount} unchanged, ${refusals.length} refused, ${addedNames.length} new names`,
  );
}

/** Prints a dry run, then imports the rows that are new or changed unless `isDryRun` is set. */
export async function importCatalogueFile(
  context: Parameters<typeof importRows>[0],
  file: ImportFile,
  isDryRun: boolean,
): Promise<{ refusedCount: number }> {
  const sendBatch = importRows.bind(null, context);
  if (file.ignoredHeaders.length > 0)
    console.log(`Ignored columns: ${file.ignoredHeaders.join(', ')}`);

  const dryRun = await runImport(file, { isDryRun: true, sendBatch, onProgress: () => {} });
  printResult('Dry run', dryRun);

  if (!isDryRun) {
    const result = await runImport(selectPendingRows(file, dryRun), {
      isDryRun: false,
      sendBatch,
      onProgress: (sentRowCount, rowCount) =>
        console.log(`Imported ${sentRowCount} of ${rowCount} rows`),
    });
    if (result.refusals.length > 0) printResult('Import', result);
    return { refusedCount: dryRun.refusals.length + result.refusals.length };
  }
  return { refusedCount: dryRun.refusals.length };
}
