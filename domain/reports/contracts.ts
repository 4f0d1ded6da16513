import { z } from 'zod';
import { DAY_MS } from '../common/calendar';
import type { Collection } from '../common/collection';
import { defineContract } from '../common/contract';
import { JOBS, type Job } from '../common/Job';
import { LANGUAGES } from '../common/Preferences';
import {
  calendarDateSchema,
  commandIdSchema,
  idSchema,
} from '../common/schemas';
import type { DownloadLink } from '../files/contracts';
import type { StoredFile } from '../files/StoredFile';
import { DIRECTIONS } from '../mail/MailItem';

export const REGISTER_FORMATS = ['pdf', 'csv'] as const;
export const REGISTER_JOB_KIND = 'exportRegister';
export const MAX_REGISTER_LINE_COUNT = 100_000;
/** The file sweep deletes generated files after this long. */
export const EXPORT_RETENTION_MS = DAY_MS;

export type RegisterFormat = (typeof REGISTER_FORMATS)[number];

export const registerRequestSchema = z
  .object({
    siteId: idSchema,
    direction: z.enum(DIRECTIONS),
    /** Inclusive bounds on the date of registration, at the site. */
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema,
    language: z.enum(LANGUAGES),
  })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    error: 'common.endBeforeStart',
  });

export type RegisterRequest = z.output<typeof registerRequestSchema>;

/** The request, with what the site and the user were called when it was made. */
export interface RegisterScope extends RegisterRequest {
  siteCode: string;
  siteName: string;
  timeZone: string;
  organisationName: string;
  requesterId: string;
  requesterName: string;
  /** Numbers issued after this instant are left out. */
  requestedAt: number;
}

type GeneratedFile = Pick<StoredFile, 'fileName' | 'mime' | 'storageKey'>;

export interface RegisterResult {
  files: Record<RegisterFormat, GeneratedFile>;
  lineCount: number;
  pageCount: number;
}

export type RegisterJob = Job<RegisterScope, unknown, RegisterResult>;

/** `JOBS`, for reads limited to `REGISTER_JOB_KIND`. */
export const REGISTER_JOBS = JOBS as Collection<RegisterJob>;

export const exportRegisterContract = defineContract<{ jobId: string }>()(
  'exportRegister',
  z.object({ commandId: commandIdSchema, request: registerRequestSchema }),
);

export const getRegisterLinkContract = defineContract<DownloadLink>()(
  'getRegisterLink',
  z.object({ jobId: idSchema, format: z.enum(REGISTER_FORMATS) }),
);

/** An item's details, timeline and originals as one ZIP file. Logs a view if it is restricted. */
export const exportMailContract = defineContract<DownloadLink>()(
  'exportMail',
  z.object({ mailId: idSchema, language: z.enum(LANGUAGES) }),
);
