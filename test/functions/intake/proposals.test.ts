import type { SendMailOptions } from 'nodemailer';
import { describe, expect, test } from 'vitest';
import type { LetterOptions } from '../../../dev/backend/createMailClient';
import { buildMessage } from '../../../dev/intake/buildMessage';
import { buildScanPdf } from '../../../dev/intake/buildScans';
import {
  readAcknowledgementContract,
  sendAcknowledgementContract,
} from '../../../domain/correspondents/contracts';
import { planBulkRegistration } from '../../../domain/intake/planBulkRegistration';
import { readMailContract } from '../../../domain/mail/contracts';
import { buildDeliveryReport } from './rawMessages';
import { setUpIntake } from './setUpIntake';

const {
  backend,
  intake,
  listNewEntries,
  mail,
  receiveMessage,
  server,
  sites,
  units,
  users,
} = await setUpIntake();
await intake.saveRules(sites.hq.id, [
  {
    name: 'Summons',
    phrases: 'summons',
    unitId: units.legal.id,
    priority: 'urgent',
  },
]);

async function getProposalFor(options: SendMailOptions) {
  const entry = await receiveMessage(await buildMessage(options));
  return intake.getProposal(entry.id);
}

async function sendLetter(options: LetterOptions = {}) {
  const { mailId } = await mail.submitNewLetter(
    users.manager,
    units.finance.id,
    { mode: 'send', ...options },
  );
  const { reference, emailThread } = await mail.getItem(mailId);
  return { mailId, reference, messageId: String(emailThread?.messageId) };
}

describe('the route', () => {
  test('is missing for an unknown correspondent', async () => {
    expect(await getProposalFor({ from: 'new@post.example' })).toMatchObject({
      route: null,
    });
  });

  test('is where the correspondent’s last mail went', async () => {
    const correspondentEmail = 'regular@post.example';
    await mail.registerMail(users.clerk, units.legal.id, {
      correspondentEmail,
    });
    const { reference } = await mail.registerMail(
      users.clerk,
      units.finance.id,
      { correspondentEmail },
    );

    expect(
      (await getProposalFor({ from: correspondentEmail }))?.route,
    ).toMatchObject({
      unitName: 'Finance',
      reason: { kind: 'history', reference },
    });
  });

  test('follows a rule rather than the last mail', async () => {
    const correspondentEmail = 'court@post.example';
    await mail.registerMail(users.clerk, units.finance.id, {
      correspondentEmail,
    });

    expect(
      (await getProposalFor({ from: correspondentEmail, subject: 'Summons' }))
        ?.route,
    ).toMatchObject({
      unitName: 'Legal',
      priority: 'urgent',
      reason: { kind: 'rule', ruleName: 'Summons' },
    });
  });

  test('doesn’t reveal where restricted mail went', async () => {
    const correspondentEmail = 'private@post.example';
    await mail.registerMail(users.clerk, units.finance.id, {
      correspondentEmail,
      confidentiality: 'restricted',
    });

    expect(await getProposalFor({ from: correspondentEmail })).toMatchObject({
      route: null,
      knownCorrespondent: null,
    });
  });
});

describe('a duplicate', () => {
  test('is an item with the same file', async () => {
    const content = await buildScanPdf([['Registered before']]);
    const { reference } = await mail.registerMail(
      users.clerk,
      units.finance.id,
      {},
      [{ fileName: 'a.pdf', content }],
    );

    expect(
      (await getProposalFor({ attachments: [{ filename: 'b.pdf', content }] }))
        ?.duplicates,
    ).toMatchObject([{ kind: 'sameFile', reference }]);
  });

  test('is an item with the same sender and external reference', async () => {
    await mail.registerMail(users.clerk, units.finance.id, {
      externalRef: 'NB-7',
      correspondentName: 'Someone Else',
    });
    const { reference } = await mail.registerMail(
      users.clerk,
      units.finance.id,
      { externalRef: 'NB-7' },
    );

    expect(
      (await getProposalFor({ text: 'Our ref: NB-7' }))?.duplicates,
    ).toMatchObject([{ kind: 'sameReference', reference }]);
  });

  test('in the tray keeps an entry out of a bulk registration', async () => {
    const attachments = [
      { filename: 'a.pdf', content: await buildScanPdf([['Sent twice']]) },
    ];
    await receiveMessage(await buildMessage({ attachments }));
    const entry = await receiveMessage(await buildMessage({ attachments }));
    const proposal = await intake.getProposal(entry.id);
    expect.assert(proposal);

    expect(
      planBulkRegistration([entry], [proposal], units.finance),
    ).toMatchObject([{ reviewReason: 'duplicate' }]);
  });
});

