import * as z from 'zod';

import { calendarDateSchema } from '../calendar/isoDate';
import { MAX_READING_COUNT } from '../daily/schemas';
import { idSchema } from '../fields';
import { importResultSchema } from '../imports/contract';
import {
  bookRowSchema,
  lectionaryRowSchema,
  storyRowSchema,
  verseRowSchema,
  type LectionaryFileType,
  type SourceRow,
} from './sources';

/** The number of days after today that always have entries. */
export const FILLED_DAY_COUNT = 60;
export const MAX_DAYS_PER_FILL = 31;
export const SOURCE_BATCH_LIMITS = { maxItemCount: 200, maxJsonLength: 300_000 };

export interface SourceDocument {
  id: string;
  rows: SourceRow[];
  /** The number that each of `rows` has in the file. */
  rowNumbers: number[];
  /** Some row of the file that belongs to this document was refused. */
  isPartial: boolean;
}

export interface SourceBatch {
  fileType: LectionaryFileType;
  documents: SourceDocument[];
  isDryRun: boolean;
}

function createBatchSchema(
  fileTypes: LectionaryFileType[],
  rowsSchema: z.ZodType<SourceRow[], SourceRow[]>,
) {
  const documentSchema = z.object({
    id: idSchema,
    rows: rowsSchema,
    rowNumbers: z.array(z.int()),
    isPartial: z.boolean(),
  });
  return z.object({
    fileType: z.literal(fileTypes),
    documents: z.array(documentSchema).min(1).max(SOURCE_BATCH_LIMITS.maxItemCount),
    isDryRun: z.boolean(),
  });
}

export const importLectionaryBatchContract = {
  name: 'importLectionaryBatch',
  input: z.discriminatedUnion('fileType', [
    createBatchSchema(['books'], z.array(bookRowSchema)),
    createBatchSchema(['lectionary'], z.array(lectionaryRowSchema).max(MAX_READING_COUNT)),
    createBatchSchema(['bible-ar', 'bible-en'], z.array(verseRowSchema)),
    createBatchSchema(['synaxarium'], z.array(storyRowSchema)),
  ]),
  output: importResultSchema,
};

export const fillDailyEntriesContract = {
  name: 'fillDailyEntries',
  input: z.object({
    startDate: calendarDateSchema,
    dayCount: z.int().min(1).max(MAX_DAYS_PER_FILL),
  }),
  output: z.object({ changedDayCount: z.int() }),
};
export type FillRange = z.infer<typeof fillDailyEntriesContract.input>;
export type FillResult = z.infer<typeof fillDailyEntriesContract.output>;
