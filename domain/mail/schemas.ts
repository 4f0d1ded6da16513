import { z } from 'zod';
import { LANGUAGES } from '../common/Preferences';
import {
  calendarDateSchema,
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
} from '../common/schemas';
import {
  CHANNELS,
  CONFIDENTIALITIES,
  DIRECTIONS,
  PRIORITIES,
  type MailItem,
} from './MailItem';

export const MAX_SUBJECT_LENGTH = 200;
export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_FAX_LENGTH = 40;
export const MAX_EXTERNAL_REF_LENGTH = 100;
export const MAX_BODY_LENGTH = 50_000;

export const optionalAddressSchema = createOptionalSchema(
  createTextSchema(MAX_ADDRESS_LENGTH),
);
export const optionalFaxSchema = createOptionalSchema(
  createLineSchema(MAX_FAX_LENGTH),
);

export function hasRequiredCorrespondent(
  item: Pick<MailItem, 'direction' | 'correspondentName'>,
): boolean {
  return item.direction === 'internal' || item.correspondentName !== '';
}

/** The fields that registered mail and composed letters share. */
const headingSchema = z
  .object({
    channel: z.enum(CHANNELS),
    subject: createLineSchema(MAX_SUBJECT_LENGTH).min(
      1,
      'mail.subjectRequired',
    ),
    correspondentName: createLineSchema(MAX_NAME_LENGTH).default(''),
    correspondentOrg: createOptionalSchema(createLineSchema(MAX_NAME_LENGTH)),
    correspondentEmail: createOptionalSchema(emailSchema),
    correspondentAddress: optionalAddressSchema,
    correspondentFax: optionalFaxSchema,
    externalRef: createOptionalSchema(
      createLineSchema(MAX_EXTERNAL_REF_LENGTH),
    ),
    priority: z.enum(PRIORITIES).default('normal'),
    confidentiality: z.enum(CONFIDENTIALITIES),
  })
  .refine(
    ({ channel, correspondentEmail }) =>
      channel !== 'email' || correspondentEmail !== null,
    {
      path: ['correspondentEmail'],
      error: 'mail.emailRequired',
    },
  );

export const mailDetailsSchema = headingSchema.safeExtend({
  letterDate: createOptionalSchema(calendarDateSchema),
  receivedAt: instantSchema,
  /** Null takes the organisation's deadline. */
  dueDate: createOptionalSchema(calendarDateSchema),
});

/** The Register Mail form. Direction `out` records a letter that has already left. */
export const registrationSchema = mailDetailsSchema
  .safeExtend({
    direction: z.enum(DIRECTIONS),
    ownerUnitId: idSchema,
    sendingUnitId: createOptionalSchema(idSchema),
    linkedMailId: createOptionalSchema(idSchema),
    body: createOptionalSchema(createTextSchema(MAX_BODY_LENGTH)),
    paperLabel: createOptionalSchema(createLineSchema(16)),
  })
  .refine(hasRequiredCorrespondent, {
    path: ['correspondentName'],
    error: 'mail.correspondentRequired',
  })
  .refine(
    ({ direction, sendingUnitId }) =>
      direction !== 'internal' || sendingUnitId !== null,
    {
      path: ['sendingUnitId'],
      error: 'mail.sendingUnitRequired',
    },
  );

/** The Outgoing Composer form. A reply takes the confidentiality of its original. */
export const letterContentSchema = headingSchema
  .safeExtend({
    body: createTextSchema(MAX_BODY_LENGTH).min(1, 'common.required'),
    language: z.enum(LANGUAGES).default('en'),
    isInterim: z.boolean().default(false),
  })
  .refine(({ correspondentName }) => correspondentName !== '', {
    path: ['correspondentName'],
    error: 'mail.correspondentRequired',
  });

export type RegistrationInput = z.input<typeof registrationSchema>;
export type Registration = z.output<typeof registrationSchema>;
export type LetterContentInput = z.input<typeof letterContentSchema>;
export type LetterContent = z.output<typeof letterContentSchema>;
