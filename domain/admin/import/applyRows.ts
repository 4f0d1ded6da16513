import { DomainError } from '../../common/DomainError';
import type { AuditRecord } from '../AuditEntry';
import type { OrganisationDraft } from '../OrganisationDraft';
import { toReportedChange, type RowOutcome } from './ImportReport';
import { toRowProblem } from './parseTable';
import type { RefusedRow, TableFormat, ValidRow } from './TableFormat';

export interface RowResult {
  row: RowOutcome;
  record?: AuditRecord;
}

export function toRefusedOutcome(row: RefusedRow): RowOutcome {
  return { ...row, outcome: 'refused', changes: [] };
}

async function applyRow(
  draft: OrganisationDraft,
  format: TableFormat,
  { rowNumber, label, values }: ValidRow<unknown>,
): Promise<RowResult> {
  try {
    const { outcome, record, omission } = await format.applyRow(draft, values);
    const changes = outcome === 'changed' && record ? record.changes : [];
    const problem = omission ? toRowProblem(omission) : null;
    return {
      row: {
        rowNumber,
        label,
        outcome,
        problem,
        changes: changes.map(toReportedChange),
      },
      record,
    };
  } catch (error) {
    if (!(error instanceof DomainError) || error.kind === 'unavailable') {
      throw error;
    }
    return {
      row: toRefusedOutcome({ rowNumber, label, problem: toRowProblem(error) }),
    };
  }
}

/**
 * Applies `rows` to the draft, and calls `onApplied` after each accepted one. A refused row
 * is tried again while other rows make changes, which may remove its cause. Returns the refusals.
 */
export async function applyRows(
  draft: OrganisationDraft,
  format: TableFormat,
  rows: ValidRow<unknown>[],
  onApplied: (result: RowResult) => unknown,
): Promise<RowOutcome[]> {
  await format.preloadDocuments(
    draft,
    rows.map(row => row.values),
  );
  const refusals = new Map<ValidRow<unknown>, RowOutcome>();
  let needsRetry = false;
  for (const row of rows) {
    const result = await applyRow(draft, format, row);
    if (result.row.outcome === 'refused') {
      refusals.set(row, result.row);
    } else {
      needsRetry ||= refusals.size > 0 && result.row.outcome !== 'unchanged';
      await onApplied(result);
    }
  }
  return needsRetry
    ? applyRows(draft, format, [...refusals.keys()], onApplied)
    : [...refusals.values()];
}
