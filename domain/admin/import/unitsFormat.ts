import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { isPresent } from '../../common/arrays';
import { DomainError } from '../../common/DomainError';
import { normalizeText } from '../../common/text';
import type { Unit } from '../../organisation/Unit';
import { assertUnitIsEmpty } from '../applyRetirement';
import { applyUnit } from '../applyUnit';
import { describeUnitChange } from '../describeChanges';
import { getUnitFields } from '../editableFields';
import type { OrganisationDraft } from '../OrganisationDraft';
import { nameSchema, siteCodeSchema, type UnitFields } from '../schemas';
import {
  booleanCellSchema,
  createClearableSchema,
  emailCellSchema,
  formatBoolean,
  unitReferenceCellSchema,
} from './cellSchemas';
import {
  findUnitAtSite,
  getSiteByCode,
  getUnitByReference,
  listUnitKeys,
  type ExportNames,
} from './references';
import { sortParentsFirst } from './sortParentsFirst';
import type { AppliedRow, TableFormat } from './TableFormat';

const unitRowSchema = z.object({
  name: nameSchema,
  site: siteCodeSchema,
  parent: unitReferenceCellSchema.optional(),
  manager: createClearableSchema(emailCellSchema),
  processors_can_send: booleanCellSchema,
  active: booleanCellSchema,
});
type UnitRow = z.output<typeof unitRowSchema>;

const ALIASES: Record<keyof UnitRow, string[]> = {
  name: ['unit', 'unit name', 'nom', 'unité', 'service'],
  site: ['site code', 'code du site', 'code site'],
  parent: ['parent unit', 'unité parente', 'service de rattachement'],
  manager: ['manager email', 'responsable'],
  processors_can_send: ['envoi direct'],
  active: ['actif'],
};

async function findParentId(
  draft: OrganisationDraft,
  { parent }: UnitRow,
  siteId: string,
  before: Unit | null,
): Promise<string | null> {
  if (parent === undefined) {
    return before?.parentUnitId ?? null;
  }
  const lookup = {
    preferredSiteIds: [siteId],
    storedUnitId: before?.parentUnitId,
    excludedUnitId: before?.id,
  };
  return parent ? (await getUnitByReference(draft, parent, lookup)).id : null;
}

/** An unknown address doesn't refuse the row: users can't be imported until their units exist. */
async function findManager(
  draft: OrganisationDraft,
  { manager: email }: UnitRow,
  before: Unit | null,
) {
  const storedId = before?.managerUserId ?? null;
  if (!email) {
    return { managerUserId: email === null ? null : storedId };
  }
  const [manager] = await draft.users.listByKey(email);
  return manager
    ? { managerUserId: manager.id }
    : {
        managerUserId: storedId,
        omission: new DomainError('admin.unknownManager', { email }),
      };
}

async function applyRow(
  draft: OrganisationDraft,
  row: UnitRow,
): Promise<AppliedRow> {
  const site = await getSiteByCode(draft, row.site);
  const before = await findUnitAtSite(draft, row.site, normalizeText(row.name));
  const { managerUserId, omission } = await findManager(draft, row, before);
  const active = row.active ?? before?.active ?? true;
  const fields: UnitFields = {
    name: row.name,
    siteId: site.id,
    parentUnitId: await findParentId(draft, row, site.id, before),
    managerUserId: active ? managerUserId : null,
    canProcessorsSend:
      row.processors_can_send ?? before?.canProcessorsSend ?? false,
    approvalSteps: before?.approvalSteps ?? [],
  };
  if (before?.active === active && isEqual(fields, getUnitFields(before))) {
    return { outcome: 'unchanged', omission };
  }
  if (before?.active && !active) {
    await assertUnitIsEmpty(draft, before);
  }
  const unit = await applyUnit(draft, before, fields, { active });
  return before
    ? {
        outcome: 'changed',
        omission,
        record: await describeUnitChange(draft, before, unit),
      }
    : { outcome: 'added', omission };
}

export const unitsFormat: TableFormat<UnitRow> = {
  layout: { aliases: ALIASES, requiredColumns: ['name', 'site'] },
  schema: unitRowSchema,
  labelColumn: 'name',
  getKey: row => `${row.site}/${normalizeText(row.name)}`,
  sortRows: sortParentsFirst,
  preloadDocuments: (draft, rows) =>
    Promise.all([
      draft.sites.preloadKeys(rows.map(row => row.site)),
      draft.units.preloadKeys(
        rows.flatMap(row => [
          normalizeText(row.name),
          ...listUnitKeys(row.parent ?? ''),
        ]),
      ),
      draft.users.preloadKeys(rows.map(row => row.manager).filter(isPresent)),
    ]),
  applyRow,
};

export async function formatUnitRow(
  unit: Unit,
  names: ExportNames,
): Promise<Record<keyof UnitRow, string>> {
  return {
    name: unit.name,
    site: await names.getSiteCode(unit.siteId),
    parent: await names.getUnitReference(unit.parentUnitId),
    manager: await names.getEmail(unit.managerUserId),
    processors_can_send: formatBoolean(unit.canProcessorsSend),
    active: formatBoolean(unit.active),
  };
}
