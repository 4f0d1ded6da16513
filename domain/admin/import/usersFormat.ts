import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { removeDuplicates } from '../../common/arrays';
import { DomainError } from '../../common/DomainError';
import { hasRole, type User } from '../../organisation/User';
import { applyUser } from '../applyUser';
import { buildUser } from '../buildUser';
import { describeUserChange } from '../describeChanges';
import { getUserFields } from '../editableFields';
import type { OrganisationDraft } from '../OrganisationDraft';
import { hasEverySite, isActiveAdmin } from '../adminScope';
import { nameSchema, phoneSchema, type UserFields } from '../schemas';
import {
  booleanCellSchema,
  createClearableSchema,
  emailCellSchema,
  formatBoolean,
  roleCellSchema,
  rolesCellSchema,
  siteCodesCellSchema,
  unitReferenceCellSchema,
} from './cellSchemas';
import {
  getSiteByCode,
  getUnitByReference,
  listUnitKeys,
  type ExportNames,
} from './references';
import type { AppliedRow, TableFormat } from './TableFormat';

const userRowSchema = z.object({
  email: emailCellSchema,
  name: nameSchema,
  role: roleCellSchema,
  unit: unitReferenceCellSchema,
  sites: siteCodesCellSchema,
  active: booleanCellSchema,
  extra_roles: rolesCellSchema.optional(),
  phone: createClearableSchema(phoneSchema),
});
type UserRow = z.output<typeof userRowSchema>;

const ALIASES: Record<keyof UserRow, string[]> = {
  email: ['email address', 'mail', 'courriel', 'adresse e-mail'],
  name: ['display name', 'full name', 'nom', 'nom complet'],
  role: ['main role'],
  unit: ['unit name', 'unité', 'service'],
  sites: ['site', 'site codes'],
  active: ['actif'],
  extra_roles: ['other roles', 'autres rôles'],
  phone: ['mobile phone', 'phone number', 'téléphone'],
};

/** Only a first admin who has no unit yet may lack one. */
async function resolveRow(
  draft: OrganisationDraft,
  row: UserRow,
  before: User | null,
) {
  const sites = await Promise.all(
    row.sites.map(code => getSiteByCode(draft, code)),
  );
  const siteIds = sites.map(site => site.id);
  if (!row.unit && before?.unitId !== null) {
    throw new DomainError('admin.unitRequired');
  }
  const unit = row.unit
    ? await getUnitByReference(draft, row.unit, {
        preferredSiteIds: siteIds,
        storedUnitId: before?.unitId,
      })
    : null;
  const fields: UserFields = {
    email: row.email,
    displayName: row.name,
    phone: row.phone === undefined ? (before?.phone ?? null) : row.phone,
    role: row.role,
    extraRoles: row.extra_roles ?? before?.extraRoles ?? [],
    unitId: unit?.id ?? '',
    siteIds,
    active: row.active ?? before?.active ?? true,
  };
  return { fields, unit };
}

async function applyRow(
  draft: OrganisationDraft,
  row: UserRow,
): Promise<AppliedRow> {
  const [before = null] = await draft.users.listByKey(row.email);
  const { fields, unit } = await resolveRow(draft, row, before);
  if (before) {
    const after = buildUser(before.id, fields, unit, before);
    if (isEqual(getUserFields(after), getUserFields(before))) {
      return { outcome: 'unchanged' };
    }
    // The remaining rows need the caller's rights.
    if (
      before.id === draft.callerId &&
      !(isActiveAdmin(after) && hasEverySite(after, before.siteIds))
    ) {
      throw new DomainError('admin.ownRightsInImport');
    }
  }
  const user = await applyUser(draft, before, fields);
  const needsOwnEntry = before !== null || hasRole(user, 'admin');
  return {
    outcome: before ? 'changed' : 'added',
    record: needsOwnEntry
      ? await describeUserChange(draft, before, user)
      : undefined,
  };
}

export const usersFormat: TableFormat<UserRow> = {
  layout: {
    aliases: ALIASES,
    requiredColumns: ['email', 'name', 'role', 'unit', 'sites', 'active'],
  },
  schema: userRowSchema,
  labelColumn: 'email',
  getKey: row => row.email,
  // In address order, each step's stored users are one range of the index.
  sortRows: rows => ({
    rows: [...rows].sort((a, b) => (a.values.email < b.values.email ? -1 : 1)),
    refusedRows: [],
  }),
  preloadDocuments: (draft, rows) =>
    Promise.all([
      draft.sites.preloadKeys(rows.flatMap(row => row.sites)),
      draft.units.preloadKeys(
        removeDuplicates(rows.map(row => row.unit)).flatMap(listUnitKeys),
      ),
      draft.users.preloadKeys(rows.map(row => row.email)),
    ]),
  applyRow,
};

export async function formatUserRow(
  user: User,
  names: ExportNames,
): Promise<Record<keyof UserRow, string>> {
  return {
    email: user.email,
    name: user.displayName,
    role: user.role,
    unit: await names.getUnitReference(user.unitId),
    sites: (await Promise.all(user.siteIds.map(names.getSiteCode))).join(' '),
    active: formatBoolean(user.active),
    extra_roles: user.extraRoles.join(' + '),
    phone: user.phone ?? '',
  };
}
