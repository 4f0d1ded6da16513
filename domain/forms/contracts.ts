import { z } from 'zod';
import { defineContract } from '../common/contract';
import { LANGUAGES } from '../common/Preferences';
import {
  calendarDateSchema,
  commandIdSchema,
  idSchema,
  optionalCommentSchema,
} from '../common/schemas';
import type { DownloadLink } from '../files/contracts';
import {
  MAX_ATTACHMENT_COUNT,
  stagedUploadSchema,
} from '../files/StagedUpload';
import type { SubmittedForm } from './FormRequest';
import { templateDefinitionSchema } from './FormTemplate';
import type { Absence, LeaveBalance } from './leave';

export type FormState = Pick<SubmittedForm, 'id' | 'reference' | 'status'>;

export interface LeaveContext {
  /** The requester's other leave in the year in which this one starts. */
  balance: LeaveBalance;
  ownOverlaps: Absence[];
  colleagueAbsences: Absence[];
}

const formCommandSchema = z.object({
  commandId: commandIdSchema,
  formId: idSchema,
});

/** Adds a template, or replaces `target`. */
export const saveFormTemplateContract = defineContract<{
  templateId: string;
}>()(
  'saveFormTemplate',
  z.object({
    commandId: commandIdSchema,
    target: z.object({ id: idSchema, version: z.int() }).nullable(),
    definition: templateDefinitionSchema,
  }),
);

/** Stores the uploads that the caller's draft names, and deletes the files that it no longer names. */
export const attachFormFilesContract = defineContract<null>()(
  'attachFormFiles',
  formCommandSchema.extend({
    uploads: z
      .array(stagedUploadSchema.extend({ fileKey: z.uuid() }))
      .max(MAX_ATTACHMENT_COUNT, 'files.countExceeded'),
  }),
);

/** Deletes a draft with its files. It succeeds if the draft doesn't exist. */
export const deleteFormDraftContract = defineContract<null>()(
  'deleteFormDraft',
  formCommandSchema,
);

const MAX_HINT_COUNT = 10;

/** Lets the server read in one request what it would read one after another. Hints never affect the result. */
const readHintsSchema = z.object({
  siteId: idSchema,
  unitIds: z.array(idSchema).max(MAX_HINT_COUNT),
  userIds: z.array(idSchema).max(MAX_HINT_COUNT),
});
export type ReadHints = z.output<typeof readHintsSchema>;

/** The template and the unit are those against which the device validated the draft. */
export const submitFormContract = defineContract<FormState>()(
  'submitForm',
  formCommandSchema.extend({
    templateId: idSchema,
    templateVersion: z.int(),
    unitId: idSchema,
    language: z.enum(LANGUAGES),
    readHints: readHintsSchema.nullish(),
  }),
);

export const decideFormContract = defineContract<FormState>()(
  'decideForm',
  formCommandSchema
    .extend({
      stepNumber: z.int().positive(),
      outcome: z.enum(['approved', 'rejected']),
      comment: optionalCommentSchema,
    })
    .refine(
      ({ outcome, comment }) => outcome === 'approved' || comment !== null,
      { path: ['comment'], error: 'common.required' },
    ),
);

export const withdrawFormContract = defineContract<FormState>()(
  'withdrawForm',
  formCommandSchema,
);

/** For the approvers of a leave request. */
export const getLeaveContextContract = defineContract<LeaveContext>()(
  'getLeaveContext',
  z.object({ formId: idSchema }),
);

export const exportPeriodSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'common.endBeforeStart',
  });

/** A CSV file of the forms approved in `period` that the caller's units fulfil. */
export const exportFormsContract = defineContract<DownloadLink>()(
  'exportForms',
  z.object({ period: exportPeriodSchema, language: z.enum(LANGUAGES) }),
);
