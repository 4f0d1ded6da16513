import isEqual from 'fast-deep-equal';
import { splitIntoChunks } from '../common/arrays';
import { MAX_DISJUNCTION_COUNT } from '../common/queryLimits';
import type { Unit } from '../organisation/Unit';
import { hasRole, type User } from '../organisation/User';
import { canHandleMail } from './adminScope';
import type { DocumentChange } from './DraftTable';
import type { OrganisationChanges } from './OrganisationDraft';

export const REORGANISE_JOB_KIND = 'reorganise';

/** The mail items whose `field` is, or contains, one of `ids`. */
interface MailScope {
  type: 'mail';
  field: 'siteId' | 'ownerUnitId' | 'unitPath' | 'assigneeId';
  ids: string[];
  isOpenOnly: boolean;
}

/** The approvals that wait for one of `approverKeys`, or all of them when it is null. */
interface ApprovalsScope {
  type: 'approvals';
  approverKeys: string[] | null;
}

/** The forms whose `field` is one of `ids`. */
interface FormsScope {
  type: 'forms';
  field: 'unitId' | 'fulfillingUnitId';
  ids: string[];
}

/** One query's worth of work that a change to the organisation may affect. */
export type WorkScope = MailScope | ApprovalsScope | FormsScope;

export const ALL_APPROVALS: ApprovalsScope = {
  type: 'approvals',
  approverKeys: null,
};

export function buildMailScopes(
  field: MailScope['field'],
  ids: string[],
  statuses: 'open' | 'all',
): MailScope[] {
  return splitIntoChunks(ids, MAX_DISJUNCTION_COUNT).map(chunk => ({
    type: 'mail',
    field,
    ids: chunk,
    isOpenOnly: statuses === 'open',
  }));
}

function buildFormsScopes(unitIds: string[]): FormsScope[] {
  return splitIntoChunks(unitIds, MAX_DISJUNCTION_COUNT).flatMap(
    (ids): FormsScope[] => [
      { type: 'forms', field: 'unitId', ids },
      { type: 'forms', field: 'fulfillingUnitId', ids },
    ],
  );
}

/** The changes to existing documents in which one of `fields` differs. */
function filterChanges<Document>(
  changes: DocumentChange<Document>[],
  fields: (keyof Document)[],
) {
  return changes.flatMap(({ before, after }) =>
    before && fields.some(field => !isEqual(before[field], after[field]))
      ? [{ before, after }]
      : [],
  );
}

function listIds(changes: { after: { id: string } }[]): string[] {
  return changes.map(({ after }) => after.id);
}

function listAccessChanges(changes: DocumentChange<User>[]) {
  return filterChanges(changes, [
    'role',
    'extraRoles',
    'siteIds',
    'active',
  ]).filter(
    ({ before, after }) =>
      canHandleMail(before) || after.managedUnitIds.length > 0,
  );
}

/** The work to bring in line with `changes`. Empty if they affect none. */
export function listWorkScopes(changes: OrganisationChanges): WorkScope[] {
  const listUnitIds = (...fields: (keyof Unit)[]) =>
    listIds(filterChanges(changes.units, fields));
  const accessChanges = listAccessChanges(changes.users);
  const userIds = listIds(accessChanges);
  const managerChangeUnitIds = [
    ...listUnitIds('managerUserId'),
    ...accessChanges.flatMap(({ after }) => after.managedUnitIds),
  ];
  // Managers and admins are also named by later steps, which no query can find.
  const affectsAnyApproval =
    managerChangeUnitIds.length > 0 ||
    listUnitIds('path', 'siteId', 'successorUnitId').length > 0 ||
    accessChanges.some(({ before }) => hasRole(before, 'admin'));
  const approvalScopes: ApprovalsScope[] = affectsAnyApproval
    ? [ALL_APPROVALS]
    : splitIntoChunks(userIds, MAX_DISJUNCTION_COUNT).map(approverKeys => ({
        type: 'approvals',
        approverKeys,
      }));
  return [
    ...buildMailScopes('assigneeId', userIds, 'open'),
    ...buildMailScopes(
      'ownerUnitId',
      listUnitIds('name', 'path', 'siteId', 'successorUnitId'),
      'all',
    ),
    ...buildMailScopes('unitPath', managerChangeUnitIds, 'open'),
    ...buildMailScopes(
      'siteId',
      listIds(filterChanges(changes.sites, ['timeZone'])),
      'open',
    ),
    ...approvalScopes,
    ...buildFormsScopes(listUnitIds('name', 'siteId', 'successorUnitId')),
  ];
}
