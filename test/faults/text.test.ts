import { beforeEach, expect, test } from 'vitest';
import {
  createMailClient,
  type LetterOptions,
} from '../../dev/backend/createMailClient';
import { getFileLinkContract } from '../../domain/files/contracts';
import { readMailContract } from '../../domain/mail/contracts';
import { createPdf } from '../support/documentFixtures';
import { setUpBackend } from '../support/setUpBackend';

const RECIPIENT = 'nadia.benali@post.example';
const MARKUP = '<img src=x> "A" & {{b}} $t(c)';
const TYPED_TEXT = `${MARKUP}\r\nBcc: other@post.example\r\n\r\nEnd`;
const STORED_TEXT = `${MARKUP} Bcc: other@post.example End`;

const { backend, users, units } = await setUpBackend({ triggersJobs: false });
const mail = createMailClient(backend);
const content = await createPdf();
beforeEach(() => backend.smtp.reset());

async function sendLetter(options: LetterOptions) {
  await mail.submitNewLetter(users.manager, units.finance.id, {
    ...options,
    correspondentEmail: RECIPIENT,
    mode: 'send',
  });
  return backend.smtp.waitForMessageTo(RECIPIENT);
}

async function registerAndRead(subject: string, fileName = 'scan.pdf') {
  const { mailId } = await mail.registerMail(
    users.clerk,
    units.finance.id,
    { subject },
    [{ fileName, content }],
  );
  return backend.call(users.clerk, readMailContract, { mailId });
}

test('line breaks in a subject, a name and a file name add no recipient or header', async () => {
  const message = await sendLetter({
    subject: TYPED_TEXT,
    correspondentName: TYPED_TEXT,
    files: [{ fileName: TYPED_TEXT, content }],
  });

  expect(message.recipients).toEqual([RECIPIENT]);
  expect(message.raw.toString()).not.toMatch(/^Bcc:/im);
});

test('a subject, a name and a file name reach the recipient as typed, on one line', async () => {
  const message = await sendLetter({
    subject: TYPED_TEXT,
    correspondentName: TYPED_TEXT,
    files: [{ fileName: TYPED_TEXT, content }],
  });

  expect(message).toMatchObject({
    subject: expect.stringContaining(STORED_TEXT),
    to: [{ name: STORED_TEXT, address: RECIPIENT }],
    attachments: [{ filename: STORED_TEXT, mimeType: 'application/pdf' }],
  });
});

test('markup in the body of a letter leaves as plain text', async () => {
  const message = await sendLetter({ body: MARKUP });

  expect(message.text).toContain(MARKUP);
  expect(message.raw.toString()).not.toContain('text/html');
});

test('a file name changes neither the type nor the headers of its download', async () => {
  const { item, attachments } = await registerAndRead(
    'Plan',
    `${TYPED_TEXT}.html`,
  );
  const { url } = await backend.call(users.clerk, getFileLinkContract, {
    parentType: 'mail',
    parentId: item.id,
    fileId: String(attachments[0]?.id),
  });
  const { headers } = await fetch(url);

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toMatch(/^attachment;/);
  expect(headers.has('bcc')).toBe(false);
});

test('half of a surrogate pair is stored as a replacement character', async () => {
  const { item, attachments } = await registerAndRead(
    'Plan \ud83d',
    'plan\ud83d.pdf',
  );

  expect([item.subject, attachments[0]?.fileName]).toEqual([
    'Plan \ufffd',
    'plan\ufffd.pdf',
  ]);
});

test('control characters in a subject become spaces', async () => {
  const { item } = await registerAndRead('Site\u0000plan\u0085north\u001b');

  expect(item.subject).toBe('Site plan north');
});
