import type { Site } from '../organisation/Site';
import type { Unit } from '../organisation/Unit';
import type { User } from '../organisation/User';
import type { SiteFields, UnitFields, UserFields } from './schemas';

export function getSiteFields(site: Site): SiteFields {
  return {
    name: site.name,
    code: site.code,
    timeZone: site.timeZone,
    currency: site.currency,
    language: site.language,
    weekendDays: site.weekendDays,
    holidays: site.holidays,
    letterhead: site.letterhead,
    active: site.active,
  };
}

export function getUnitFields(unit: Unit): UnitFields {
  return {
    name: unit.name,
    siteId: unit.siteId,
    parentUnitId: unit.parentUnitId,
    managerUserId: unit.managerUserId,
    canProcessorsSend: unit.canProcessorsSend,
    approvalSteps: unit.approvalSteps,
  };
}

/** `unitId` is empty for a first admin who has no unit yet. */
export function getUserFields(user: User): UserFields {
  return {
    email: user.email,
    displayName: user.displayName,
    phone: user.phone,
    role: user.role,
    extraRoles: user.extraRoles,
    unitId: user.unitId ?? '',
    siteIds: user.siteIds,
    active: user.active,
  };
}

/** Includes `active`, so that an editor opened before a retirement can't restore the unit. */
export function getExpectedUnitFields(unit: Unit) {
  return { ...getUnitFields(unit), active: unit.active };
}
