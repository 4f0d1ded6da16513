import type { CalendarDate } from '../common/calendar';
import { createFormatters } from '../common/createFormatters';
import type { Language } from '../common/Preferences';
import { canReadMail } from '../mail/access';
import type { Letter, MailItem } from '../mail/MailItem';
import type { SendOutcome } from '../mail/moves/dispatchMoves';
import { getActorFlags } from '../mail/permissions';
import type { Letterhead } from '../organisation/Site';
import type { User } from '../organisation/User';
import { combineContacts, type Contact } from './Correspondent';

export type AcknowledgementDelivery = SendOutcome | { state: 'sending' };

export interface Acknowledgement {
  reference: string;
  receivedDate: CalendarDate;
  /** Today, at the item's site. */
  issuedDate: CalendarDate;
  letterhead: Letterhead;
  siteLanguage: Language;
  clerkName: string;
  /** Null for restricted mail. */
  content: (Contact & Pick<MailItem, 'subject' | 'externalRef'>) | null;
  hasEmailAddress: boolean;
  /** Null until someone tries to e-mail it. */
  delivery: AcknowledgementDelivery | null;
}

const TEXTS = {
  en: {
    subject: 'Acknowledgement of receipt',
    registry: 'Registry',
    describeReceipt: (date: string) =>
      `We received your correspondence on ${date}.`,
    describeSubject: (subject: string) => `Subject: ${subject}`,
    describeReference: (reference: string) =>
      `It is registered as ${reference}. Please quote this reference when you contact us about it.`,
  },
  fr: {
    subject: 'Accusé de réception',
    registry: 'Bureau du courrier',
    describeReceipt: (date: string) =>
      `Nous avons bien reçu votre courrier le ${date}.`,
    describeSubject: (subject: string) => `Objet\u00a0: ${subject}`,
    describeReference: (reference: string) =>
      `Il est enregistré sous la référence ${reference}. Merci de la rappeler dans tout échange à son sujet.`,
  },
};

/** A clerk acknowledges the incoming mail that they can read or that they registered. */
export function canAcknowledge(
  user: User,
  item: MailItem,
  now: number,
): boolean {
  const { dispatcher, registrar } = getActorFlags(user, item, now);
  return (
    item.direction === 'in' &&
    item.status !== 'archived' &&
    (registrar || (dispatcher && canReadMail(user, item, now)))
  );
}

/** The acknowledgement as a letter, for the code that prints and e-mails letters. */
export function composeAcknowledgement(
  acknowledgement: Acknowledgement,
  language: Language,
) {
  const { reference, receivedDate, content } = acknowledgement;
  const texts = TEXTS[language];
  const paragraphs = [
    texts.describeReceipt(
      createFormatters(language).formatLongDate(receivedDate),
    ),
    content && texts.describeSubject(content.subject),
    texts.describeReference(reference),
  ];
  const letter: Letter = {
    language,
    letterhead: acknowledgement.letterhead,
    signatoryName: acknowledgement.clerkName,
    signatoryUnitName: texts.registry,
    isInterim: false,
  };
  const item = {
    ...combineContacts(content),
    reference,
    subject: texts.subject,
    body: paragraphs.filter(Boolean).join('\n\n'),
    externalRef: content?.externalRef ?? null,
    letterDate: acknowledgement.issuedDate,
  };
  return { item, letter };
}
