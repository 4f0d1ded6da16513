import { isPresent } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import { buildSearchable } from '../organisation/Searchable';
import type { Site } from '../organisation/Site';
import type { Unit } from '../organisation/Unit';
import { canManageAtSite } from './adminScope';
import type { OrganisationDraft } from './OrganisationDraft';
import type { UnitFields } from './schemas';
import {
  assertDepth,
  assertMembersCanMove,
  countLevelsBelow,
  setManager,
  setMembership,
  setParent,
} from './unitTree';

/** The unit with its own fields set. It keeps its parent and manager, which involve other documents. */
function buildUnit(
  id: string,
  before: Unit | null,
  fields: UnitFields,
  { active, siteName }: Pick<Unit, 'active' | 'siteName'>,
): Unit {
  return {
    id,
    parentUnitId: null,
    path: [id],
    childCount: 0,
    managerUserId: null,
    managerName: null,
    ...before,
    name: fields.name,
    siteId: fields.siteId,
    siteName,
    canProcessorsSend: fields.canProcessorsSend,
    approvalSteps: fields.approvalSteps,
    active,
    successorUnitId: active ? null : (before?.successorUnitId ?? null),
    ...buildSearchable(fields.name),
  };
}

async function assertSiteAccepts(
  draft: OrganisationDraft,
  unit: Unit,
  site: Site,
): Promise<void> {
  if (unit.active && !site.active) {
    throw new DomainError('admin.siteNotActive', {
      field: 'siteId',
      name: site.name,
    });
  }
  const namesakes = await draft.units.listByKey(unit.sortName);
  if (
    namesakes.some(({ id, siteId }) => id !== unit.id && siteId === site.id)
  ) {
    throw new DomainError('admin.unitNameTaken', { field: 'name' });
  }
}

async function assertParentAccepts(
  draft: OrganisationDraft,
  unit: Unit,
  parent: Unit,
): Promise<void> {
  if (unit.active && !parent.active) {
    throw new DomainError('admin.unitNotActive', {
      field: 'parentUnitId',
      name: parent.name,
    });
  }
  if (parent.id === unit.parentUnitId) {
    return;
  }
  if (parent.path.includes(unit.id)) {
    throw new DomainError('admin.unitCycle', { field: 'parentUnitId' });
  }
  assertDepth(parent, 1 + (await countLevelsBelow(draft, unit)));
}

/** A move changes what the managers above read, so the caller must hold both parents' sites. */
async function assertAdminOfParents(
  draft: OrganisationDraft,
  parentIds: (string | null)[],
): Promise<void> {
  const parents = await Promise.all(
    parentIds.filter(isPresent).map(id => draft.units.getById(id)),
  );
  await draft.assertAdminOf(parents.map(({ siteId }) => siteId));
}

async function assertStepUnitsExist(
  draft: OrganisationDraft,
  { approvalSteps }: Unit,
): Promise<void> {
  const unitIds = approvalSteps.map(step => step.unitId).filter(isPresent);
  await Promise.all(unitIds.map(id => draft.units.getById(id)));
}

async function listAffectedMembers(
  draft: OrganisationDraft,
  before: Unit,
  unit: Unit,
) {
  if (unit.siteId === before.siteId) {
    return unit.name === before.name ? [] : draft.listMembers(unit.id);
  }
  const members = await draft.listMembers(unit.id);
  assertMembersCanMove(members);
  return members;
}

/** Adds a unit, or changes `before`. To retire an active unit, use `applyRetirement`. */
export async function applyUnit(
  draft: OrganisationDraft,
  before: Unit | null,
  fields: UnitFields,
  { active } = { active: true },
): Promise<Unit> {
  await draft.assertAdminOf([before?.siteId, fields.siteId].filter(isPresent));
  const site = await draft.sites.getById(fields.siteId);
  const unit = buildUnit(before?.id ?? draft.createId(), before, fields, {
    active,
    siteName: site.name,
  });
  const parent = fields.parentUnitId
    ? await draft.units.getById(fields.parentUnitId)
    : null;
  const manager = fields.managerUserId
    ? await draft.users.getById(fields.managerUserId)
    : null;
  await assertSiteAccepts(draft, unit, site);
  await assertStepUnitsExist(draft, unit);
  if (fields.parentUnitId !== unit.parentUnitId) {
    await assertAdminOfParents(draft, [unit.parentUnitId, fields.parentUnitId]);
  }
  if (parent) {
    await assertParentAccepts(draft, unit, parent);
  }
  const isNewAppointment =
    manager?.id !== before?.managerUserId || unit.siteId !== before?.siteId;
  if (manager && isNewAppointment && !canManageAtSite(manager, unit.siteId)) {
    throw new DomainError('admin.invalidManager', {
      field: 'managerUserId',
      name: manager.displayName,
    });
  }
  const members = before ? await listAffectedMembers(draft, before, unit) : [];

  draft.units.putDocument(unit);
  await setParent(draft, unit.id, parent);
  await setManager(draft, unit.id, manager);
  await setMembership(draft, members, unit);
  // The first admin has no unit until one exists.
  const caller = await draft.getCaller();
  if (active && caller.unitId === null) {
    await setMembership(draft, [caller], unit);
  }
  return draft.units.getById(unit.id);
}
