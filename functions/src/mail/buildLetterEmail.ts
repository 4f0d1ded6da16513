import { composeEmail } from '../../../domain/letters/composeEmail';
import type { MailItem } from '../../../domain/mail/MailItem';
import type { Email } from '../email/Mailer';
import { readStoredFile } from '../files/storedFiles';
import type { Services, WorkContext } from '../runtime/Services';
import { listMailAttachments } from './mailAttachments';

/** The same for every attempt, so that a bounce or an answer can be traced to the item. */
export function getLetterMessageId(
  { settings }: Services,
  mailId: string,
): string {
  return `<${mailId}@${settings.MAIL_FROM.split('@').at(-1)}>`;
}

export async function buildLetterEmail(
  context: WorkContext,
  item: MailItem,
): Promise<Email> {
  if (!item.letter || !item.correspondentEmail) {
    throw new Error(
      `letter or correspondentEmail is null for mailId=${item.id}`,
    );
  }
  const attachments = await listMailAttachments(context, item);
  const documents = attachments.filter(({ purpose }) => purpose === 'document');
  return {
    ...composeEmail(item, item.letter),
    to: { name: item.correspondentName, address: item.correspondentEmail },
    fromName: item.letter.letterhead.organisationName,
    attachments: await Promise.all(
      documents.map(document => readStoredFile(context, document)),
    ),
    messageId: getLetterMessageId(context, item.id),
    references: item.emailThread?.references,
    isAutomatic: false,
  };
}
