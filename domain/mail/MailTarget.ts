import { z } from 'zod';
import { idSchema } from '../common/schemas';
import { MAX_ATTACHMENT_COUNT } from '../files/StagedUpload';
import type { MailItem } from './MailItem';

/** The item that a command acts on, at the version that its author saw. */
export const mailTargetSchema = z.object({
  mailId: idSchema,
  version: z.int().positive(),
  /** Lets the server read these documents in the same request as the item. A wrong hint costs a read and changes no result. */
  readHints: z
    .object({
      attachmentIds: z.array(idSchema).max(MAX_ATTACHMENT_COUNT),
      ownerUnitId: idSchema,
      pairedMailId: idSchema.nullable(),
      returnTarget: z.object({ unitId: idSchema, userId: idSchema }).nullable(),
    })
    .nullish(),
});

export type MailTarget = z.output<typeof mailTargetSchema>;

export function toMailTarget(item: MailItem): MailTarget {
  const { id, version, ownerUnitId, pairedMailId, returnTargets } = item;
  return {
    mailId: id,
    version,
    readHints: {
      attachmentIds: item.attachmentIds.slice(0, MAX_ATTACHMENT_COUNT),
      ownerUnitId,
      pairedMailId,
      returnTarget: returnTargets.at(-1) ?? null,
    },
  };
}
