import type { Functions } from 'firebase/functions';

import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import { fillInBatches, getComingRange, importInBatches } from '@/domain/lectionary/batches';
import {
  fillDailyEntriesContract,
  importLectionaryBatchContract,
  type FillRange,
} from '@/domain/lectionary/contracts';
import type { LectionaryFile } from '@/domain/lectionary/parseLectionaryFile';
import { BATCH_TIMEOUT_MS, callFunction } from '../firebase/callFunction';

type ProgressListener = (fraction: number) => void;

export function requestFill(functions: Functions, range: FillRange, onProgress?: ProgressListener) {
  return fillInBatches(range, {
    sendBatch: (batch) =>
      callFunction(functions, fillDailyEntriesContract, batch, BATCH_TIMEOUT_MS),
    onProgress,
  });
}

/** Unless `isDryRun` is set, it also fills the coming days from what the file added. */
export async function sendLectionaryFile(
  functions: Functions,
  file: LectionaryFile,
  isDryRun: boolean,
  onProgress: ProgressListener,
) {
  const result = await importInBatches(file, isDryRun, {
    sendBatch: (batch) =>
      callFunction(functions, importLectionaryBatchContract, batch, BATCH_TIMEOUT_MS),
    onProgress,
  });
  if (!isDryRun) await requestFill(functions, getComingRange(toLocalIsoDate(new Date())));
  return result;
}
