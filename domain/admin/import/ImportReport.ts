import type { ErrorDetails } from '../../common/DomainError';
import type { FieldChange } from '../AuditEntry';

/** In the order in which a new organisation imports them. */
export const TABLE_KINDS = ['sites', 'units', 'users'] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

export const IMPORT_JOB_KIND = 'importTable';
export const DRY_RUN_JOB_KIND = 'checkTable';

/** `incomplete` rows are applied except for one cell, and also count under their own outcome. */
export const REPORT_GROUPS = [
  'refused',
  'incomplete',
  'changed',
  'added',
] as const;
export type ReportGroup = (typeof REPORT_GROUPS)[number];

/** For each group. A job holds two copies of a report, within Firestore's 1 MiB a document. */
const MAX_REPORTED_ROW_COUNT = 200;
const MAX_REPORTED_TEXT_LENGTH = 60;
/** In JSON characters. */
const MAX_REPORTED_CHANGE_LENGTH = 150;

export interface RowProblem extends ErrorDetails {
  /** The column and cell at fault, if one is. */
  column: string | null;
  value: string | null;
}

/** A change to a long value names only its field. */
type ReportedChange = FieldChange | Pick<FieldChange, 'field'>;

export interface ReportedRow {
  rowNumber: number;
  label: string;
  problem: RowProblem | null;
  changes: ReportedChange[];
}

export interface ImportReport {
  counts: Record<ReportGroup | 'unchanged', number>;
  /** The first rows of each group, in the order of the file. */
  rows: Record<ReportGroup, ReportedRow[]>;
}

export interface RowOutcome extends ReportedRow {
  outcome: 'added' | 'changed' | 'unchanged' | 'refused';
}

export function truncateReportedText(text: string): string {
  return text.length > MAX_REPORTED_TEXT_LENGTH
    ? `${[...text].slice(0, MAX_REPORTED_TEXT_LENGTH).join('')}…`
    : text;
}

export function toReportedChange(change: FieldChange): ReportedChange {
  return JSON.stringify(change).length > MAX_REPORTED_CHANGE_LENGTH
    ? { field: change.field }
    : change;
}

export const EMPTY_REPORT: ImportReport = {
  counts: { added: 0, changed: 0, unchanged: 0, refused: 0, incomplete: 0 },
  rows: { added: [], changed: [], refused: [], incomplete: [] },
};

function isInGroup(row: RowOutcome, group: ReportGroup): boolean {
  return group === 'incomplete'
    ? row.problem !== null && row.outcome !== 'refused'
    : row.outcome === group;
}

export function addToReport(
  report: ImportReport,
  outcomes: RowOutcome[],
): ImportReport {
  const counts = { ...report.counts };
  const rows = { ...report.rows };
  counts.unchanged += outcomes.filter(
    row => row.outcome === 'unchanged',
  ).length;
  for (const group of REPORT_GROUPS) {
    const newRows = outcomes.filter(row => isInGroup(row, group));
    counts[group] += newRows.length;
    rows[group] = [...rows[group], ...newRows]
      .sort((a, b) => a.rowNumber - b.rowNumber)
      .slice(0, MAX_REPORTED_ROW_COUNT);
  }
  return { counts, rows };
}
