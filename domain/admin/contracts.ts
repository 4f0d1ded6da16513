import { z } from 'zod';
import { defineContract } from '../common/contract';
import { commandIdSchema, idSchema, instantSchema } from '../common/schemas';
import type { DownloadLink } from '../files/contracts';
import { stagedUploadSchema } from '../files/StagedUpload';
import type { AuditEntry } from './AuditEntry';
import { TABLE_KINDS } from './import/ImportReport';
import {
  settingsSchema,
  siteFieldsSchema,
  unitFieldsSchema,
  userFieldsSchema,
} from './schemas';

export interface AdminResult {
  /** The id of the saved document. */
  id: string;
  /** The job that carries mail and approvals along, if the change needs one. */
  jobId: string | null;
}

const optionalIdSchema = idSchema.nullable().default(null);

const saveCommandSchema = z.object({
  commandId: commandIdSchema,
  /** The fields as the editor loaded them. The save is refused if the stored ones differ. */
  expectedFields: z.record(z.string(), z.unknown()).nullable().default(null),
});

/** Creates a site when `siteId` is null. */
export const saveSiteContract = defineContract<AdminResult>()(
  'saveSite',
  saveCommandSchema.extend({
    siteId: optionalIdSchema,
    site: siteFieldsSchema,
  }),
);

/** Creates a unit when `unitId` is null. Saving a retired unit restores it. */
export const saveUnitContract = defineContract<AdminResult>()(
  'saveUnit',
  saveCommandSchema.extend({
    unitId: optionalIdSchema,
    unit: unitFieldsSchema,
  }),
);

/** Creates a user when `userId` is null. */
export const saveUserContract = defineContract<AdminResult>()(
  'saveUser',
  saveCommandSchema.extend({
    userId: optionalIdSchema,
    user: userFieldsSchema,
  }),
);

export const saveSettingsContract = defineContract<AdminResult>()(
  'saveSettings',
  saveCommandSchema.extend({ settings: settingsSchema }),
);

/** Without a successor, open mail returns to its unit and approvals go up the tree. */
export const deactivateUserContract = defineContract<AdminResult>()(
  'deactivateUser',
  z.object({
    commandId: commandIdSchema,
    userId: idSchema,
    successorUserId: optionalIdSchema,
  }),
);

/** Only an empty unit needs no successor. A merge also moves closed and archived mail. */
export const retireUnitContract = defineContract<AdminResult>()(
  'retireUnit',
  z
    .object({
      commandId: commandIdSchema,
      unitId: idSchema,
      successorUnitId: optionalIdSchema,
      isMerge: z.boolean(),
    })
    .refine(input => !input.isMerge || input.successorUnitId !== null, {
      path: ['successorUnitId'],
      error: 'common.required',
    }),
);

export interface OpenWork {
  mailCount: number;
  approvalCount: number;
}

export const countOpenWorkContract = defineContract<OpenWork>()(
  'countOpenWork',
  z.object({ userId: idSchema }),
);

export interface AuditPage {
  entries: AuditEntry[];
  hasMore: boolean;
}

export const listAuditEntriesContract = defineContract<AuditPage>()(
  'listAuditEntries',
  z.object({
    /** The last entry of the previous page. */
    after: z.object({ at: instantSchema, id: idSchema }).nullable(),
  }),
);

export const importInputSchema = z.object({
  kind: z.enum(TABLE_KINDS),
  upload: stagedUploadSchema,
  isDryRun: z.boolean(),
});

/** Starts a job whose result is an ImportReport. */
export const startImportContract = defineContract<{ jobId: string }>()(
  'startImport',
  importInputSchema.extend({ commandId: commandIdSchema }),
);

/** Exports the rows of the caller's sites as CSV. */
export const exportTableContract = defineContract<DownloadLink>()(
  'exportTable',
  z.object({ kind: z.enum(TABLE_KINDS) }),
);
