import type { ContentType } from '../content/contentTypes';
import { catchRefusal, RefusalError } from '../content/refusal';
import { readCsvTable, type CsvRow } from '../csv/readCsvTable';
import type { ImportRow, RowRefusal } from './contract';
import { convertRows } from './convertRows';
import { detectDateOrder, type DateOrder } from './dates';
import { IMPORT_FORMATS, type ImportColumn } from './formats';
import { getItemDiscriminator, getItemKey } from './itemKeys';

export interface ImportFile {
  contentType: ContentType;
  rows: ImportRow[];
  refusals: RowRefusal[];
  ignoredHeaders: string[];
}

function parseFields(
  row: CsvRow,
  columns: ImportColumn[],
  dateOrder: DateOrder,
): ImportRow['fields'] {
  if (row.hasExtraCells) throw new RefusalError('extraCells');

  const fields: ImportRow['fields'] = {};
  for (const { name, field, cellType, isRequired } of columns) {
    const text = row.cells[name];
    if (text === undefined) continue;
    if (text === '' && isRequired) throw new RefusalError('required', field);

    const outcome = catchRefusal(() => (text === '' ? null : cellType.parseCell(text, dateOrder)));
    if ('refusal' in outcome) throw new RefusalError(outcome.refusal.reason, field, text);
    fields[field] = outcome.result;
  }
  return fields;
}

/** Parses a CSV file into rows for the server. Throws `CsvFileError` for a fault of the whole file. */
export function parseImportFile(contentType: ContentType, bytes: Uint8Array): ImportFile {
  const { columns } = IMPORT_FORMATS[contentType];
  const table = readCsvTable(bytes, columns);
  const dateOrder = detectDateOrder(table.rows.map((row) => row.cells.date ?? ''));
  const refusals: RowRefusal[] = [];
  const rowNumbersByIdentity = new Map<string, number>();
  const rowCountsByKey = new Map<string, number>();

  const parsedRows = convertRows(table.rows, refusals, (row) => {
    const fields = parseFields(row, columns, dateOrder);
    const key = getItemKey(contentType, fields);
    const identity = fields.id ? `id:${fields.id}` : `${key}|${getItemDiscriminator(fields)}`;
    const earlierRowNumber = rowNumbersByIdentity.get(identity);
    if (earlierRowNumber) throw new RefusalError('repeatedRow', '', String(earlierRowNumber));
    rowNumbersByIdentity.set(identity, row.rowNumber);
    rowCountsByKey.set(key, (rowCountsByKey.get(key) ?? 0) + 1);
    return { rowNumber: row.rowNumber, key, fields };
  });

  const rows = parsedRows.map(({ key, ...row }) => ({
    ...row,
    isKeyShared: rowCountsByKey.get(key) !== 1,
  }));
  return { contentType, rows, refusals, ignoredHeaders: table.ignoredHeaders };
}
