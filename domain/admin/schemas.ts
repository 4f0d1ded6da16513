import { z } from 'zod';
import { approvalStepsSchema } from '../approvals/ApprovalStep';
import { removeDuplicates } from '../common/arrays';
import { LANGUAGES } from '../common/Preferences';
import {
  calendarDateSchema,
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
} from '../common/schemas';
import { ROLES } from '../organisation/User';

export const MAX_SITE_COUNT = 300;
export const MAX_NAME_LENGTH = 120;
const MAX_HOLIDAY_COUNT = 1_000;
const MAX_DEADLINE_DAYS = 365;
const MAX_ARCHIVE_DELAY_DAYS = 3_650;

/** The runtime's spelling of an IANA name, or null if it is none. Abbreviations such as EST are ambiguous. */
function resolveTimeZone(name: string): string | null {
  if (!/^(UTC|[a-z]+\/[\w/+-]+)$/i.test(name)) {
    return null;
  }
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: name,
    }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Corrects only the case: runtimes also resolve current names to obsolete aliases. */
function correctTimeZoneCase(name: string): string {
  const resolved = resolveTimeZone(name);
  return resolved?.toLowerCase() === name.toLowerCase() ? resolved : name;
}

export const nameSchema = createLineSchema(MAX_NAME_LENGTH)
  .normalize('NFC')
  .min(1, 'common.required');

export const siteCodeSchema = z
  .string('common.required')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{3}$/, 'admin.invalidSiteCode');

export const timeZoneSchema = z
  .string('admin.invalidTimeZone')
  .trim()
  .refine(name => resolveTimeZone(name) !== null, 'admin.invalidTimeZone')
  .overwrite(correctTimeZoneCase);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'admin.invalidCurrency');

/** E.164, from a number typed with spaces, punctuation, a "(0)" or the 00 prefix. */
export const phoneSchema = z
  .string()
  .overwrite(text => text.replace(/\(0\)|[\s().-]/g, '').replace(/^00/, '+'))
  .regex(/^\+[1-9]\d{6,14}$/, 'admin.invalidPhone');

export const letterheadSchema = z.object({
  organisationName: createLineSchema(200).default(''),
  address: createTextSchema(400).default(''),
  contactLine: createLineSchema(200).default(''),
  footer: createTextSchema(400).default(''),
});

export const siteFieldsSchema = z.object({
  name: nameSchema,
  code: siteCodeSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema.default('EUR'),
  language: z.enum(LANGUAGES).default('en'),
  weekendDays: z
    .array(z.int().min(0).max(6))
    .overwrite(days => removeDuplicates(days).sort())
    .max(6, 'admin.noWorkingDay')
    .default([0, 6]),
  holidays: z
    .array(calendarDateSchema)
    .max(MAX_HOLIDAY_COUNT, 'admin.tooManyHolidays')
    .overwrite(dates => removeDuplicates(dates).sort())
    .default([]),
  letterhead: letterheadSchema.prefault({}),
  active: z.boolean().default(true),
});

export const unitFieldsSchema = z.object({
  name: nameSchema,
  siteId: idSchema,
  parentUnitId: idSchema.nullable().default(null),
  managerUserId: idSchema.nullable().default(null),
  canProcessorsSend: z.boolean().default(false),
  approvalSteps: approvalStepsSchema.default([]),
});

export const userFieldsSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  phone: createOptionalSchema(phoneSchema),
  role: z.enum(ROLES, 'common.required'),
  extraRoles: z.array(z.enum(ROLES)).max(ROLES.length).default([]),
  unitId: idSchema,
  siteIds: z.array(idSchema).min(1, 'common.required').max(MAX_SITE_COUNT),
  active: z.boolean().default(true),
});

const deadlineSchema = z
  .int('admin.invalidDeadline')
  .min(1)
  .max(MAX_DEADLINE_DAYS);

export const settingsSchema = z
  .object({
    normalDeadlineDays: deadlineSchema,
    urgentDeadlineDays: deadlineSchema,
    countsWorkingDays: z.boolean(),
    archiveDelayDays: z
      .int('admin.invalidArchiveDelay')
      .min(1)
      .max(MAX_ARCHIVE_DELAY_DAYS),
    alternateApproverId: idSchema.nullable(),
  })
  .refine(
    settings => settings.urgentDeadlineDays <= settings.normalDeadlineDays,
    {
      path: ['urgentDeadlineDays'],
      error: 'admin.urgentAfterNormal',
    },
  );

export type SiteFields = z.output<typeof siteFieldsSchema>;
export type UnitFields = z.output<typeof unitFieldsSchema>;
export type UserFields = z.output<typeof userFieldsSchema>;
