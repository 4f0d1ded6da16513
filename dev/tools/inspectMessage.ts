import { createHash } from 'node:crypto';
import { parseMessage } from '../../functions/src/intake/message/parseMessage';
import { MESSAGE_MIME } from '../../functions/src/intake/message/splitMessage';

export interface PartReport {
  fileName: string | null;
  /** Null for an attached message, as is `sha256`. */
  bytes: number | null;
  sha256: string | null;
}

export interface MessageReport {
  subject: string;
  fromName: string;
  fromAddress: string | null;
  date: string | null;
  attachments: PartReport[];
}

export async function inspectMessage(source: Buffer): Promise<MessageReport> {
  const { subject, fromName, fromAddress, sentAt, parts } =
    await parseMessage(source);
  return {
    subject,
    fromName,
    fromAddress,
    date: sentAt === null ? null : new Date(sentAt).toISOString(),
    attachments: parts.map(({ fileName, mime, content }) =>
      mime === MESSAGE_MIME
        ? { fileName, bytes: null, sha256: null }
        : {
            fileName,
            bytes: content.length,
            sha256: createHash('sha256').update(content).digest('hex'),
          },
    ),
  };
}
