import { composeEmail } from '../../../domain/letters/composeEmail';
import type { MailItem } from '../../../domain/mail/MailItem';
import type { Email } from '../email/Mailer';
import { readStoredFile } from '../files/storedFiles';
import type { Services } from '../runtime/Services';
import { listMailAttachments } from './mailAttachments';

/** The same for every attempt, so that a bounce or an answer can be traced to the item. */
export function getLetterMessageId(
  { settings }: Services,
  mailId: string,
): string {
  return `<${mailId}@${settings.MAIL_FROM.split('@').at(-1)}>`;
}

export async function buildLetterEmail(
  services: Services,
  item: MailItem,
): Promise<Email> {
  if (!item.letter || !item.correspondentEmail) {
    throw new Error(
      `letter or correspondentEmail is null for mailId=${item.id}`,
    );
  }
  const attachments =
    item.attachmentCount > 0
      ? await listMailAttachments(services, item.id)
      : [];
  const documents = attachments.filter(({ purpose }) => purpose === 'document');
  return {
    ...composeEmail(item, item.letter),
    to: { name: item.correspondentName, address: item.correspondentEmail },
    fromName: item.letter.letterhead.organisationName,
    attachments: await Promise.all(
      documents.map(document => readStoredFile(services, document)),
    ),
    messageId: getLetterMessageId(services, item.id),
    references: item.emailThread?.references,
    isAutomatic: false,
  };
}
