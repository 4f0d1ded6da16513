import { describe, expect, test } from 'vitest';
import { buildMessage } from '../../../dev/intake/buildMessage';
import { DAY_MS } from '../../../domain/common/calendar';
import { getFileLinkContract } from '../../../domain/files/contracts';
import {
  getMessagePartLinkContract,
  listOtherPartsContract,
  registerIntakeEntriesContract,
  restoreIntakeEntriesContract,
  setAsideIntakeEntriesContract,
} from '../../../domain/intake/contracts';
import {
  INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../domain/intake/IntakeEntry';
import { buildProposedRegistration } from '../../../domain/intake/Proposal';
import { deleteMailContract } from '../../../domain/mail/contracts';
import { fetchDownload } from '../../support/readDownloads';
import { setUpIntake } from './setUpIntake';

const { backend, intake, mail, receiveMessage, server, units, users } =
  await setUpIntake();
const toFinance = { ownerUnitId: units.finance.id };

function locateOriginal(entry: IntakeEntry, mailId?: string) {
  return {
    parentType: mailId ? 'mail' : 'intake',
    parentId: mailId ?? entry.id,
    fileId: String(entry.originalMessage?.id),
  } as const;
}

function setAside({ id }: IntakeEntry) {
  return backend.call(users.clerk, setAsideIntakeEntriesContract, {
    entryIds: [id],
    reason: 'Advertising',
  });
}

describe('an e-mail’s entry', () => {
  test('is described from its headers and text', async () => {
    const message = await buildMessage({
      date: new Date('2026-03-14T12:00Z'),
      text: 'Our ref: NB-42\n\nHello',
    });

    expect((await receiveMessage(message)).draft).toMatchObject({
      channel: 'email',
      subject: 'Request for a building permit',
      correspondentName: 'Nadia Benali',
      correspondentEmail: 'nadia.benali@post.example',
      letterDate: '2026-03-14',
      externalRef: 'NB-42',
    });
  });

  test('names the original sender of a message that a colleague forwarded', async () => {
    const attachments = [
      { contentType: 'message/rfc822', content: await buildMessage() },
    ];

    const entry = await receiveMessage(
      await buildMessage({ from: 'marc@chancery.example', attachments }),
    );

    expect(entry).toMatchObject({
      forwardedBy: 'marc@chancery.example',
      draft: { correspondentName: 'Nadia Benali' },
    });
  });

  test.each([users.manager, users.admin, users.branchClerk])(
    'has no files for $displayName ($role)',
    async user => {
      const entry = await receiveMessage(await buildMessage());

      await expect(
        backend.call(user, getFileLinkContract, locateOriginal(entry)),
      ).rejects.toThrow('common.forbidden');
    },
  );
});

describe('registering', () => {
  test('sets receivedAt to when the mailbox got the message', async () => {
    const arrivedAt = Date.parse('2026-03-14T09:30:00Z');
    const entry = await receiveMessage(await buildMessage(), arrivedAt);

    const { mailId } = await intake.registerEntry(entry, toFinance);

    expect((await mail.getItem(mailId)).receivedAt).toBe(arrivedAt);
  });

  test('refuses a received date after the arrival', async () => {
    const entry = await receiveMessage(
      await buildMessage(),
      Date.now() - 3 * DAY_MS,
    );

    await expect(
      intake.registerEntry(entry, { ...toFinance, receivedAt: Date.now() }),
    ).rejects.toThrow('intake.receivedAfterArrival');
  });

  test('keeps the original message with the item, byte for byte', async () => {
    const message = await buildMessage({ subject: 'é'.repeat(300) });
    const entry = await receiveMessage(message);
    const { mailId } = await intake.registerEntry(entry, toFinance);

    const link = await backend.call(
      users.manager,
      getFileLinkContract,
      locateOriginal(entry, mailId),
    );

    expect(await fetchDownload(link)).toEqual(message);
  });

  test('lets the item’s readers list and save the other parts', async () => {
    const entry = await receiveMessage(
      await buildMessage({
        attachments: [{ filename: 'list.csv', content: 'a,b' }],
      }),
    );
    const original = locateOriginal(
      entry,
      (await intake.registerEntry(entry, toFinance)).mailId,
    );

    const parts = await backend.call(
      users.manager,
      listOtherPartsContract,
      original,
    );
    const link = await backend.call(users.manager, getMessagePartLinkContract, {
      ...original,
      partIndex: 0,
    });

    expect(parts).toMatchObject([{ fileName: 'list.csv' }]);
    expect(String(await fetchDownload(link))).toBe('a,b');
  });

  test('succeeds for one of many racing requests', async () => {
    const entry = await receiveMessage(await buildMessage());

    const outcomes = await Promise.allSettled(
      Array.from({ length: 6 }, () => intake.registerEntry(entry, toFinance)),
    );

    const codes = outcomes.flatMap(outcome =>
      outcome.status === 'rejected' ? outcome.reason.code : [],
    );
    expect(codes).toEqual(Array(5).fill('intake.alreadyRegistered'));
  });

  test('stops a second copy of the message from coming back', async () => {
    const message = await buildMessage();
    await intake.registerEntry(await receiveMessage(message), toFinance);
    await server.deliver('INBOX', message);

    expect(await intake.checkSources()).toMatchObject([
      { newMessageCount: 0, error: null },
    ]);
  });

  test('as restricted leaves neither content nor files in the tray', async () => {
    const entry = await receiveMessage(await buildMessage());

    const { reference } = await intake.registerEntry(entry, {
      ...toFinance,
      confidentiality: 'restricted',
    });

    expect(await backend.getDocument(INTAKE_ENTRIES, entry.id)).toEqual({
      id: entry.id,
      siteId: entry.siteId,
      status: 'closed',
      reference,
    });
    await expect(
      backend.call(users.clerk, getFileLinkContract, locateOriginal(entry)),
    ).rejects.toThrow('intake.alreadyRegistered');
  });

  test('many at once goes on after a refusal', async () => {
    const refused = await receiveMessage(await buildMessage());
    const accepted = await receiveMessage(await buildMessage());
    await setAside(refused);
    const items = [refused, accepted].map(entry => ({
      entryId: entry.id,
      registration: { ...buildProposedRegistration(entry, null), ...toFinance },
    }));

    const outcomes = await backend.call(
      users.clerk,
      registerIntakeEntriesContract,
      { items },
    );

    expect(outcomes).toMatchObject([
      { error: { code: 'intake.entrySetAside' } },
      { reference: expect.stringMatching(/^IN-HQ1-/) },
    ]);
  });
});

test('restoring undoes setting aside', async () => {
  const entry = await receiveMessage(await buildMessage());
  await setAside(entry);

  await backend.call(users.clerk, restoreIntakeEntriesContract, {
    entryIds: [entry.id],
  });

  expect(await backend.getDocument(INTAKE_ENTRIES, entry.id)).toEqual(entry);
});

test('deleting an item sets its entry aside, with its files', async () => {
  const message = await buildMessage();
  const entry = await receiveMessage(message);
  const { mailId, reference } = await intake.registerEntry(entry, toFinance);

  await backend.call(
    users.clerk,
    deleteMailContract,
    await mail.getTarget(mailId),
  );

  expect(await backend.getDocument(INTAKE_ENTRIES, entry.id)).toMatchObject({
    status: 'setAside',
    setAside: { cancelledReference: reference },
  });
  expect(
    await fetchDownload(
      await backend.call(
        users.clerk,
        getFileLinkContract,
        locateOriginal(entry),
      ),
    ),
  ).toEqual(message);
});
