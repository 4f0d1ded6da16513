import { getDateInTimeZone } from '../../../domain/common/calendar';
import { defineCollection } from '../../../domain/common/collection';
import { DomainError } from '../../../domain/common/DomainError';
import {
  canAcknowledge,
  type Acknowledgement,
  type AcknowledgementDelivery,
} from '../../../domain/correspondents/Acknowledgement';
import { combineContacts } from '../../../domain/correspondents/Correspondent';
import {
  isRestricted,
  MAIL_ITEMS,
  type MailItem,
} from '../../../domain/mail/MailItem';
import { SENDING_TIMEOUT_MS } from '../mail/sendMail';
import type { CallContext, WorkContext } from '../runtime/Services';

/** The latest attempt to e-mail an item's acknowledgement. The document id is the mail id. */
interface AcknowledgementEmail {
  delivery: AcknowledgementDelivery;
  startedAt: number;
}

export const ACKNOWLEDGEMENT_EMAILS = defineCollection<AcknowledgementEmail>(
  'acknowledgementEmails',
);

export async function findDelivery(
  { reader, now }: WorkContext,
  item: MailItem,
): Promise<AcknowledgementDelivery | null> {
  const attempt = await reader.find(ACKNOWLEDGEMENT_EMAILS, item.id);
  if (!attempt) {
    return null;
  }
  const { delivery, startedAt } = attempt;
  if (delivery.state === 'sending' && now - startedAt > SENDING_TIMEOUT_MS) {
    return { state: 'unknown', providerMessage: null };
  }
  // A mail server's message can quote the address, which is restricted content.
  return 'providerMessage' in delivery && isRestricted(item)
    ? { ...delivery, providerMessage: null }
    : delivery;
}

export async function loadAcknowledgeableItem(
  { reader, caller, now }: CallContext,
  mailId: string,
): Promise<MailItem> {
  const item = await reader.get(MAIL_ITEMS, mailId);
  if (!canAcknowledge(caller, item, now)) {
    throw new DomainError('common.forbidden');
  }
  return item;
}

/** Holds no restricted content, so reading it logs no view. */
export async function buildAcknowledgement(
  context: CallContext,
  item: MailItem,
): Promise<Acknowledgement> {
  const [site, delivery] = await Promise.all([
    context.directory.getSite(item.siteId),
    findDelivery(context, item),
  ]);
  const { reference, subject, externalRef, timeZone } = item;
  return {
    reference,
    receivedDate: getDateInTimeZone(item.receivedAt, timeZone),
    issuedDate: getDateInTimeZone(context.now, timeZone),
    letterhead: site.letterhead,
    siteLanguage: site.language,
    clerkName: context.caller.displayName,
    content: isRestricted(item)
      ? null
      : { ...combineContacts(item), subject, externalRef },
    hasEmailAddress: item.correspondentEmail !== null,
    delivery,
  };
}
