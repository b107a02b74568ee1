export const MAX_FILE_BYTES = 50_000_000;
export const MAX_ROW_COUNT = 100_000;

const MESSAGES = {
  tooLarge: `The file is larger than ${MAX_FILE_BYTES} bytes`,
  tooManyRows: `The file has more than ${MAX_ROW_COUNT} rows`,
  notUtf8: 'The file is not UTF-8 text; save it as "CSV UTF-8"',
  empty: 'The file has no data rows',
  missingColumns: 'The header row lacks required columns',
  repeatedColumn: 'The header row repeats a column',
  unclosedQuote: 'A quoted cell is not closed in row',
};

/** A fault of the whole file. `detail` names the columns or the row number. */
export class CsvFileError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    readonly detail = '',
  ) {
    super(detail ? `${MESSAGES[reason]}: ${detail}` : MESSAGES[reason]);
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new CsvFileError('tooLarge');
}
