/**
 * Access keys. An item lists the keys that may read it, a user holds keys, and
 * access is a shared key within the user's sites. A key is a user id, a unit id
 * (held by the unit's manager), or one of the forms below. firestore.rules
 * derives the same keys from the user document.
 */
import {
  ADMINS_KEY,
  isApprover,
  type ApprovalScope,
} from '../approvals/Approval';
import { isPresent, removeDuplicates } from '../common/arrays';
import {
  hasAnyRole,
  hasRole,
  isActiveAtSite,
  MAIL_ROLES,
  type User,
} from '../organisation/User';
import { isRestricted, type MailItem } from './MailItem';

/** The access key that every clerk holds. */
export const REGISTRY_KEY = 'registry';

/** The roles that can read restricted mail assigned to them. */
const RESTRICTED_ASSIGNEE_ROLES = ['admin', 'manager', 'processor'] as const;

function getMembersKey(unitId: string): string {
  return `members:${unitId}`;
}

/** Held by one user, and only while that user is an admin. */
export function getAdminKey(userId: string): string {
  return `${ADMINS_KEY}:${userId}`;
}

/** Lists an item in one user's inbox for information only. */
export function getCopyKey(userId: string): string {
  return `copy:${userId}`;
}

export function isAdminKey(key: string): boolean {
  return key.startsWith(getAdminKey(''));
}

export function listManagedUnitIds(user: User): string[] {
  return hasRole(user, 'manager') ? user.managedUnitIds : [];
}

type ReaderFields = Pick<
  MailItem,
  | 'confidentiality'
  | 'assigneeId'
  | 'ownerUnitId'
  | 'unitPath'
  | 'participantIds'
>;

export function buildReaders(item: ReaderFields): string[] {
  const keys = isRestricted(item)
    ? [ADMINS_KEY, item.ownerUnitId, item.assigneeId]
    : [
        ADMINS_KEY,
        REGISTRY_KEY,
        getMembersKey(item.ownerUnitId),
        ...item.unitPath,
        ...item.participantIds,
      ];
  return removeDuplicates(keys.filter(isPresent));
}

/** The keys with which `user` queries `readers`. */
export function listReaderKeys(user: User): string[] {
  if (hasRole(user, 'admin')) {
    return [ADMINS_KEY];
  }
  return [
    hasRole(user, 'clerk') ? REGISTRY_KEY : null,
    hasAnyRole(user, RESTRICTED_ASSIGNEE_ROLES) ? user.id : null,
    hasRole(user, 'processor') && user.unitId
      ? getMembersKey(user.unitId)
      : null,
    ...listManagedUnitIds(user),
  ].filter(isPresent);
}

/** The keys in `waitingFor` of the items on which `user` must act. */
export function listWaitingKeys(user: User): string[] {
  return [
    hasAnyRole(user, MAIL_ROLES) ? user.id : null,
    hasRole(user, 'admin') ? ADMINS_KEY : null,
    hasRole(user, 'clerk') ? REGISTRY_KEY : null,
    ...listManagedUnitIds(user),
  ].filter(isPresent);
}

/** The keys in `waitingFor` of everything in the user's inbox, copies included. */
export function listInboxKeys(user: User): string[] {
  return hasAnyRole(user, MAIL_ROLES)
    ? [...listWaitingKeys(user), getCopyKey(user.id)]
    : [];
}

/** Whether an item is in the user's inbox as a copy and for no other reason. */
export function isPendingCopy(user: User, waitingFor: string[]): boolean {
  return (
    waitingFor.includes(getCopyKey(user.id)) &&
    !listWaitingKeys(user).some(key => waitingFor.includes(key))
  );
}

/** The keys with which `user` queries `routedBy`. */
export function listRouterKeys(user: User): string[] {
  return [
    hasAnyRole(user, MAIL_ROLES) ? user.id : null,
    hasRole(user, 'admin') ? getAdminKey(user.id) : null,
    ...listManagedUnitIds(user),
  ].filter(isPresent);
}

type ScopeFields = Pick<MailItem, 'siteId' | 'confidentiality'>;

export function getApprovalScope(item: ScopeFields): ApprovalScope {
  return { siteId: item.siteId, isRestricted: isRestricted(item) };
}

export function hasReaderKey(
  user: User,
  item: Pick<MailItem, 'siteId' | 'readers'>,
): boolean {
  return (
    isActiveAtSite(user, item.siteId) &&
    listReaderKeys(user).some(key => item.readers.includes(key))
  );
}

/** Besides key holders, a deputy reads normal mail while it waits for their decision. */
export function canReadMail(
  user: User,
  item: ScopeFields & Pick<MailItem, 'readers' | 'approverKey'>,
  now: number,
): boolean {
  if (hasReaderKey(user, item)) {
    return true;
  }
  return (
    !isRestricted(item) &&
    item.approverKey !== null &&
    isApprover(user, item.approverKey, getApprovalScope(item), now)
  );
}

/** Whether the item can be assigned, forwarded or copied to `user`. */
export function canReceiveMail(user: User, item: ScopeFields): boolean {
  const roles = isRestricted(item) ? RESTRICTED_ASSIGNEE_ROLES : MAIL_ROLES;
  return isActiveAtSite(user, item.siteId) && hasAnyRole(user, roles);
}
