import { removeDuplicates } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import { findNearestManager, type Directory } from '../organisation/Directory';
import { hasRole, type User } from '../organisation/User';
import { canReceiveMail, getAdminKey } from './access';
import {
  isRestricted,
  type Confidentiality,
  type MailItem,
  type MailOwnership,
} from './MailItem';
import { managesAnyUnit } from './permissions';

const MAX_PARTICIPANT_COUNT = 1_000;

export async function resolveOwnership(
  directory: Directory,
  unitId: string,
  confidentiality: Confidentiality,
): Promise<MailOwnership> {
  const unit = await directory.getUnit(unitId);
  const [site, nearest] = await Promise.all([
    directory.getSite(unit.siteId),
    findNearestManager(directory, unitId, manager =>
      manager.siteIds.includes(unit.siteId),
    ),
  ]);
  const canManagerRead =
    confidentiality === 'normal' || nearest?.unitId === unitId;
  return {
    siteId: site.id,
    timeZone: site.timeZone,
    ownerUnitId: unit.id,
    ownerUnitName: unit.name,
    unitPath: unit.path,
    responsibleUnitId: nearest && canManagerRead ? nearest.unitId : null,
  };
}

/** As `resolveOwnership`, but refuses a retired unit or site. */
export async function resolveActiveOwnership(
  directory: Directory,
  unitId: string,
  confidentiality: Confidentiality,
): Promise<MailOwnership> {
  const ownership = await resolveOwnership(directory, unitId, confidentiality);
  const unit = await directory.getUnit(unitId);
  const site = await directory.getSite(unit.siteId);
  if (!unit.active || !site.active) {
    throw new DomainError('mail.unitNotActive', { name: unit.name });
  }
  return ownership;
}

export async function getEligibleRecipient(
  directory: Directory,
  userId: string,
  item: MailItem,
): Promise<User> {
  const user = await directory.getUser(userId);
  if (!canReceiveMail(user, item)) {
    throw new DomainError('mail.recipientNotEligible', {
      name: user.displayName,
    });
  }
  return user;
}

export function addParticipants(item: MailItem, userIds: string[]): string[] {
  const participantIds = removeDuplicates([...item.participantIds, ...userIds]);
  if (participantIds.length > MAX_PARTICIPANT_COUNT) {
    throw new DomainError('mail.tooManyParticipants', {
      maxCount: MAX_PARTICIPANT_COUNT,
    });
  }
  return participantIds;
}

/** For restricted mail the key is tied to a role, so it ends with the router's access. */
function getRouterKey(router: User, item: MailItem): string {
  if (isRestricted(item) && hasRole(router, 'admin')) {
    return getAdminKey(router.id);
  }
  if (isRestricted(item) && managesAnyUnit(router, [item.ownerUnitId])) {
    return item.ownerUnitId;
  }
  return router.id;
}

export function addRouter(item: MailItem, router: User): string[] {
  return removeDuplicates([...item.routedBy, getRouterKey(router, item)]);
}

export function getAssigneeFields(
  assignee: User | null,
): Pick<MailItem, 'assigneeId' | 'assigneeName' | 'isWithRegistry'> {
  return {
    assigneeId: assignee?.id ?? null,
    assigneeName: assignee?.displayName ?? null,
    isWithRegistry: false,
  };
}
