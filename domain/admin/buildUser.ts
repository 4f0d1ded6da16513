import { removeDuplicates } from '../common/arrays';
import type { Unit } from '../organisation/Unit';
import { ROLES, type User } from '../organisation/User';
import { buildUserSearchable } from '../organisation/userSearch';
import type { UserFields } from './schemas';

/** Keeps the stored order, so the same sites in another order are no change. */
function mergeSiteIds(storedIds: string[], siteIds: string[]): string[] {
  return removeDuplicates([
    ...storedIds.filter(id => siteIds.includes(id)),
    ...siteIds,
  ]);
}

/** A user document with its derived fields. Relations to other documents carry over from `before`. */
export function buildUser(
  id: string,
  fields: Omit<UserFields, 'unitId'>,
  unit: Pick<Unit, 'id' | 'name'> | null,
  before: User | null = null,
): User {
  const siteIds = mergeSiteIds(before?.siteIds ?? [], fields.siteIds);
  return {
    id,
    authSubject: id,
    ...fields,
    extraRoles: ROLES.filter(
      role => role !== fields.role && fields.extraRoles.includes(role),
    ),
    siteIds,
    unitId: unit?.id ?? null,
    unitName: unit?.name ?? null,
    managedUnitIds: before?.managedUnitIds ?? [],
    deputy: before?.deputy ?? null,
    deputyFor: before?.deputyFor ?? {},
    ...buildUserSearchable({ ...fields, siteIds }),
  };
}
