import { expect, test } from 'vitest';
import { SMTP_REFUSAL_MESSAGE } from '../../../dev/servers/SmtpCatcher';
import {
  readAcknowledgementContract,
  sendAcknowledgementContract,
} from '../../../domain/correspondents/contracts';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { getOutcome } from '../../support/getOutcome';
import { setUpMailBackend } from '../mail/setUpMailBackend';

const { backend, users, mail, createRegisteredItem, listEvents } =
  await setUpMailBackend();

const LETTER = {
  subject: 'Disciplinary hearing',
  correspondentName: 'Hugo Marchand',
  correspondentEmail: 'sender@post.example',
  externalRef: 'HM/77',
};

function sendAcknowledgement(mailId: string, isResend = false) {
  return backend.call(users.clerk, sendAcknowledgementContract, {
    mailId,
    language: 'fr',
    isResend,
  });
}

async function countAcknowledgeEvents(mailId: string) {
  const events = await listEvents(mailId);
  return events.filter(({ action }) => action === 'acknowledge').length;
}

test('the e-mail quotes the reference and answers the original message', async () => {
  const mailId = await createRegisteredItem(LETTER);
  const messageId = '<original@post.example>';
  await backend.updateDocument(MAIL_ITEMS, mailId, {
    emailThread: { messageId, references: [] },
  });

  await sendAcknowledgement(mailId);

  const { reference } = await mail.getItem(mailId);
  expect(backend.smtp.messages).toMatchObject([
    {
      recipients: [LETTER.correspondentEmail],
      subject: `Accusé de réception [${reference}]`,
      inReplyTo: messageId,
    },
  ]);
});

test('concurrent and repeated requests send one e-mail and record one event', async () => {
  const mailId = await createRegisteredItem(LETTER);

  await Promise.all([sendAcknowledgement(mailId), sendAcknowledgement(mailId)]);
  await sendAcknowledgement(mailId, true);

  expect(backend.smtp.messages).toHaveLength(1);
  expect(await countAcknowledgeEvents(mailId)).toBe(1);
});

test('neither the clerk nor the e-mail gets restricted content', async () => {
  const mailId = await createRegisteredItem({
    ...LETTER,
    confidentiality: 'restricted',
  });

  const acknowledgement = await backend.call(
    users.clerk,
    readAcknowledgementContract,
    { mailId },
  );
  await sendAcknowledgement(mailId);

  expect(JSON.stringify(acknowledgement)).not.toMatch(
    /Disciplinary|Marchand|HM\/77|sender@/,
  );
  expect(backend.smtp.messages).toHaveLength(1);
  expect(JSON.stringify(backend.smtp.messages)).not.toMatch(
    /Disciplinary|Marchand|HM\/77/,
  );
});

test('a refusal returns the server’s message, records no event and allows a retry', async () => {
  const mailId = await createRegisteredItem(LETTER);
  backend.smtp.behavior = 'refuse';

  expect(await sendAcknowledgement(mailId)).toEqual({
    state: 'failed',
    providerMessage: expect.stringContaining(SMTP_REFUSAL_MESSAGE),
  });
  expect(await countAcknowledgeEvents(mailId)).toBe(0);

  backend.smtp.behavior = 'accept';
  expect(await sendAcknowledgement(mailId)).toEqual({ state: 'sent' });
});

test('a refusal for restricted mail omits the server’s message, which can quote the address', async () => {
  const mailId = await createRegisteredItem({
    ...LETTER,
    confidentiality: 'restricted',
  });
  backend.smtp.behavior = 'refuse';

  expect(await sendAcknowledgement(mailId)).toEqual({
    state: 'failed',
    providerMessage: null,
  });
});

test('after an unknown outcome, only an explicit resend sends again', async () => {
  const mailId = await createRegisteredItem(LETTER);
  backend.smtp.behavior = 'dropAfterData';
  await sendAcknowledgement(mailId);
  backend.smtp.behavior = 'accept';

  expect(await sendAcknowledgement(mailId)).toMatchObject({ state: 'unknown' });
  expect(await sendAcknowledgement(mailId, true)).toEqual({ state: 'sent' });
  expect(backend.smtp.messages).toHaveLength(2);
});

test('mail without an e-mail address is refused', async () => {
  const mailId = await createRegisteredItem();

  expect(await getOutcome(sendAcknowledgement(mailId))).toBe(
    'correspondents.noEmailAddress',
  );
});

test.each(['manager', 'branchClerk'] as const)(
  '%s cannot acknowledge',
  async userKey => {
    const mailId = await createRegisteredItem(LETTER);

    expect(
      await getOutcome(
        backend.call(users[userKey], sendAcknowledgementContract, {
          mailId,
          language: 'en',
        }),
      ),
    ).toBe('common.forbidden');
  },
);
