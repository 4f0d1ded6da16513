import { defineCollection } from '../common/collection';
import type { OrganisationSettings } from '../organisation/OrganisationSettings';
import type { Letterhead } from '../organisation/Site';

export type AuditAction =
  | 'siteAdded'
  | 'siteChanged'
  | 'unitAdded'
  | 'unitChanged'
  | 'unitMerged'
  | 'unitRetired'
  | 'userAdded'
  | 'userChanged'
  | 'userDeactivated'
  | 'settingsChanged'
  | 'sitesImported'
  | 'unitsImported'
  | 'usersImported';

export type AuditField =
  | keyof Letterhead
  | Exclude<keyof OrganisationSettings, 'alternateApproverId'>
  | 'alternateApprover'
  | 'name'
  | 'active'
  | 'code'
  | 'timeZone'
  | 'currency'
  | 'language'
  | 'weekendDays'
  | 'holidays'
  | 'site'
  | 'parent'
  | 'manager'
  | 'canProcessorsSend'
  | 'approvalSteps'
  | 'approvalUnits'
  | 'email'
  | 'phone'
  | 'role'
  | 'extraRoles'
  | 'unit'
  | 'sites'
  | 'successor'
  | 'added';

/** Names and codes, never ids, so an entry reads the same after later changes. */
export type AuditValue = string | number | boolean | string[] | number[] | null;

export interface FieldChange {
  field: AuditField;
  before: AuditValue;
  after: AuditValue;
}

export interface AuditRecord {
  action: AuditAction;
  subjectName: string;
  /** The admins of these sites read the entry. Admins of every site read all entries. */
  siteIds: string[];
  changes: FieldChange[];
}

export interface AuditEntry extends AuditRecord {
  id: string;
  at: number;
  actorId: string;
  actorName: string;
}

export const AUDIT_ENTRIES = defineCollection<AuditEntry>('auditEntries');
