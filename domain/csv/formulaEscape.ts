/**
 * Text that a spreadsheet would evaluate, including the full-width signs. Leading
 * apostrophes match too, so that escaping and unescaping are exact inverses.
 */
export const FORMULA_PATTERN = /^'*\s*[=+\-@\t\r＝＋－＠]/;

/** Removes the apostrophe that `writeCsv` puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
