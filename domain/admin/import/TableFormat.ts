import type { z } from 'zod';
import type { DomainError } from '../../common/DomainError';
import type { CsvLayout } from '../../csv/readCsv';
import type { AuditRecord } from '../AuditEntry';
import type { OrganisationDraft } from '../OrganisationDraft';
import type { RowProblem } from './ImportReport';

export interface ValidRow<Values> {
  rowNumber: number;
  label: string;
  values: Values;
}

export interface RefusedRow {
  rowNumber: number;
  label: string;
  problem: RowProblem;
}

export interface ParsedTable<Values> {
  rows: ValidRow<Values>[];
  refusedRows: RefusedRow[];
}

export interface AppliedRow {
  outcome: 'added' | 'changed' | 'unchanged';
  /** Set when the row gets an audit entry of its own. */
  record?: AuditRecord;
  /** Why one cell of the row was not applied. */
  omission?: DomainError;
}

/** How one kind of CSV file is read and applied. */
export interface TableFormat<Values = unknown> {
  layout: CsvLayout<string>;
  /** Reads a row's cells. An undefined value keeps what is stored. */
  schema: z.ZodType<Values>;
  /** The column that names a row in reports. */
  labelColumn: string;
  /** Equal for rows that describe the same document. */
  getKey(values: Values): string;
  /** Puts rows in an order in which they can be applied. It must not depend on stored data. */
  sortRows(rows: ValidRow<Values>[]): ParsedTable<Values>;
  preloadDocuments(draft: OrganisationDraft, rows: Values[]): Promise<unknown>;
  /** Throws a DomainError, and leaves the draft as it was, to refuse the row. */
  applyRow(draft: OrganisationDraft, values: Values): Promise<AppliedRow>;
}
