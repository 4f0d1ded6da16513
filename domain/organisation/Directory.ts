import { isPresent } from '../common/arrays';
import type { OrganisationSettings } from './OrganisationSettings';
import type { Site } from './Site';
import type { Unit } from './Unit';
import { hasRole, type User } from './User';

/** Read access to the organisation. A getter throws `common.notFound` for an unknown id. */
export interface Directory {
  getUser(userId: string): Promise<User>;
  getUnit(unitId: string): Promise<Unit>;
  getSite(siteId: string): Promise<Site>;
  getSettings(): Promise<OrganisationSettings>;
  listActiveAdmins(): Promise<User[]>;
}

interface UnitManager {
  unitId: string;
  manager: User;
}

async function getUnitManager(
  directory: Directory,
  unitId: string,
): Promise<UnitManager | null> {
  const { managerUserId } = await directory.getUnit(unitId);
  const manager = managerUserId ? await directory.getUser(managerUserId) : null;
  return manager?.active && hasRole(manager, 'manager')
    ? { unitId, manager }
    : null;
}

/** Searches from `unitId` up to the root. Ancestors are read only if the unit's own manager doesn't match. */
export async function findNearestManager(
  directory: Directory,
  unitId: string,
  isMatch: (manager: User) => boolean,
): Promise<UnitManager | null> {
  const own = await getUnitManager(directory, unitId);
  if (own && isMatch(own.manager)) {
    return own;
  }
  const { path } = await directory.getUnit(unitId);
  const ancestorIds = path.slice(0, -1).reverse();
  const ancestors = await Promise.all(
    ancestorIds.map(id => getUnitManager(directory, id)),
  );
  return (
    ancestors.filter(isPresent).find(({ manager }) => isMatch(manager)) ?? null
  );
}

/** Returns `unitId` itself, or the unit that holds its work after any merges and retirements. */
export async function resolveCurrentUnitId(
  directory: Directory,
  unitId: string,
): Promise<string> {
  const { successorUnitId } = await directory.getUnit(unitId);
  return successorUnitId
    ? resolveCurrentUnitId(directory, successorUnitId)
    : unitId;
}
