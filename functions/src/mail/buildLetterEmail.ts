import type { Attachment } from '../../../domain/files/Attachment';
import { composeEmail } from '../../../domain/letters/composeEmail';
import type { MailItem } from '../../../domain/mail/MailItem';
import type { Email, EmailAttachment } from '../email/Mailer';
import type { Services } from '../runtime/Services';
import { listMailAttachments } from './mailAttachments';

async function loadEmailAttachment(
  { objectStore }: Services,
  { id, fileName, mime, storageKey }: Attachment,
): Promise<EmailAttachment> {
  const content = await objectStore.getObject(storageKey);
  if (!content) {
    throw new Error(`Stored file is missing for attachmentId=${id}`);
  }
  return { fileName, mime, content };
}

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
      documents.map(document => loadEmailAttachment(services, document)),
    ),
    messageId: getLetterMessageId(services, item.id),
    references: item.emailThread?.references,
    isAutomatic: false,
  };
}
