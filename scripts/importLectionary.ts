import { importInBatches, selectPendingDocuments } from '@/domain/lectionary/batches';
import { parseLectionaryFile } from '@/domain/lectionary/parseLectionaryFile';
import type { LectionaryFileType } from '@/domain/lectionary/sources';
import { fillComingDays } from '@/functions/src/daily/fillDailyEntries';
import { importLectionaryBatch } from '@/functions/src/lectionary/importLectionaryBatch';
import type { AdminClients } from '@/functions/src/serverContext';

import { printResult } from './printResult';

/** Prints a dry run. Unless `isDryRun` is set, it then imports the file and fills the coming days. */
export async function importLectionaryFile(
  clients: AdminClients,
  fileType: LectionaryFileType,
  bytes: Uint8Array,
  isDryRun = false,
): Promise<{ refusedCount: number }> {
  const file = parseLectionaryFile(fileType, bytes);
  const sendBatch = importLectionaryBatch.bind(null, clients);

  const dryRun = await importInBatches(file, true, { sendBatch });
  printResult('Dry run', dryRun);

  if (!isDryRun) {
    await importInBatches(selectPendingDocuments(file, dryRun), false, {
      sendBatch,
      onProgress: (fraction) => console.log(`Imported ${Math.floor(fraction * 100)}%`),
    });
    const { changedDayCount } = await fillComingDays(clients);
    console.log(`Updated the entries of ${changedDayCount} coming days`);
  }
  return { refusedCount: file.refusals.length };
}
