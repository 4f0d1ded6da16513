import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formulaEscape';

export const CSV_MIME = 'text/csv';

export type CsvCell = string | number | null;

/** Rows that each end with CRLF, to append to a file that `writeCsv` began. Text never becomes a formula. */
export function writeCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Starts with a byte order mark, without which Excel doesn't read the file as UTF-8. */
export function writeCsv(header: readonly string[], rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + writeCsvRows([[...header], ...rows]);
}
