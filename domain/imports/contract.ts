import * as z from 'zod';

import { contentTypeSchema } from '../content/contentTypes';
import { refusalSchema } from '../content/refusal';

export const IMPORT_BATCH_LIMITS = { maxItemCount: 500, maxJsonLength: 1_000_000 };

const importRowSchema = z.object({
  rowNumber: z.int(),
  /** Another row of the file, possibly in another batch, has the same key fields. */
  isKeyShared: z.boolean(),
  /** `null` clears a field. A field that is left out keeps its stored value. */
  fields: z.record(z.string(), z.unknown()),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const rowRefusalSchema = refusalSchema.extend({ rowNumber: z.int() });
export type RowRefusal = z.infer<typeof rowRefusalSchema>;

export const importResultSchema = z.object({
  newRowNumbers: z.array(z.int()),
  changedRowNumbers: z.array(z.int()),
  unchangedCount: z.int(),
  refusals: z.array(rowRefusalSchema),
  /** The speakers, topics, series and seasons that the rows name and that did not exist. */
  addedNames: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importRowsContract = {
  name: 'importRows',
  input: z.object({
    contentType: contentTypeSchema,
    rows: z.array(importRowSchema).max(IMPORT_BATCH_LIMITS.maxItemCount),
    isDryRun: z.boolean(),
  }),
  output: importResultSchema,
};
export type ImportRequest = z.infer<typeof importRowsContract.input>;
