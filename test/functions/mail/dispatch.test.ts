import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SMTP_REFUSAL_MESSAGE } from '../../../dev/servers/SmtpCatcher';
import {
  moveMailContract,
  sendMailContract,
} from '../../../domain/mail/contracts';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { MAIL_SUMMARIES } from '../../../domain/mail/MailSummary';
import { updateDispatch } from '../../../domain/mail/moves/dispatchMoves';
import { SENDING_TIMEOUT_MS } from '../../../functions/src/mail/sendMail';
import { getOutcome } from '../../support/getOutcome';
import { createPdfFile, setUpMailBackend } from './setUpMailBackend';

const { backend, users, mail, createAssignedItem, createSubmittedReply } =
  await setUpMailBackend();

const approveLetter = (mailId: string) =>
  mail.moveMail(users.manager, mailId, { action: 'approve' });

async function createRefusedReply(): Promise<string> {
  const { replyId } = await createSubmittedReply();
  backend.smtp.behavior = 'refuse';
  await approveLetter(replyId);
  backend.smtp.behavior = 'accept';
  return replyId;
}

test('approving an e-mail reply dispatches it and its original', async () => {
  const { originalId, replyId } = await createSubmittedReply();
  expect(await approveLetter(replyId)).toMatchObject({ status: 'dispatched' });
  expect(await mail.getItem(originalId)).toMatchObject({
    status: 'dispatched',
  });
  expect(backend.smtp.messages).toHaveLength(1);
});

test('the e-mail carries the reference, the attachments and the thread', async () => {
  const originalId = await createAssignedItem();
  await backend.updateDocument(MAIL_ITEMS, originalId, {
    emailThread: {
      messageId: '<second@post.example>',
      references: ['<first@post.example>'],
    },
  });
  const reply = await mail.submitReply(users.processor, originalId, {
    files: [await createPdfFile('décision.pdf')],
  });
  await approveLetter(reply.mailId);
  expect(backend.smtp.messages[0]).toMatchObject({
    subject: expect.stringContaining(reply.reference),
    inReplyTo: '<second@post.example>',
    references: '<first@post.example> <second@post.example>',
    attachments: [{ filename: 'décision.pdf' }],
  });
});

test('a line break in a subject adds no header', async () => {
  const { replyId } = await createSubmittedReply({
    subject: 'Permit\r\nBcc: other@post.example',
  });
  await approveLetter(replyId);
  expect(backend.smtp.messages[0]).toMatchObject({
    recipients: ['nadia.benali@post.example'],
    subject: expect.stringContaining('Permit Bcc: other@post.example'),
  });
});

test('an interim reply leaves its original in progress', async () => {
  const { originalId, replyId } = await createSubmittedReply({
    isInterim: true,
  });
  await approveLetter(replyId);
  expect(await mail.getItem(originalId)).toMatchObject({
    status: 'in_progress',
    pairedMailId: null,
  });
});

test.each([
  ['a retried call', [0, 0, 0]],
  ['a double tap', [0, 1, 2]],
])('%s sends one message', async (_name, commandIndexes) => {
  const commandIds = [randomUUID(), randomUUID(), randomUUID()];
  const target = await mail.getTarget((await createSubmittedReply()).replyId);
  await Promise.all(
    commandIndexes.map(index =>
      getOutcome(
        backend.call(users.manager, moveMailContract, {
          ...target,
          commandId: commandIds[index],
          move: { action: 'approve' },
        }),
      ),
    ),
  );
  expect(backend.smtp.messages).toHaveLength(1);
});

test('a refusal keeps the approval and stores the server message', async () => {
  expect(await mail.getItem(await createRefusedReply())).toMatchObject({
    status: 'awaiting_approval',
    approval: { steps: [{ decision: { outcome: 'approved' } }] },
    dispatch: {
      state: 'failed',
      providerMessage: expect.stringContaining(SMTP_REFUSAL_MESSAGE),
    },
  });
});

test('two people retrying a refused e-mail send one message', async () => {
  const target = await mail.getTarget(await createRefusedReply());
  await Promise.all(
    [users.processor, users.clerk].map(user =>
      getOutcome(backend.call(user, sendMailContract, target)),
    ),
  );
  expect(backend.smtp.messages).toHaveLength(1);
  expect((await mail.getItem(target.mailId)).status).toBe('dispatched');
});

test('a refused e-mail can leave on paper with no new approval', async () => {
  const state = await mail.moveMail(
    users.processor,
    await createRefusedReply(),
    {
      action: 'changeChannel',
      channel: 'paper',
      correspondentAddress: '4 Mill Lane',
    },
  );
  expect(state).toMatchObject({ channel: 'paper', dispatchState: 'ready' });
});

test('an unreachable server is a failure, not an unknown outcome', async ({
  onTestFinished,
}) => {
  const { replyId } = await createSubmittedReply();
  await backend.smtp.stop();
  onTestFinished(() => backend.smtp.restart());
  expect(await approveLetter(replyId)).toMatchObject({
    dispatchState: 'failed',
  });
});

test('after an unknown outcome, repeating the approval sends nothing', async () => {
  const target = await mail.getTarget((await createSubmittedReply()).replyId);
  const input = {
    ...target,
    commandId: randomUUID(),
    move: { action: 'approve' },
  } as const;
  backend.smtp.behavior = 'dropAfterData';
  await backend.call(users.manager, moveMailContract, input);
  expect(
    await backend.call(users.manager, moveMailContract, input),
  ).toMatchObject({ dispatchState: 'unknown' });
  expect(backend.smtp.messages).toHaveLength(1);
});

test('a send whose function died becomes unknown', async () => {
  const item = await mail.getItem(await createRefusedReply());
  await backend.updateDocument(MAIL_ITEMS, item.id, {
    dispatch: updateDispatch(item, Date.now(), { state: 'sending' }),
  });
  await backend.updateDocument(MAIL_SUMMARIES, item.id, {
    dispatchState: 'sending',
  });
  backend.clock.advanceTime(SENDING_TIMEOUT_MS + 1);
  await backend.runSchedule('expireInterruptedSends');
  expect((await mail.getItem(item.id)).dispatch?.state).toBe('unknown');
  expect(backend.smtp.messages).toEqual([]);
});
