import isEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { isErrorCode, type ErrorDetails } from '../../common/DomainError';
import { readCsv, type CsvRow } from '../../csv/readCsv';
import {
  truncateReportedText,
  type RowProblem,
  type TableKind,
} from './ImportReport';
import { sitesFormat } from './sitesFormat';
import type {
  ParsedTable,
  RefusedRow,
  TableFormat,
  ValidRow,
} from './TableFormat';
import { unitsFormat } from './unitsFormat';
import { usersFormat } from './usersFormat';

export const TABLE_FORMATS: Record<TableKind, TableFormat> = {
  sites: sitesFormat,
  units: unitsFormat,
  users: usersFormat,
};

export function toRowProblem({ code, params }: ErrorDetails): RowProblem {
  return { code, params, column: null, value: null };
}

function toCellProblem(
  { issues: [issue] }: z.ZodError,
  { cells }: CsvRow<string>,
): RowProblem {
  const column = String(issue?.path[0]);
  const value = cells[column] ?? '';
  const code = isErrorCode(issue?.message)
    ? issue.message
    : 'common.invalidInput';
  return {
    code: value ? code : 'admin.emptyCell',
    params: {},
    column,
    value: truncateReportedText(value),
  };
}

function parseRow(
  format: TableFormat,
  row: CsvRow<string>,
): ValidRow<unknown> | RefusedRow {
  const { rowNumber, cells } = row;
  const label = truncateReportedText(cells[format.labelColumn] ?? '');
  if (row.hasExtraCells) {
    return {
      rowNumber,
      label,
      problem: toRowProblem({ code: 'admin.csvExtraCells', params: {} }),
    };
  }
  const result = format.schema.safeParse(cells);
  return result.success
    ? { rowNumber, label, values: result.data }
    : { rowNumber, label, problem: toCellProblem(result.error, row) };
}

/** Refuses every row of a key whose rows disagree, since none is more likely to be right. */
function findConflicts(
  format: TableFormat,
  rows: ValidRow<unknown>[],
): RefusedRow[] {
  const firstRowsByKey = new Map<string, ValidRow<unknown>>();
  const conflictsByKey = new Map<
    string,
    [ValidRow<unknown>, ValidRow<unknown>]
  >();
  for (const row of rows) {
    const key = format.getKey(row.values);
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, row);
    } else if (!isEqual(firstRow.values, row.values)) {
      conflictsByKey.set(key, [firstRow, row]);
    }
  }
  return rows.flatMap(({ rowNumber, label, values }) => {
    const otherRow = conflictsByKey
      .get(format.getKey(values))
      ?.find(row => !isEqual(row.values, values));
    if (!otherRow) {
      return [];
    }
    return {
      rowNumber,
      label,
      problem: toRowProblem({
        code: 'admin.duplicateRow',
        params: { rowNumber: otherRow.rowNumber },
      }),
    };
  });
}

/** Reads a file as far as is possible without stored data. `rows` is in the order in which to apply them. */
export function parseTable(
  format: TableFormat,
  text: string,
): ParsedTable<unknown> {
  const parsedRows = readCsv(text, format.layout).map(row =>
    parseRow(format, row),
  );
  const validRows = parsedRows.filter(row => 'values' in row);
  const conflicts = findConflicts(format, validRows);
  const conflictRowNumbers = new Set(conflicts.map(row => row.rowNumber));
  const sorted = format.sortRows(
    validRows.filter(row => !conflictRowNumbers.has(row.rowNumber)),
  );
  const refusedRows = [
    ...parsedRows.filter(row => 'problem' in row),
    ...conflicts,
    ...sorted.refusedRows,
  ];
  return {
    rows: sorted.rows,
    refusedRows: refusedRows.sort((a, b) => a.rowNumber - b.rowNumber),
  };
}
