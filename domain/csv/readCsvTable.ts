import Papa from 'papaparse';

import { assertFileSize, CsvFileError, MAX_ROW_COUNT } from './csvFileError';
import { findHeader, type CsvColumn, type Header } from './findHeader';
import { unescapeFormula } from './formulaEscape';

export interface CsvRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  /** Trimmed cells by column name. A column that the file lacks has no entry. */
  cells: Record<string, string>;
  /** The row has cells past the header, which usually means an unquoted delimiter. */
  hasExtraCells: boolean;
}

interface CsvTable {
  rows: CsvRow[];
  ignoredHeaders: string[];
}

// Editors for Arabic text leave direction marks and zero-width spaces around what is pasted.
const INVISIBLE_EDGES = /^[\u200B-\u200F\u202A-\u202E]+|[\u200B-\u200F\u202A-\u202E]+$/g;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('notUtf8');
  }
}

function toRow(values: string[], rowNumber: number, header: Header): CsvRow {
  const cells: CsvRow['cells'] = {};
  header.columnNames.forEach((name, index) => {
    if (name)
      cells[name] = unescapeFormula(
        (values[index] ?? '').trim().replace(INVISIBLE_EDGES, '').trim(),
      );
  });
  const hasExtraCells = values.slice(header.cells.length).some((value) => value.trim() !== '');
  return { rowNumber, cells, hasExtraCells };
}

/** Reads a table as Excel or Google Sheets saves it. Throws `CsvFileError`. */
export function readCsvTable(bytes: Uint8Array, columns: CsvColumn[]): CsvTable {
  assertFileSize(bytes.length);
  const text = decodeText(bytes).replace(/\r+\n|\r/g, '\n');
  // UTF-16 text without a byte order mark is valid UTF-8 that is full of NUL characters.
  if (text.includes('\0')) throw new CsvFileError('notUtf8');
  const header = findHeader(text, columns);

  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step: ({ data: values, errors }) => {
      rowNumber += 1;
      if (rowNumber <= header.rowIndex) return;
      if (errors.length > 0) throw new CsvFileError('unclosedQuote', String(rowNumber));

      const isHeader = values.every((value, index) => value === header.cells[index]);
      if (isHeader || values.every((value) => value.trim() === '')) return;
      if (rows.length === MAX_ROW_COUNT) throw new CsvFileError('tooManyRows');
      rows.push(toRow(values, rowNumber, header));
    },
  });
  if (rows.length === 0) throw new CsvFileError('empty');

  const ignoredHeaders = header.cells.filter(
    (cell, index) => cell.trim() !== '' && !header.columnNames[index],
  );
  return { rows, ignoredHeaders };
}
