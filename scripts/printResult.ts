import type { Refusal } from '@/domain/content/refusal';
import type { ImportResult } from '@/domain/imports/contract';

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
