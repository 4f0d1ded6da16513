import type { WriteBatch } from 'firebase-admin/firestore';
import { isPresent } from '../../../domain/common/arrays';
import { changeMail } from '../../../domain/mail/MailChange';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import { getLetterMessageId } from '../mail/buildLetterEmail';
import { stageMailChanges } from '../mail/stageMailChanges';
import { getDocumentRef } from '../runtime/collections';
import type { Services, WorkContext } from '../runtime/Services';
import { ACKNOWLEDGEMENT_EMAILS } from './acknowledgementStore';

const MESSAGE_ID_PATTERN = /^<acknowledgement\.([0-9a-f-]{36})@/;

export function getAcknowledgementMessageId(
  services: Services,
  mailId: string,
): string {
  return getLetterMessageId(services, `acknowledgement.${mailId}`);
}

/** The item whose acknowledgement was e-mailed with one of `messageIds`. */
export async function findAcknowledgedItem(
  { reader }: WorkContext,
  messageIds: string[],
): Promise<MailItem | null> {
  const mailId = messageIds
    .map(messageId => MESSAGE_ID_PATTERN.exec(messageId)?.[1])
    .find(isPresent);
  return mailId && (await reader.find(ACKNOWLEDGEMENT_EMAILS, mailId))
    ? reader.find(MAIL_ITEMS, mailId)
    : null;
}

/** Adds the bounce to the timeline, and lets the clerk send the acknowledgement again. */
export function stageAcknowledgementBounce(
  context: WorkContext,
  batch: WriteBatch,
  item: MailItem,
  diagnostic: string | null,
): void {
  const { firestore, now } = context;
  batch.update(getDocumentRef(firestore, ACKNOWLEDGEMENT_EMAILS, item.id), {
    delivery: { state: 'failed', providerMessage: diagnostic },
  });
  stageMailChanges(context, batch, [
    changeMail(
      { caller: null, now },
      item,
      {},
      { action: 'bounce', comment: diagnostic },
    ),
  ]);
}
