import { removeDuplicates } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import type { Unit } from '../organisation/Unit';
import type { User } from '../organisation/User';
import { buildUserSearchable } from '../organisation/userSearch';
import type { OrganisationDraft } from './OrganisationDraft';

export const MAX_UNIT_DEPTH = 20;
/** Members move in one commit, which Firestore limits to 10 MiB with its index entries. */
const MAX_MOVED_MEMBER_COUNT = 1_000;

export function assertMembersCanMove(members: User[]): void {
  if (members.length > MAX_MOVED_MEMBER_COUNT) {
    throw new DomainError('admin.tooManyMembers', {
      maxCount: MAX_MOVED_MEMBER_COUNT,
    });
  }
}

/** Throws if `levelCount` more levels below `parent` would exceed MAX_UNIT_DEPTH. */
export function assertDepth(parent: Unit, levelCount: number): void {
  if (parent.path.length + levelCount > MAX_UNIT_DEPTH) {
    throw new DomainError('admin.unitTooDeep', {
      field: 'parentUnitId',
      maxCount: MAX_UNIT_DEPTH,
    });
  }
}

export async function countLevelsBelow(
  draft: OrganisationDraft,
  unit: Unit,
): Promise<number> {
  const descendants = await draft.listDescendants(unit);
  return descendants.reduce(
    (levelCount, { path }) =>
      Math.max(levelCount, path.length - unit.path.length),
    0,
  );
}

async function addToChildCount(
  draft: OrganisationDraft,
  unitId: string | null,
  increment: number,
): Promise<void> {
  if (unitId) {
    await draft.units.updateById(unitId, ({ childCount }) => ({
      childCount: childCount + increment,
    }));
  }
}

/** Sets the parent, with the paths of the whole subtree and both parents' child counts. */
export async function setParent(
  draft: OrganisationDraft,
  unitId: string,
  parent: Unit | null,
): Promise<void> {
  const unit = await draft.units.getById(unitId);
  const parentUnitId = parent?.id ?? null;
  if (parentUnitId === unit.parentUnitId) {
    return;
  }
  const path = [...(parent?.path ?? []), unit.id];
  for (const descendant of await draft.listDescendants(unit)) {
    draft.units.putDocument({
      ...descendant,
      path: [...path, ...descendant.path.slice(unit.path.length)],
    });
  }
  draft.units.putDocument({ ...unit, parentUnitId, path });
  await addToChildCount(draft, unit.parentUnitId, -1);
  await addToChildCount(draft, parentUnitId, 1);
}

/** Sets the manager, with both managers' `managedUnitIds`. */
export async function setManager(
  draft: OrganisationDraft,
  unitId: string,
  manager: User | null,
): Promise<void> {
  const unit = await draft.units.getById(unitId);
  const managerUserId = manager?.id ?? null;
  if (managerUserId === unit.managerUserId) {
    return;
  }
  draft.units.putDocument({
    ...unit,
    managerUserId,
    managerName: manager?.displayName ?? null,
  });
  if (unit.managerUserId) {
    await draft.users.updateById(unit.managerUserId, ({ managedUnitIds }) => ({
      managedUnitIds: managedUnitIds.filter(id => id !== unitId),
    }));
  }
  if (managerUserId) {
    await draft.users.updateById(managerUserId, ({ managedUnitIds }) => ({
      managedUnitIds: [...managedUnitIds, unitId],
    }));
  }
}

export function grantSite(
  draft: OrganisationDraft,
  userId: string,
  siteId: string,
): Promise<void> {
  return draft.users.updateById(userId, user => {
    const siteIds = removeDuplicates([...user.siteIds, siteId]);
    return { siteIds, ...buildUserSearchable({ ...user, siteIds }) };
  });
}

/** Puts `members` in `unit` and gives them its site, so that their work can follow. */
export async function setMembership(
  draft: OrganisationDraft,
  members: User[],
  unit: Unit,
): Promise<void> {
  for (const { id } of members) {
    await draft.users.updateById(id, () => ({
      unitId: unit.id,
      unitName: unit.name,
    }));
    await grantSite(draft, id, unit.siteId);
  }
}
