// The app passes callables to these functions, and the command line passes their handlers.
import { addDays } from '../calendar/isoDate';
import { splitIntoBatches } from '../collections';
import type { ImportResult } from '../imports/contract';
import { getPendingRowNumbers, mergeResults } from '../imports/importResults';
import {
  FILLED_DAY_COUNT,
  MAX_DAYS_PER_FILL,
  SOURCE_BATCH_LIMITS,
  type FillRange,
  type FillResult,
  type SourceBatch,
} from './contracts';
import type { LectionaryFile } from './parseLectionaryFile';

interface BatchOptions<Batch, Result> {
  sendBatch(batch: Batch): Promise<Result>;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

export async function importInBatches(
  { fileType, documents, refusals }: LectionaryFile,
  isDryRun: boolean,
  { sendBatch, onProgress }: BatchOptions<SourceBatch, ImportResult>,
): Promise<ImportResult> {
  const batches = splitIntoBatches(documents, SOURCE_BATCH_LIMITS);
  const results: ImportResult[] = [];
  for (const batch of batches) {
    results.push(await sendBatch({ fileType, documents: batch, isDryRun }));
    onProgress?.(results.length / batches.length);
  }
  return mergeResults(results, refusals);
}

/** The part of `file` in which its dry run found a new or changed row. */
export function selectPendingDocuments(file: LectionaryFile, dryRun: ImportResult): LectionaryFile {
  const pendingRowNumbers = getPendingRowNumbers(dryRun);
  const documents = file.documents.filter(({ rowNumbers }) =>
    rowNumbers.some((rowNumber) => pendingRowNumbers.has(rowNumber)),
  );
  return { ...file, documents, refusals: [] };
}

export async function fillInBatches(
  { startDate, dayCount }: FillRange,
  { sendBatch, onProgress }: BatchOptions<FillRange, FillResult>,
): Promise<FillResult> {
  let changedDayCount = 0;
  for (let offset = 0; offset < dayCount; offset += MAX_DAYS_PER_FILL) {
    const batchDayCount = Math.min(MAX_DAYS_PER_FILL, dayCount - offset);
    const result = await sendBatch({
      startDate: addDays(startDate, offset),
      dayCount: batchDayCount,
    });
    changedDayCount += result.changedDayCount;
    onProgress?.((offset + batchDayCount) / dayCount);
  }
  return { changedDayCount };
}

/** Today and the coming days, with one more day at each end for readers in other time zones. */
export function getComingRange(today: string): FillRange {
  return { startDate: addDays(today, -1), dayCount: FILLED_DAY_COUNT + 3 };
}
