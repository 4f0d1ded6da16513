import type { WriteBatch } from 'firebase-admin/firestore';
import type {
  IssuedReference,
  ReferenceSeries,
} from '../../../domain/common/reference';
import { canAcknowledge } from '../../../domain/correspondents/Acknowledgement';
import type { Attachment } from '../../../domain/files/Attachment';
import { canReadMail } from '../../../domain/mail/access';
import type { RegistrationReceipt } from '../../../domain/mail/contracts';
import { MAIL_ITEMS, type EmailThread } from '../../../domain/mail/MailItem';
import { assertAttachmentCount } from '../../../domain/mail/moves/correctMail';
import { prepareRegistration } from '../../../domain/mail/prepareRegistration';
import type { Registration } from '../../../domain/mail/schemas';
import type { CallContext } from '../runtime/Services';
import { setAttachments, stageNewAttachments } from './mailAttachments';
import { stageMailChanges } from './stageMailChanges';

export interface RegistrationSource {
  mailId: string;
  registration: Registration;
  /** Checked and stored, with `mailId` as their parent. */
  attachments: Attachment[];
  emailThread: EmailThread | null;
}

export interface RegistrationPlan {
  series: ReferenceSeries;
  stage(batch: WriteBatch, issued: IssuedReference): RegistrationReceipt;
}

/** The `runCommand` plan that commits a new item with its reference and all its attachments. */
export async function planRegistration(
  context: CallContext,
  { attachments, ...source }: RegistrationSource,
): Promise<RegistrationPlan> {
  const { linkedMailId } = source.registration;
  const linkedItem = linkedMailId
    ? await context.reader.get(MAIL_ITEMS, linkedMailId)
    : null;
  const attachmentCount = attachments.filter(
    ({ purpose }) => purpose === 'document',
  ).length;
  assertAttachmentCount(attachmentCount);
  const { series, buildChange } = await prepareRegistration(context, {
    ...source,
    linkedItem,
    attachmentCount,
  });
  return {
    series,
    stage(batch, issued) {
      const change = setAttachments(buildChange(issued), attachments);
      const item = change.after;
      stageMailChanges(context, batch, [change]);
      stageNewAttachments(context, batch, attachments);
      return {
        mailId: item.id,
        reference: item.reference,
        registeredAt: item.createdAt,
        ownerUnitName: item.ownerUnitName,
        canRead: canReadMail(context.caller, item, context.now),
        canAcknowledge: canAcknowledge(context.caller, item, context.now),
      };
    },
  };
}
