import type { ImportFile } from '@/domain/imports/parseImportFile';
import { runImport, selectPendingRows } from '@/domain/imports/runImport';
import { importRows } from '@/functions/src/content/importRows';

import { printResult } from './printResult';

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
