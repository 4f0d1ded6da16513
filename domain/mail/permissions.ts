import { canDecide } from '../approvals/Approval';
import { removeDuplicates } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import type { Unit } from '../organisation/Unit';
import { hasRole, isActiveAtSite, type User } from '../organisation/User';
import { canReadMail, getApprovalScope, listManagedUnitIds } from './access';
import { isRestricted, type MailItem } from './MailItem';
import type { MailAction } from './Move';
import { MOVE_TABLE, type Actor, type MoveRule } from './moveTable';

export function managesAnyUnit(user: User, unitIds: string[]): boolean {
  return listManagedUnitIds(user).some(unitId => unitIds.includes(unitId));
}

export function getActorFlags(
  user: User,
  item: MailItem,
  now: number,
): Record<Actor, boolean> {
  const isReader = canReadMail(user, item, now);
  const isSiteClerk =
    hasRole(user, 'clerk') && isActiveAtSite(user, item.siteId);
  return {
    reader: isReader,
    assignee: isReader && item.assigneeId === user.id,
    manager:
      isReader &&
      managesAnyUnit(
        user,
        isRestricted(item) ? [item.ownerUnitId] : item.unitPath,
      ),
    admin: isReader && hasRole(user, 'admin'),
    clerk: isSiteClerk && !isRestricted(item),
    approver:
      isReader && canDecide(user, item.approval, getApprovalScope(item), now),
    registrar: isSiteClerk && item.createdBy === user.id,
    dispatcher: isSiteClerk,
  };
}

function listMatchingRules(
  user: User,
  item: MailItem,
  now: number,
): MoveRule[] {
  const actorFlags = getActorFlags(user, item, now);
  return MOVE_TABLE.filter(
    rule =>
      rule.from.includes(item.status) &&
      rule.actors.some(actor => actorFlags[actor]) &&
      (rule.when?.(item) ?? true),
  );
}

export function listAllowedActions(
  user: User,
  item: MailItem,
  now: number,
): MailAction[] {
  return removeDuplicates(
    listMatchingRules(user, item, now).map(rule => rule.action),
  );
}

/** Returns the rule that lets `user` act on `version` of the item, or throws the refusal. */
export function authorizeMove(
  user: User,
  item: MailItem,
  request: { action: MailAction; version: number },
  now: number,
): MoveRule {
  if (!Object.values(getActorFlags(user, item, now)).includes(true)) {
    throw new DomainError('common.forbidden');
  }
  if (item.version !== request.version) {
    throw new DomainError('common.versionConflict');
  }
  const rule = listMatchingRules(user, item, now).find(
    ({ action }) => action === request.action,
  );
  if (!rule) {
    throw new DomainError('mail.moveNotAllowed');
  }
  return rule;
}

/** Whether `user` may write a letter with no original in the name of `unit`. */
export function canWriteForUnit(user: User, unit: Unit): boolean {
  const isUnitStaff =
    user.unitId === unit.id || managesAnyUnit(user, unit.path);
  return (
    isActiveAtSite(user, unit.siteId) &&
    (isUnitStaff || hasRole(user, 'clerk') || hasRole(user, 'admin'))
  );
}

export function canSendWithoutApproval(user: User, unit: Unit): boolean {
  const isUnitProcessor = hasRole(user, 'processor') && user.unitId === unit.id;
  return (
    managesAnyUnit(user, unit.path) ||
    (unit.canProcessorsSend && isUnitProcessor)
  );
}
