import type { ContentRecord, ContentType } from '../content/contentTypes';
import { writeCsv } from '../csv/writeCsv';
import { IMPORT_FORMATS } from './formats';

/** A header row and one sample row. */
export function buildTemplateCsv(contentType: ContentType): string {
  const { columns } = IMPORT_FORMATS[contentType];
  return writeCsv([columns.map(({ name }) => name), columns.map(({ example }) => example)]);
}

export function buildExportCsv(contentType: ContentType, items: ContentRecord[]): string {
  const { columns } = IMPORT_FORMATS[contentType];
  const rows = items.map((item) =>
    columns.map(({ field, cellType }) =>
      item[field] === undefined ? '' : cellType.formatCell(item[field]),
    ),
  );
  return writeCsv([columns.map(({ name }) => name), ...rows]);
}
