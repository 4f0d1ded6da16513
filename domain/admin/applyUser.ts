import { DomainError } from '../common/DomainError';
import type { Unit } from '../organisation/Unit';
import type { User } from '../organisation/User';
import {
  canHandleMail,
  canManageAtSite,
  hasEverySite,
  isActiveAdmin,
} from './adminScope';
import { buildUser } from './buildUser';
import type { OrganisationDraft } from './OrganisationDraft';
import type { UserFields } from './schemas';
import { setManager } from './unitTree';

async function assertEmailIsFree(
  draft: OrganisationDraft,
  user: User,
): Promise<void> {
  const holders = await draft.users.listByKey(user.email);
  if (holders.some(({ id }) => id !== user.id)) {
    throw new DomainError('admin.emailTaken', { field: 'email' });
  }
}

async function assertUnitFits(
  draft: OrganisationDraft,
  before: User | null,
  user: User,
  unit: Unit,
): Promise<void> {
  const staysInactiveMember = !user.active && before?.unitId === unit.id;
  if (!unit.active && !staysInactiveMember) {
    throw new DomainError('admin.unitNotActive', {
      field: 'unitId',
      name: unit.name,
    });
  }
  if (!user.siteIds.includes(unit.siteId)) {
    const site = await draft.sites.getById(unit.siteId);
    throw new DomainError('admin.unitSiteMissing', {
      field: 'siteIds',
      name: unit.name,
      siteCode: site.code,
    });
  }
}

/** One active admin must remain, and one who holds every site. */
async function assertAdminRemains(
  draft: OrganisationDraft,
  before: User,
  user: User,
): Promise<void> {
  const keepsScope = isActiveAdmin(user) && hasEverySite(user, before.siteIds);
  if (!isActiveAdmin(before) || keepsScope) {
    return;
  }
  const isOnlyOne = (admins: User[]) =>
    admins.length === 1 && admins[0]?.id === user.id;
  if (!isActiveAdmin(user) && isOnlyOne(await draft.listActiveAdmins())) {
    throw new DomainError('admin.lastAdmin');
  }
  if (isOnlyOne(await draft.listOrganisationAdmins())) {
    throw new DomainError('admin.lastOrganisationAdmin');
  }
}

async function removeDeputy(
  draft: OrganisationDraft,
  principalId: string,
  deputyId: string,
): Promise<void> {
  await draft.users.updateById(principalId, () => ({ deputy: null }));
  await draft.users.updateById(deputyId, ({ deputyFor }) => ({
    deputyFor: Object.fromEntries(
      Object.entries(deputyFor).filter(([id]) => id !== principalId),
    ),
  }));
}

async function removeDeputyRelations(
  draft: OrganisationDraft,
  user: User,
): Promise<void> {
  if (user.deputy) {
    await removeDeputy(draft, user.id, user.deputy.userId);
  }
  for (const principalId of Object.keys(user.deputyFor)) {
    await removeDeputy(draft, principalId, user.id);
  }
}

async function propagateName(
  draft: OrganisationDraft,
  user: User,
): Promise<void> {
  await Promise.all([
    ...user.managedUnitIds.map(unitId =>
      draft.units.updateById(unitId, () => ({ managerName: user.displayName })),
    ),
    ...Object.keys(user.deputyFor).map(principalId =>
      draft.users.updateById(principalId, ({ deputy }) => ({
        deputy: deputy && { ...deputy, userName: user.displayName },
      })),
    ),
  ]);
}

async function removeLapsedAppointments(
  draft: OrganisationDraft,
  user: User,
): Promise<void> {
  const units = await Promise.all(
    user.managedUnitIds.map(id => draft.units.getById(id)),
  );
  for (const unit of units) {
    if (!canManageAtSite(user, unit.siteId)) {
      await setManager(draft, unit.id, null);
    }
  }
}

/** Adds a user, or changes `before`. The caller must hold all of the user's sites, old and new. */
export async function applyUser(
  draft: OrganisationDraft,
  before: User | null,
  fields: UserFields,
): Promise<User> {
  await draft.assertAdminOf([...(before?.siteIds ?? []), ...fields.siteIds]);
  const unit = fields.unitId ? await draft.units.getById(fields.unitId) : null;
  const user = buildUser(before?.id ?? draft.createId(), fields, unit, before);
  if (before) {
    await assertAdminRemains(draft, before, user);
  }
  if (unit) {
    await assertUnitFits(draft, before, user, unit);
  }
  await assertEmailIsFree(draft, user);

  draft.users.putDocument(user);
  if (before && before.displayName !== user.displayName) {
    await propagateName(draft, user);
  }
  if (before && canHandleMail(before) && !canHandleMail(user)) {
    await removeDeputyRelations(draft, user);
  }
  await removeLapsedAppointments(draft, user);
  return draft.users.getById(user.id);
}
