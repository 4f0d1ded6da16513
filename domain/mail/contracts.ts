import { z } from 'zod';
import { defineContract } from '../common/contract';
import type { ErrorDetails } from '../common/DomainError';
import { commandIdSchema, idSchema } from '../common/schemas';
import type { Attachment } from '../files/Attachment';
import {
  MAX_ATTACHMENT_COUNT,
  stagedUploadsSchema,
} from '../files/StagedUpload';
import type { Channel, DispatchState, MailItem, MailStatus } from './MailItem';
import { mailTargetSchema } from './MailTarget';
import { bulkMoveSchema, moveSchema } from './Move';
import type { RoutingEvent } from './RoutingEvent';
import { letterContentSchema, registrationSchema } from './schemas';

export const MAX_BULK_ITEM_COUNT = 200;

const mailCommandSchema = mailTargetSchema.extend({
  commandId: commandIdSchema,
});

/** Holds no content, so it can be shown to the clerk who registered restricted mail. */
export interface RegistrationReceipt {
  mailId: string;
  reference: string;
  registeredAt: number;
  ownerUnitName: string;
  /** False when the caller can't open the item. */
  canRead: boolean;
  canAcknowledge: boolean;
}

/** An item's state after a command. It holds no content. */
export interface MailState {
  mailId: string;
  reference: string;
  version: number;
  status: MailStatus;
  channel: Channel;
  dispatchState: DispatchState | null;
  /** The mail server's own words when an e-mail was not sent. */
  providerMessage: string | null;
}

export interface BulkMoveResult {
  mailId: string;
  /** Null on success. */
  error: ErrorDetails | null;
}

export interface MailRecord {
  item: MailItem;
  /** Oldest first. */
  events: RoutingEvent[];
  attachments: Attachment[];
}

export type DispatchLabel = Pick<
  MailItem,
  | 'reference'
  | 'version'
  | 'channel'
  | 'correspondentName'
  | 'correspondentOrg'
  | 'correspondentAddress'
  | 'correspondentFax'
>;

export const registerMailContract = defineContract<RegistrationReceipt>()(
  'registerMail',
  z.object({
    commandId: commandIdSchema,
    registration: registrationSchema,
    uploads: stagedUploadsSchema,
  }),
);

/** The last approval of an e-mail letter also sends it. */
export const moveMailContract = defineContract<MailState>()(
  'moveMail',
  mailCommandSchema.extend({ move: moveSchema }),
);

export const moveManyMailContract = defineContract<BulkMoveResult[]>()(
  'moveManyMail',
  z.object({
    commandId: commandIdSchema,
    items: z.array(mailTargetSchema).min(1).max(MAX_BULK_ITEM_COUNT),
    move: bulkMoveSchema,
  }),
);

/** Submits a reply, a letter with no original, or a revision of either. Returns the letter's state. */
export const submitLetterContract = defineContract<MailState>()(
  'submitLetter',
  z.object({
    commandId: commandIdSchema,
    target: z.discriminatedUnion('kind', [
      mailTargetSchema.extend({ kind: z.literal('reply') }),
      mailTargetSchema.extend({
        kind: z.literal('revision'),
        removedAttachmentIds: z
          .array(idSchema)
          .max(MAX_ATTACHMENT_COUNT)
          .default([]),
      }),
      z.object({ kind: z.literal('new'), ownerUnitId: idSchema }),
    ]),
    content: letterContentSchema,
    uploads: stagedUploadsSchema,
    /** `send` skips approval, where `canSendWithoutApproval` allows it. */
    mode: z.enum(['approval', 'send']),
  }),
);

/** Sends an approved e-mail letter whose dispatch is ready, failed or unknown. */
export const sendMailContract = defineContract<MailState>()(
  'sendMail',
  mailCommandSchema,
);

export const deleteMailContract = defineContract<null>()(
  'deleteMail',
  mailCommandSchema,
);

/** Removes the caller's copy from their inbox. It takes no version, and changes none. */
export const dismissCopyContract = defineContract<null>()(
  'dismissCopy',
  z.object({ commandId: commandIdSchema, mailId: idSchema }),
);

/** The only source of restricted content. It commits the "viewed" event first. */
export const readMailContract = defineContract<MailRecord>()(
  'readMail',
  z.object({ mailId: idSchema }),
);

/** The reference and address of a letter that waits for the registry. Logs a view if it is restricted. */
export const readDispatchLabelContract = defineContract<DispatchLabel>()(
  'readDispatchLabel',
  z.object({ mailId: idSchema }),
);
