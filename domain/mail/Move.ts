import { z } from 'zod';
import {
  calendarDateSchema,
  createLineSchema,
  createOptionalSchema,
  idSchema,
  optionalCommentSchema,
  requiredCommentSchema,
} from '../common/schemas';
import { stagedUploadSchema, stagedUploadsSchema } from '../files/StagedUpload';
import { CHANNELS } from './MailItem';
import {
  mailDetailsSchema,
  optionalAddressSchema,
  optionalFaxSchema,
} from './schemas';

function defineMove<Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  shape: Shape,
) {
  return z
    .object({ action: z.literal(action), comment: optionalCommentSchema })
    .extend(shape);
}

const assignSchema = defineMove('assign', { userId: idSchema });
const closeSchema = defineMove('close', {});
const archiveSchema = defineMove('archive', {});

export const bulkMoveSchema = z.discriminatedUnion('action', [
  assignSchema,
  closeSchema,
  archiveSchema,
]);

/** An action on an existing item, with its parameters. */
export const moveSchema = z.discriminatedUnion('action', [
  assignSchema,
  closeSchema,
  archiveSchema,
  defineMove('start', {}),
  defineMove('forwardToPerson', { userId: idSchema }),
  defineMove('forwardToUnit', { unitId: idSchema }),
  defineMove('sendBack', { comment: requiredCommentSchema }),
  defineMove('copy', { userId: idSchema }),
  defineMove('annotate', { comment: requiredCommentSchema }),
  defineMove('requestApproval', {}),
  defineMove('approve', {}),
  defineMove('reject', { comment: requiredCommentSchema }),
  defineMove('recall', {}),
  defineMove('correct', {
    details: mailDetailsSchema,
    uploads: stagedUploadsSchema,
  }),
  defineMove('reopen', {
    userId: idSchema,
    dueDate: calendarDateSchema,
    comment: requiredCommentSchema,
  }),
  defineMove('attachLetterPdf', { upload: stagedUploadSchema }),
  defineMove('confirmDispatch', {
    sentDate: calendarDateSchema,
    trackingNumber: createOptionalSchema(createLineSchema(100)),
  }),
  defineMove('markSent', {}),
  defineMove('changeChannel', {
    channel: z.enum(CHANNELS),
    correspondentAddress: optionalAddressSchema,
    correspondentFax: optionalFaxSchema,
  }),
  defineMove('cancelDispatch', { comment: requiredCommentSchema }),
]);

export type MoveInput = z.input<typeof moveSchema>;
export type Move = z.output<typeof moveSchema>;
export type MoveOf<Action extends Move['action']> = Extract<
  Move,
  { action: Action }
>;

/** The last four have callables of their own: submitLetter (two), sendMail and deleteMail. */
export type MailAction =
  Move['action'] | 'reply' | 'reviseLetter' | 'sendEmail' | 'delete';
