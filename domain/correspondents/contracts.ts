import { z } from 'zod';
import { defineContract } from '../common/contract';
import { LANGUAGES } from '../common/Preferences';
import {
  commandIdSchema,
  createLineSchema,
  createOptionalSchema,
  emailSchema,
  idSchema,
} from '../common/schemas';
import {
  MAX_NAME_LENGTH,
  optionalAddressSchema,
  optionalFaxSchema,
} from '../mail/schemas';
import {
  pageCursorSchema,
  type ResultPage,
  type SearchHit,
} from '../search/contracts';
import type {
  Acknowledgement,
  AcknowledgementDelivery,
} from './Acknowledgement';

export const DIRECTORY_EDITOR_ROLES = ['clerk', 'admin'] as const;

export const contactSchema = z.object({
  correspondentName: createLineSchema(MAX_NAME_LENGTH).min(
    1,
    'common.required',
  ),
  correspondentOrg: createOptionalSchema(createLineSchema(MAX_NAME_LENGTH)),
  correspondentEmail: createOptionalSchema(emailSchema),
  correspondentAddress: optionalAddressSchema,
  correspondentFax: optionalFaxSchema,
});

/** The entry that results from a command. Its id can differ from the ids sent. */
interface CurationResult {
  correspondentId: string;
}

export const editCorrespondentContract = defineContract<CurationResult>()(
  'editCorrespondent',
  z.object({
    commandId: commandIdSchema,
    correspondentId: idSchema,
    contact: contactSchema,
  }),
);

/** The survivor keeps its name and details, and takes those it lacks from the duplicate. */
export const mergeCorrespondentsContract = defineContract<CurationResult>()(
  'mergeCorrespondents',
  z
    .object({
      commandId: commandIdSchema,
      survivorId: idSchema,
      duplicateId: idSchema,
    })
    .refine(
      ({ survivorId, duplicateId }) => survivorId !== duplicateId,
      'common.invalidInput',
    ),
);

export const listCorrespondentMailContract = defineContract<
  ResultPage<SearchHit>
>()(
  'listCorrespondentMail',
  z.object({ correspondentId: idSchema, cursor: pageCursorSchema }),
);

export const readAcknowledgementContract = defineContract<Acknowledgement>()(
  'readAcknowledgement',
  z.object({ mailId: idSchema }),
);

export const sendAcknowledgementContract =
  defineContract<AcknowledgementDelivery | null>()(
    'sendAcknowledgement',
    z.object({
      commandId: commandIdSchema,
      mailId: idSchema,
      language: z.enum(LANGUAGES),
      /** The user's decision to send again after an attempt whose outcome is unknown. */
      isResend: z.boolean().default(false),
    }),
  );

export const recordAcknowledgementSlipContract = defineContract<null>()(
  'recordAcknowledgementSlip',
  z.object({ commandId: commandIdSchema, mailId: idSchema }),
);
