import PostalMime, { type Address, type Header } from 'postal-mime';
import { DomainError } from '../../../../domain/common/DomainError';
import { normalizeEncodedWords } from './decodeText';
import { parseMessageDate } from './parseMessageDate';
import { readBodyText } from './readBodyText';
import { splitMessage, type MimeLeaf } from './splitMessage';

export interface MessagePart {
  fileName: string | null;
  /** As the sender declared it. */
  mime: string;
  /** True for a part that is drawn inside the HTML body. */
  isEmbedded: boolean;
  content: Buffer;
}

export interface ParsedMessage {
  /** Keys are in lower case. */
  headers: Header[];
  subject: string;
  fromName: string;
  fromAddress: string | null;
  sentAt: number | null;
  text: string;
  /** Every MIME leaf in order, except unnamed text bodies. */
  parts: MessagePart[];
}

/** The first value of the header `key`, or an empty string. */
export function getHeader(
  { headers }: Pick<ParsedMessage, 'headers'>,
  key: string,
): string {
  return headers.find(header => header.key === key)?.value ?? '';
}

/** The `<id>` tokens of a header value, with their angle brackets. */
export function listMessageIds(headerValue: string): string[] {
  return headerValue.match(/<[!-;=?-~]{1,250}>/g) ?? [];
}

function isTextBody({ node, mime }: MimeLeaf): boolean {
  return (
    (mime === 'text/plain' || mime === 'text/html') &&
    !node.filename &&
    node.disposition !== 'attachment'
  );
}

function toMessagePart({ node, mime, content }: MimeLeaf): MessagePart {
  const isRelated = node.parentNode && node.parentNode.multipart === 'related';
  const hasContentId = node.headers && node.headers.hasHeader('content-id');
  return {
    fileName: node.filename || null,
    mime,
    isEmbedded: isRelated || (hasContentId && node.disposition === 'inline'),
    content,
  };
}

function getMailbox(address: Address | undefined) {
  return address?.group ? address.group[0] : address;
}

/** postal-mime reads only the headers: it would merge named text parts into the body, and alter calendar files. */
export async function parseMessage(source: Buffer): Promise<ParsedMessage> {
  const { headerBlock, leaves } = await splitMessage(source);
  const { headers, subject, from } = await PostalMime.parse(
    normalizeEncodedWords(headerBlock),
  );
  if (headers.length === 0) {
    throw new DomainError('intake.messageUnreadable');
  }
  const sender = getMailbox(from);
  return {
    headers,
    subject: subject ?? '',
    fromName: sender?.name ?? '',
    fromAddress: sender?.address || null,
    sentAt: parseMessageDate(getHeader({ headers }, 'date')),
    text: await readBodyText(leaves.filter(isTextBody)),
    parts: leaves.filter(leaf => !isTextBody(leaf)).map(toMessagePart),
  };
}
