import { catchRefusal } from '../content/refusal';
import type { RowRefusal } from './contract';

/** Maps `rows`. A row for which `convertRow` throws `RefusalError` is added to `refusals` instead. */
export function convertRows<Row extends { rowNumber: number }, Result>(
  rows: Row[],
  refusals: RowRefusal[],
  convertRow: (row: Row) => Result,
): Result[] {
  return rows.flatMap((row) => {
    const outcome = catchRefusal(() => convertRow(row));
    if ('result' in outcome) return [outcome.result];
    refusals.push({ ...outcome.refusal, rowNumber: row.rowNumber });
    return [];
  });
}
