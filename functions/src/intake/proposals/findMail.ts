import { ATTACHMENTS } from '../../../../domain/files/Attachment';
import type {
  IntakeEntry,
  MailLink,
} from '../../../../domain/intake/IntakeEntry';
import { listQuotedReferences } from '../../../../domain/intake/Proposal';
import { MAIL_ITEMS, type MailItem } from '../../../../domain/mail/MailItem';
import { isPresent, removeDuplicates } from '../../../../domain/common/arrays';
import { getCollection, listDocuments } from '../../runtime/collections';
import type { WorkContext } from '../../runtime/Services';

/** Firestore's limit for one `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
const MAX_MATCH_COUNT = 30;

export function toMailLink({ id, reference }: MailItem): MailLink {
  return { mailId: id, reference };
}

export async function listMailByField(
  { firestore }: WorkContext,
  field: 'reference' | 'externalRef' | 'emailThread.messageId',
  values: string[],
): Promise<MailItem[]> {
  if (values.length === 0) {
    return [];
  }
  return listDocuments(
    getCollection(firestore, MAIL_ITEMS)
      .where(
        field,
        'in',
        removeDuplicates(values).slice(0, MAX_FILTER_VALUE_COUNT),
      )
      .limit(MAX_MATCH_COUNT),
  );
}

/** The outgoing letter with the earliest of `messageIds` that any has. */
export async function findLetterByMessageIds(
  context: WorkContext,
  messageIds: string[],
): Promise<MailItem | null> {
  const items = await listMailByField(
    context,
    'emailThread.messageId',
    messageIds,
  );
  const letters = items.filter(item => item.direction === 'out');
  return (
    messageIds
      .map(id => letters.find(letter => letter.emailThread?.messageId === id))
      .find(isPresent) ?? null
  );
}

/** The latest letter in the entry's e-mail thread, else the first whose reference it quotes. */
export async function findAnsweredLetter(
  context: WorkContext,
  entry: IntakeEntry,
): Promise<MailItem | null> {
  const references = listQuotedReferences(entry);
  const [threaded, quoted] = await Promise.all([
    findLetterByMessageIds(
      context,
      entry.emailThread?.references.toReversed() ?? [],
    ),
    listMailByField(context, 'reference', references),
  ]);
  const firstQuoted = references
    .map(reference => quoted.find(letter => letter.reference === reference))
    .find(isPresent);
  return threaded ?? firstQuoted ?? null;
}

export async function listMailWithSameFile(
  { firestore, reader }: WorkContext,
  { files }: IntakeEntry,
): Promise<MailItem[]> {
  if (files.length === 0) {
    return [];
  }
  const attachments = await listDocuments(
    getCollection(firestore, ATTACHMENTS)
      .where('sha256', 'in', removeDuplicates(files.map(file => file.sha256)))
      .limit(MAX_MATCH_COUNT),
  );
  const items = await Promise.all(
    attachments
      .filter(({ parentType }) => parentType === 'mail')
      .map(({ parentId }) => reader.find(MAIL_ITEMS, parentId)),
  );
  return items.filter(isPresent);
}

/** The site's latest normal mail from the entry's sender. Restricted mail is left out, so that it reveals nothing. */
export async function findLastMailFromSender(
  { firestore }: WorkContext,
  { siteId, draft }: IntakeEntry,
): Promise<MailItem | null> {
  const field = (
    ['correspondentEmail', 'correspondentFax', 'correspondentName'] as const
  ).find(name => draft[name]);
  if (!field) {
    return null;
  }
  const [item] = await listDocuments(
    getCollection(firestore, MAIL_ITEMS)
      .where(field, '==', draft[field])
      .where('siteId', '==', siteId)
      .where('direction', '==', 'in')
      .where('confidentiality', '==', 'normal')
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  return item ?? null;
}
