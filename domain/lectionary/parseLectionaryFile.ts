import { RefusalError } from '../content/refusal';
import { readCsvTable, type CsvRow } from '../csv/readCsvTable';
import type { RowRefusal } from '../imports/contract';
import { convertRows } from '../imports/convertRows';
import type { SourceDocument } from './contracts';
import { FILE_FORMATS } from './fileFormats';
import type { LectionaryFileType } from './sources';

export interface LectionaryFile {
  fileType: LectionaryFileType;
  documents: SourceDocument[];
  refusals: RowRefusal[];
  ignoredHeaders: string[];
}

/** Groups the rows of a CSV file by document. Throws `CsvFileError` for a fault of the whole file. */
export function parseLectionaryFile(
  fileType: LectionaryFileType,
  bytes: Uint8Array,
): LectionaryFile {
  const { columnNames, parseDocumentId, parseRow } = FILE_FORMATS[fileType];
  const columns = columnNames.map((name) => ({ name, isRequired: true }));
  const table = readCsvTable(bytes, columns);
  const documentsById = new Map<string, SourceDocument>();
  const rowNumbersByKey = new Map<string, number>();

  function addRow({ rowNumber, cells, hasExtraCells }: CsvRow): void {
    const id = parseDocumentId(cells);
    const document = documentsById.get(id) ?? { id, rows: [], rowNumbers: [], isPartial: false };
    documentsById.set(id, document);
    try {
      if (hasExtraCells) throw new RefusalError('extraCells');
      const row = parseRow(cells, document.rows.length);
      const key = `${id}/${row.index}`;
      const firstRowNumber = rowNumbersByKey.get(key);
      if (firstRowNumber) throw new RefusalError('repeatedRow', '', String(firstRowNumber));
      rowNumbersByKey.set(key, rowNumber);
      document.rows.push(row);
      document.rowNumbers.push(rowNumber);
    } catch (error) {
      document.isPartial = true;
      throw error;
    }
  }

  const refusals: RowRefusal[] = [];
  convertRows(table.rows, refusals, addRow);
  const documents = [...documentsById.values()].filter(({ rows }) => rows.length > 0);
  return { fileType, documents, refusals, ignoredHeaders: table.ignoredHeaders };
}
