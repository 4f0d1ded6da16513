import { buffer } from 'node:stream/consumers';
import type { SendMailOptions } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

/** Composes a MIME message with CRLF line ends. It has a new Message-ID unless `options` gives one. */
export async function buildMessage(
  options: SendMailOptions = {},
): Promise<Buffer> {
  const composer = new MailComposer({
    from: 'Nadia Benali <nadia.benali@post.example>',
    to: 'registry@chancery.example',
    subject: 'Request for a building permit',
    text: 'Please find my request enclosed.',
    newline: 'windows',
    ...options,
  });
  return buffer(composer.compile().createReadStream());
}

export function buildFaxMessage(
  faxNumber: string,
  content: Buffer,
): Promise<Buffer> {
  return buildMessage({
    from: 'Fax gateway <fax@gateway.example>',
    subject: `Fax received from ${faxNumber}`,
    text: 'A new fax is attached.',
    attachments: [{ filename: 'fax.tif', content }],
  });
}

export function buildScannerMessage(
  content: Buffer,
  filename = 'Morning post.pdf',
): Promise<Buffer> {
  return buildMessage({
    from: 'Post room scanner <scanner@chancery.example>',
    subject: 'Scanned document',
    text: 'A scanned document is attached.',
    attachments: [{ filename, content }],
  });
}
