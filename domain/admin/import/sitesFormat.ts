import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { parseInput } from '../../common/schemas';
import type { Site } from '../../organisation/Site';
import { applySite } from '../applySite';
import { describeSiteChange } from '../describeChanges';
import { getSiteFields } from '../editableFields';
import {
  currencySchema,
  letterheadSchema,
  nameSchema,
  siteCodeSchema,
  siteFieldsSchema,
  timeZoneSchema,
  type SiteFields,
} from '../schemas';
import {
  booleanCellSchema,
  createSkippableSchema,
  datesCellSchema,
  formatBoolean,
  languageCellSchema,
  WEEKDAY_SPELLINGS,
  weekdaysCellSchema,
} from './cellSchemas';
import type { TableFormat } from './TableFormat';

const letterheadShape = letterheadSchema.shape;

const siteRowSchema = z.object({
  code: siteCodeSchema,
  name: nameSchema,
  time_zone: createSkippableSchema(timeZoneSchema),
  weekend: weekdaysCellSchema.optional(),
  holidays: datesCellSchema.optional(),
  currency: createSkippableSchema(currencySchema),
  language: createSkippableSchema(languageCellSchema),
  organisation_name: letterheadShape.organisationName.unwrap().optional(),
  address: letterheadShape.address.unwrap().optional(),
  contact_line: letterheadShape.contactLine.unwrap().optional(),
  footer: letterheadShape.footer.unwrap().optional(),
  active: booleanCellSchema,
});
type SiteRow = z.output<typeof siteRowSchema>;

const ALIASES: Record<keyof SiteRow, string[]> = {
  code: ['site code', 'code du site', 'code site'],
  name: ['site name', 'nom', 'nom du site'],
  time_zone: ['fuseau', 'fuseau horaire'],
  weekend: ['weekend days', 'jours de repos'],
  holidays: ['public holidays', 'jours fériés'],
  currency: ['devise'],
  language: ['langue'],
  organisation_name: ['organization name', 'organisation', 'organization'],
  address: ['adresse'],
  contact_line: ['contact', 'coordonnées'],
  footer: ['pied de page'],
  active: ['actif'],
};

function buildFields(row: SiteRow, before: Site | null): SiteFields {
  const letterhead = before?.letterhead;
  return parseInput(siteFieldsSchema, {
    code: row.code,
    name: row.name,
    timeZone: row.time_zone ?? before?.timeZone,
    weekendDays: row.weekend ?? before?.weekendDays,
    holidays: row.holidays ?? before?.holidays,
    currency: row.currency ?? before?.currency,
    language: row.language ?? before?.language,
    active: row.active ?? before?.active,
    letterhead: {
      organisationName:
        row.organisation_name ?? letterhead?.organisationName ?? row.name,
      address: row.address ?? letterhead?.address,
      contactLine: row.contact_line ?? letterhead?.contactLine,
      footer: row.footer ?? letterhead?.footer,
    },
  });
}

export const sitesFormat: TableFormat<SiteRow> = {
  layout: { aliases: ALIASES, requiredColumns: ['code', 'name'] },
  schema: siteRowSchema,
  labelColumn: 'name',
  getKey: row => row.code,
  sortRows: rows => ({ rows, refusedRows: [] }),
  preloadDocuments: (draft, rows) =>
    draft.sites.preloadKeys(rows.map(row => row.code)),
  async applyRow(draft, row) {
    const [before = null] = await draft.sites.listByKey(row.code);
    const fields = buildFields(row, before);
    if (before && isEqual(fields, getSiteFields(before))) {
      return { outcome: 'unchanged' };
    }
    const site = await applySite(draft, before, fields);
    return before
      ? { outcome: 'changed', record: describeSiteChange(before, site) }
      : { outcome: 'added' };
  },
};

export function formatSiteRow(site: Site): Record<keyof SiteRow, string> {
  return {
    code: site.code,
    name: site.name,
    time_zone: site.timeZone,
    weekend: site.weekendDays.map(day => WEEKDAY_SPELLINGS[day]?.[0]).join(' '),
    holidays: site.holidays.join(' '),
    currency: site.currency,
    language: site.language,
    organisation_name: site.letterhead.organisationName,
    address: site.letterhead.address,
    contact_line: site.letterhead.contactLine,
    footer: site.letterhead.footer,
    active: formatBoolean(site.active),
  };
}
