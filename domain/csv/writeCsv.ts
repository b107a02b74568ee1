import Papa from 'papaparse';

import { escapeFormula } from './formulaEscape';

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

export function writeCsv(rows: string[][]): string {
  const escapedRows = rows.map((row) => row.map(escapeFormula));
  // Quoting every cell keeps it whole in a spreadsheet that splits on semicolons.
  return `${BYTE_ORDER_MARK}${Papa.unparse(escapedRows, { quotes: true })}\r\n`;
}
