import Papa from 'papaparse';
import { DomainError } from '../common/DomainError';
import { splitWords } from '../common/text';
import { unescapeFormula } from './formulaEscape';

export const MAX_CSV_ROW_COUNT = 100_000;
const DELIMITERS = [',', ';', '\t', '|'];
/** Titles and notes may fill this many rows above the header. */
const MAX_HEADER_ROW_NUMBER = 50;
/** The header must end within this many characters. */
const MAX_HEADER_OFFSET = 20_000;
/** Control characters other than tab and line feed, with any terminal colour code, and zero-width spaces. */
const INVISIBLE_PATTERN = /[^\P{Cc}\t\n](\[[\d;]*m)?|[\u200b\ufeff]/gu;
const CONTENT_PATTERN = /[\p{L}\p{N}]/u;

export interface CsvLayout<Column extends string> {
  /** Each column's other headings. Case, accents, spaces and punctuation are ignored. */
  aliases: Record<Column, readonly string[]>;
  requiredColumns: readonly NoInfer<Column>[];
}

export interface CsvRow<Column extends string> {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  /** Trimmed. A column that the file lacks is undefined; an empty cell is ''. */
  cells: Partial<Record<Column, string>>;
  /** True if a value lies beyond the header, so the other cells may be shifted. */
  hasExtraCells: boolean;
}

interface Header<Column> {
  delimiter: string;
  rowIndex: number;
  /** By cell index. Undefined for an unknown heading. */
  columns: (Column | undefined)[];
  missingColumns: Column[];
}

function toHeadingKey(heading: string): string {
  return splitWords(heading).join('');
}

/** Parses afresh from each line, so that a stray quotation mark in a title can't hide the header. */
function listHeaderCandidates<Column extends string>(
  lines: string[],
  layout: CsvLayout<Column>,
): Header<Column>[] {
  const columnsByKey = new Map(
    (Object.keys(layout.aliases) as Column[]).flatMap(column =>
      [column, ...layout.aliases[column]].map(
        heading => [toHeadingKey(heading), column] as const,
      ),
    ),
  );
  return DELIMITERS.flatMap(delimiter =>
    lines.map((_, rowIndex) => {
      const [cells = []] = Papa.parse<string[]>(
        lines.slice(rowIndex).join('\n'),
        { delimiter, preview: 1 },
      ).data;
      const columns = cells.map(cell => columnsByKey.get(toHeadingKey(cell)));
      const missingColumns = layout.requiredColumns.filter(
        column => !columns.includes(column),
      );
      return { delimiter, rowIndex, columns, missingColumns };
    }),
  );
}

/** The row and delimiter that give the most required columns, then the most known ones. */
function findHeader<Column extends string>(
  lines: string[],
  layout: CsvLayout<Column>,
): Header<Column> {
  const countKnown = ({ columns }: Header<Column>) =>
    columns.filter(Boolean).length;
  const [header] = listHeaderCandidates(lines, layout).sort(
    (a, b) =>
      a.missingColumns.length - b.missingColumns.length ||
      countKnown(b) - countKnown(a) ||
      a.rowIndex - b.rowIndex,
  );
  if (!header || lines.join('') === '') {
    throw new DomainError('admin.csvEmpty');
  }
  if (header.missingColumns.length > 0) {
    throw new DomainError('admin.csvMissingColumns', {
      columns: header.missingColumns.join(', '),
    });
  }
  const duplicate = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) !== index,
  );
  if (duplicate) {
    throw new DomainError('admin.csvDuplicateColumn', { column: duplicate });
  }
  return header;
}

/** Papa Parse reads `a, "b"` as a value with literal quotation marks. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

function parseRecords(
  text: string,
  { delimiter, rowIndex }: Header<string>,
): string[][] {
  const { data, errors } = Papa.parse<string[]>(
    removeSpacesBeforeQuotes(text, delimiter),
    { delimiter },
  );
  const [error] = errors;
  if (error) {
    throw new DomainError('admin.csvBrokenQuotes', {
      rowNumber: rowIndex + (error.row ?? 0) + 1,
    });
  }
  return data;
}

function buildRow<Column extends string>(
  values: string[],
  rowIndex: number,
  { columns }: Header<Column>,
): CsvRow<Column> {
  const cells: CsvRow<Column>['cells'] = {};
  columns.forEach((column, index) => {
    if (column) {
      cells[column] = unescapeFormula((values[index] ?? '').trim()).trim();
    }
  });
  return {
    rowNumber: rowIndex + 1,
    cells,
    hasExtraCells: values.slice(columns.length).some(value => value.trim()),
  };
}

/**
 * Reads a table as a spreadsheet or a person saves it. Rows above the header, rows with no letter
 * or digit, repeated headers and unknown columns are ignored. Throws an `admin.csv…` error.
 */
export function readCsv<Column extends string>(
  fileText: string,
  layout: CsvLayout<Column>,
): CsvRow<Column>[] {
  const text = fileText
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .trimEnd();
  const topLines = text
    .slice(0, MAX_HEADER_OFFSET)
    .split('\n', MAX_HEADER_ROW_NUMBER);
  const header = findHeader(topLines, layout);
  const headerOffset = topLines
    .slice(0, header.rowIndex)
    .reduce((offset, line) => offset + line.length + 1, 0);
  const records = parseRecords(text.slice(headerOffset), header);
  const headerText = records[0]?.join('').trim();
  const rows: CsvRow<Column>[] = [];
  records.forEach((values, recordIndex) => {
    const rowText = values.join('').trim();
    if (CONTENT_PATTERN.test(rowText) && rowText !== headerText) {
      rows.push(buildRow(values, header.rowIndex + recordIndex, header));
    }
    if (rows.length > MAX_CSV_ROW_COUNT) {
      throw new DomainError('admin.csvTooManyRows', {
        maxCount: MAX_CSV_ROW_COUNT,
      });
    }
  });
  if (rows.length === 0) {
    throw new DomainError('admin.csvEmpty');
  }
  return rows;
}
