import { normalizeText } from '../../common/text';
import { MAX_UNIT_DEPTH } from '../unitTree';
import type { RowProblem } from './ImportReport';
import { formatUnitReference, splitUnitReference } from './references';
import type { ParsedTable, ValidRow } from './TableFormat';

interface TreeValues {
  site: string;
  name: string;
  parent?: string;
}

interface LinkedRow<Values> {
  row: ValidRow<Values>;
  /** The rows that the `parent` cell may mean. */
  parentRowNumbers: number[];
}

function groupByName<Values extends TreeValues>(rows: ValidRow<Values>[]) {
  const rowNumbersByName = new Map<string, Map<string, number>>();
  for (const { values, rowNumber } of rows) {
    const sortName = normalizeText(values.name);
    const rowNumbersBySite =
      rowNumbersByName.get(sortName) ?? new Map<string, number>();
    rowNumbersByName.set(
      sortName,
      rowNumbersBySite.set(values.site, rowNumber),
    );
  }
  return rowNumbersByName;
}

function linkRows<Values extends TreeValues>(
  rows: ValidRow<Values>[],
): LinkedRow<Values>[] {
  const rowNumbersByName = groupByName(rows);
  return rows.map(row => {
    const { parent = '', site, name } = row.values;
    const parts = splitUnitReference(parent);
    const qualifiedRowNumber =
      parts && rowNumbersByName.get(parts.sortName)?.get(parts.siteCode);
    if (qualifiedRowNumber) {
      return { row, parentRowNumbers: [qualifiedRowNumber] };
    }
    const namesakes =
      rowNumbersByName.get(normalizeText(parent)) ?? new Map<string, number>();
    const sameSiteRowNumber = namesakes.get(site);
    if (sameSiteRowNumber && normalizeText(parent) !== normalizeText(name)) {
      // Qualified, so that a refusal of the parent's row can't select a namesake at another site.
      const values = {
        ...row.values,
        parent: formatUnitReference(site, parent),
      };
      return { row: { ...row, values }, parentRowNumbers: [sameSiteRowNumber] };
    }
    return {
      row,
      parentRowNumbers: [...namesakes.values()].filter(
        rowNumber => rowNumber !== sameSiteRowNumber,
      ),
    };
  });
}

/** Orders unit rows level by level. Refuses rows in or below a cycle, and rows nested too deeply. */
export function sortParentsFirst<Values extends TreeValues>(
  unsortedRows: ValidRow<Values>[],
): ParsedTable<Values> {
  const sortedRows = new Map<number, ValidRow<Values>>();
  let waitingRows = linkRows(unsortedRows);
  const listReadyRows = () =>
    waitingRows.filter(({ parentRowNumbers }) =>
      parentRowNumbers.every(rowNumber => sortedRows.has(rowNumber)),
    );
  for (let depth = 1; depth <= MAX_UNIT_DEPTH; depth += 1) {
    listReadyRows().forEach(({ row }) => sortedRows.set(row.rowNumber, row));
    waitingRows = waitingRows.filter(
      ({ row }) => !sortedRows.has(row.rowNumber),
    );
  }
  const problem: RowProblem = {
    code: listReadyRows().length > 0 ? 'admin.unitTooDeep' : 'admin.unitCycle',
    params: { maxCount: MAX_UNIT_DEPTH },
    column: null,
    value: null,
  };
  return {
    rows: [...sortedRows.values()],
    refusedRows: waitingRows.map(({ row: { rowNumber, label } }) => ({
      rowNumber,
      label,
      problem,
    })),
  };
}