describe('an answer', () => {
  test('is linked to the letter that it threads from', async () => {
    const { mailId, messageId } = await sendLetter();

    expect(
      (await getProposalFor({ inReplyTo: messageId }))?.answeredLetter,
    ).toMatchObject({ mailId });
  });

  test('is linked to the letter whose reference it quotes', async () => {
    const { mailId, reference } = await sendLetter();

    expect(
      (
        await getProposalFor({
          text: `Your letter ${reference.toLowerCase()}.`,
        })
      )?.answeredLetter,
    ).toMatchObject({ mailId });
  });

  test('to a restricted letter is registered as restricted', async () => {
    const letter = await sendLetter({ confidentiality: 'restricted' });
    const entry = await receiveMessage(
      await buildMessage({ inReplyTo: letter.messageId }),
    );

    const { mailId } = await intake.registerEntry(entry);

    expect(await mail.getItem(mailId)).toMatchObject({
      confidentiality: 'restricted',
      linkedMailId: letter.mailId,
    });
  });
});

describe('a bounce', () => {
  test('is shown on the letter that it concerns', async () => {
    const { mailId, messageId } = await sendLetter();

    const entry = await receiveMessage(
      buildDeliveryReport([`Message-ID: ${messageId}`]),
    );

    const { item, events } = await backend.call(
      users.manager,
      readMailContract,
      { mailId },
    );
    expect(entry.mark).toMatchObject({ kind: 'bounce', letter: { mailId } });
    expect(item.dispatch).toMatchObject({
      bouncedAt: entry.receivedAt,
      providerMessage: '550 5.1.1 No such user',
    });
    expect(events.at(-1)?.action).toBe('bounce');
  });

  test('of a restricted letter is filed with the letter, and stays out of the tray', async () => {
    const { mailId, messageId } = await sendLetter({
      confidentiality: 'restricted',
    });
    await server.deliver(
      'INBOX',
      buildDeliveryReport([`Message-ID: ${messageId}`]),
    );

    expect(await listNewEntries(intake.checkSources)).toEqual([]);
    const { attachments } = await backend.call(
      users.manager,
      readMailContract,
      { mailId },
    );
    expect(attachments).toMatchObject([{ purpose: 'originalMessage' }]);
  });

  test('of an acknowledgement is shown on its item', async () => {
    const { mailId } = await mail.registerMail(users.clerk, units.finance.id, {
      correspondentEmail: 'mistyped@post.example',
    });
    await backend.call(users.clerk, sendAcknowledgementContract, {
      mailId,
      language: 'en',
    });

    await receiveMessage(
      buildDeliveryReport([
        `From: Chancery <${backend.services.settings.MAIL_FROM}>`,
        'Auto-Submitted: auto-generated',
        `Message-ID: ${backend.smtp.messages.at(-1)?.messageId}`,
      ]),
    );

    const { events } = await backend.call(users.clerk, readMailContract, {
      mailId,
    });
    const { delivery } = await backend.call(
      users.clerk,
      readAcknowledgementContract,
      { mailId },
    );
    expect(events.at(-1)?.action).toBe('bounce');
    expect(delivery).toEqual({
      state: 'failed',
      providerMessage: '550 5.1.1 No such user',
    });
  });

  test('of a sign-in code shows neither its text nor its original', async () => {
    const headers = [
      `From: Chancery <${backend.services.settings.MAIL_FROM}>`,
      'Auto-Submitted: auto-generated',
    ];

    expect(await receiveMessage(buildDeliveryReport(headers))).toMatchObject({
      problem: { code: 'intake.messageWithheld' },
      draft: { body: null },
      originalMessage: null,
    });
  });
});
