import Papa from 'papaparse';

import { splitFoldedWords } from '../search/foldText';
import { CsvFileError } from './csvFileError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 30;

export interface CsvColumn {
  name: string;
  /** Other accepted headers. Case, spaces and punctuation never matter. */
  aliases?: string[];
  isRequired?: boolean;
}

export interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  /** The column at each position, or `undefined` for an unknown header. */
  columnNames: (string | undefined)[];
}

/** "Audio URL", "audio_url" and "audioUrl" give the same key. */
export function toLookupKey(text: string): string {
  return splitFoldedWords(text).join('');
}

/** Finds the delimiter and the row that name the most `columns`, skipping title rows above it. */
export function findHeader(text: string, columns: CsvColumn[]): Header {
  const namesByKey = new Map(
    columns.flatMap(({ name, aliases = [] }) =>
      [name, ...aliases].map((alias) => [toLookupKey(alias), name] as const),
    ),
  );
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_ROWS_ABOVE_HEADER,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      columnNames: cells.map((cell) => namesByKey.get(toLookupKey(cell.slice(0, 100)))),
    })),
  );
  const countKnownColumns = (header: Header) => header.columnNames.filter(Boolean).length;
  const [header] = candidates.sort(
    (a, b) => countKnownColumns(b) - countKnownColumns(a) || a.rowIndex - b.rowIndex,
  );
  if (!header) throw new CsvFileError('empty');

  const missingColumns = columns.filter(
    ({ name, isRequired }) => isRequired && !header.columnNames.includes(name),
  );
  if (missingColumns.length > 0) {
    throw new CsvFileError('missingColumns', missingColumns.map(({ name }) => name).join(', '));
  }
  const repeatedName = header.columnNames.find(
    (name, index) => name && header.columnNames.indexOf(name) < index,
  );
  if (repeatedName) throw new CsvFileError('repeatedColumn', repeatedName);
  return header;
}
