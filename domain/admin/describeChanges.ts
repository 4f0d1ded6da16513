import isEqual from 'fast-deep-equal';
import { isPresent, removeDuplicates } from '../common/arrays';
import type { OrganisationSettings } from '../organisation/OrganisationSettings';
import type { Site } from '../organisation/Site';
import type { Unit } from '../organisation/Unit';
import type { User } from '../organisation/User';
import type {
  AuditField,
  AuditRecord,
  AuditValue,
  FieldChange,
} from './AuditEntry';
import { getSiteFields } from './editableFields';
import type { OrganisationDraft } from './OrganisationDraft';

type AuditValues = Partial<Record<AuditField, AuditValue>>;

function toStoredValue(value: AuditValue | undefined): AuditValue {
  const isEmpty = value === '' || (Array.isArray(value) && value.length === 0);
  return isEmpty ? null : (value ?? null);
}

/** `hasNewId` marks references that changed, since two documents can have the same name. */
function listFieldChanges(
  before: AuditValues | null,
  after: AuditValues,
  hasNewId: Partial<Record<AuditField, boolean>> = {},
): FieldChange[] {
  return (Object.keys(after) as AuditField[])
    .map(field => ({
      field,
      before: toStoredValue(before?.[field]),
      after: toStoredValue(after[field]),
    }))
    .filter(
      change => hasNewId[change.field] || !isEqual(change.before, change.after),
    );
}

function getSiteValues(site: Site): AuditValues {
  const { letterhead, ...fields } = getSiteFields(site);
  return { ...fields, ...letterhead };
}

async function getUnitValues(
  draft: OrganisationDraft,
  unit: Unit,
): Promise<AuditValues> {
  const getUnitName = async (id: string | null) =>
    id ? (await draft.units.getById(id)).name : null;
  const stepUnitNames = await Promise.all(
    unit.approvalSteps.map(step => getUnitName(step.unitId)),
  );
  return {
    name: unit.name,
    site: (await draft.sites.getById(unit.siteId)).code,
    parent: await getUnitName(unit.parentUnitId),
    manager: unit.managerName,
    canProcessorsSend: unit.canProcessorsSend,
    approvalSteps: unit.approvalSteps.map(step => step.kind),
    approvalUnits: stepUnitNames.filter(isPresent),
    active: unit.active,
    successor: await getUnitName(unit.successorUnitId),
  };
}

async function getUserValues(
  draft: OrganisationDraft,
  user: User,
): Promise<AuditValues> {
  const sites = await Promise.all(
    user.siteIds.map(id => draft.sites.getById(id)),
  );
  return {
    name: user.displayName,
    email: user.email,
    phone: user.phone,
    role: user.role,
    extraRoles: user.extraRoles,
    unit: user.unitName,
    sites: sites.map(site => site.code),
    active: user.active,
  };
}

async function getSettingsValues(
  draft: OrganisationDraft,
  { alternateApproverId, ...values }: OrganisationSettings,
): Promise<AuditValues> {
  const alternate = alternateApproverId
    ? await draft.users.getById(alternateApproverId)
    : null;
  return { ...values, alternateApprover: alternate?.displayName ?? null };
}

export function describeSiteChange(
  before: Site | null,
  after: Site,
): AuditRecord {
  return {
    action: before ? 'siteChanged' : 'siteAdded',
    subjectName: after.name,
    siteIds: [after.id],
    changes: listFieldChanges(
      before && getSiteValues(before),
      getSiteValues(after),
    ),
  };
}

export async function describeUnitChange(
  draft: OrganisationDraft,
  before: Unit | null,
  after: Unit,
): Promise<AuditRecord> {
  return {
    action: before ? 'unitChanged' : 'unitAdded',
    subjectName: after.name,
    siteIds: removeDuplicates([before?.siteId, after.siteId].filter(isPresent)),
    changes: listFieldChanges(
      before && (await getUnitValues(draft, before)),
      await getUnitValues(draft, after),
      {
        parent: before !== null && before.parentUnitId !== after.parentUnitId,
        manager:
          before !== null && before.managerUserId !== after.managerUserId,
      },
    ),
  };
}

export async function describeUserChange(
  draft: OrganisationDraft,
  before: User | null,
  after: User,
): Promise<AuditRecord> {
  return {
    action: before ? 'userChanged' : 'userAdded',
    subjectName: after.displayName,
    siteIds: removeDuplicates([...(before?.siteIds ?? []), ...after.siteIds]),
    changes: listFieldChanges(
      before && (await getUserValues(draft, before)),
      await getUserValues(draft, after),
      {
        unit: before !== null && before.unitId !== after.unitId,
      },
    ),
  };
}

export async function describeSettingsChange(
  draft: OrganisationDraft,
  before: OrganisationSettings,
  after: OrganisationSettings,
): Promise<AuditRecord> {
  return {
    action: 'settingsChanged',
    subjectName: '',
    siteIds: [],
    changes: listFieldChanges(
      await getSettingsValues(draft, before),
      await getSettingsValues(draft, after),
      {
        alternateApprover:
          before.alternateApproverId !== after.alternateApproverId,
      },
    ),
  };
}
