import type { ContentType } from '../content/contentTypes';
import { catchRefusal, RefusalError } from '../content/refusal';
import { readCsvTable, type CsvRow } from '../csv/readCsvTable';
import { foldText } from '../search/foldText';
import type { ImportRow, RowRefusal } from './contract';
import { detectDateOrder, type DateOrder } from './dates';
import { IMPORT_FORMATS, type ImportColumn } from './formats';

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

/** Two sermons can share title, speaker and date, so a later row is told apart by its content. */
function listCandidateKeys(fields: ImportRow['fields'], keyFields: string[]): string[] {
  if (fields.id) return [`id:${fields.id}`];
  const key = keyFields
    .map((field) => String(fields[field] ?? ''))
    .map((text) => foldText(text) || text)
    .join('|');
  const content = fields.audioUrl ?? fields.videoUrl ?? fields.textCoptic ?? fields.link ?? '';
  return [key, `${key}|${content}`];
}

/** Parses a CSV file into rows for the server. Throws `CsvFileError` for a fault of the whole file. */
export function parseImportFile(contentType: ContentType, bytes: Uint8Array): ImportFile {
  const { columns, keyFields } = IMPORT_FORMATS[contentType];
  const table = readCsvTable(bytes, columns);
  const dateOrder = detectDateOrder(table.rows.map((row) => row.cells.date ?? ''));

  const file: ImportFile = {
    contentType,
    rows: [],
    refusals: [],
    ignoredHeaders: table.ignoredHeaders,
  };
  const rowNumbersByKey = new Map<string, number>();

  function parseRow(row: CsvRow): ImportRow {
    const fields = parseFields(row, columns, dateOrder);
    const candidateKeys = listCandidateKeys(fields, keyFields);
    const freeKeys = candidateKeys.filter((key) => !rowNumbersByKey.has(key));
    const [key] = freeKeys;
    if (key === undefined) {
      throw new RefusalError(
        'repeatedRow',
        '',
        String(rowNumbersByKey.get(candidateKeys.at(-1) ?? '')),
      );
    }
    for (const freeKey of freeKeys) rowNumbersByKey.set(freeKey, row.rowNumber);
    return { rowNumber: row.rowNumber, key, fields };
  }

  for (const row of table.rows) {
    const outcome = catchRefusal(() => parseRow(row));
    if ('refusal' in outcome) file.refusals.push({ ...outcome.refusal, rowNumber: row.rowNumber });
    else file.rows.push(outcome.result);
  }
  return file;
}
