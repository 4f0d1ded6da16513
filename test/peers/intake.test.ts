/** Runs against Dovecot and `rclone serve s3`. The tests build on each other, in order. */
import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { buildMessage } from '../../dev/intake/buildMessage';
import { buildLetterPage, buildScanPdf } from '../../dev/intake/buildScans';
import {
  buildSourceInput,
  createIntakeClient,
} from '../../dev/intake/createIntakeClient';
import { startDovecot } from '../../dev/intake/startDovecot';
import { startRclone } from '../../dev/servers/startRclone';
import { getFileLinkContract } from '../../domain/files/contracts';
import { testMailSourceContract } from '../../domain/intake/contracts';
import { computeSha256 } from '../../functions/src/files/storedFiles';
import { setUpBackend } from '../support/setUpBackend';
import { startCuttingProxy } from './startCuttingProxy';

const MESSAGE_COUNT = 1_000;
const MAILBOX_PATH = 'Registry';

const [dovecot, rclone] = await Promise.all([startDovecot(), startRclone()]);
const proxy = await startCuttingProxy(dovecot.port);
afterAll(() => Promise.all([proxy.stop(), dovecot.stop(), rclone.stop()]));
afterEach(() => {
  vi.restoreAllMocks();
});

const { backend, sites, units, users } = await setUpBackend({
  settings: rclone.settings,
  triggersJobs: false,
});
const intake = createIntakeClient(backend, users);
await dovecot.withClient(client => client.mailboxCreate(MAILBOX_PATH));
await intake.addSource(
  { ...dovecot, port: proxy.port },
  { siteId: sites.hq.id, mailboxPath: MAILBOX_PATH },
);

const pdf = await buildScanPdf([buildLetterPage('Acme Ltd', 'Invoice', 'A-1')]);

/** One message in a hundred has too many parts to parse, one in ten has no Message-ID, and one in ten has a PDF. */
async function buildNumberedMessage(index: number): Promise<Buffer> {
  const subject = `Letter ${index}`;
  if (index % 100 === 7) {
    const parts = '--b\r\n\r\n\r\n'.repeat(1_100);
    return Buffer.from(
      `Subject: ${subject}\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${parts}--b--\r\n`,
    );
  }
  if (index % 10 === 3) {
    return Buffer.from(
      `From: a@post.example\r\nSubject: No identifier\r\n\r\n${subject}\r\n`,
    );
  }
  return buildMessage({
    subject,
    attachments:
      index % 10 === 0 ? [{ filename: 'letter.pdf', content: pdf }] : [],
  });
}

const messages = await pMap(Array(MESSAGE_COUNT).keys(), buildNumberedMessage, {
  concurrency: 20,
});

async function deliverMessages(startIndex: number, endIndex: number) {
  for (const message of messages.slice(startIndex, endIndex)) {
    await dovecot.deliver(MAILBOX_PATH, message);
  }
}

/** Checks until no mail is left, and returns how many messages were new. */
async function importAll(): Promise<number> {
  const [check] = await intake.checkSources();
  expect(check?.error).toBeNull();
  return (
    (check?.newMessageCount ?? 0) + (check?.hasMore ? await importAll() : 0)
  );
}

async function countEntries(): Promise<number> {
  return (await intake.listEntries()).length;
}

test('overlapping polls import each message once', async () => {
  await deliverMessages(0, 200);

  const newCounts = await Promise.all([importAll(), importAll(), importAll()]);

  expect(newCounts.reduce((sum, count) => sum + count)).toBe(200);
  expect(await countEntries()).toBe(200);
});

test('polling leaves every message in the mailbox, unread', async () => {
  const status = await dovecot.withClient(client =>
    client.status(MAILBOX_PATH, { messages: true, unseen: true }),
  );

  expect(status).toMatchObject({ messages: 200, unseen: 200 });
});

test('a connection dropped in mid-fetch is reported, and loses nothing', async () => {
  await deliverMessages(200, 400);
  proxy.limits.maxResponseBytes = 80_000;
  const [check] = await intake.checkSources();
  proxy.limits.maxResponseBytes = Infinity;

  await importAll();

  expect(check?.error?.code).toBe('intake.connectionLost');
  expect(await countEntries()).toBe(400);
});

test('a failure between storing files and committing entries loses nothing', async () => {
  await deliverMessages(400, 500);
  const commit = vi
    .spyOn(WriteBatch.prototype, 'commit')
    .mockRejectedValue(new Error('Crash'));
  await intake.checkSources();
  expect(await countEntries()).toBe(400);
  commit.mockRestore();

  await importAll();

  expect(await countEntries()).toBe(500);
});

test('a failure between committing entries and saving the cursor duplicates nothing', async () => {
  await deliverMessages(500, 600);
  const update = vi
    .spyOn(DocumentReference.prototype, 'update')
    .mockRejectedValue(new Error('Crash'));
  await intake.checkSources();
  expect(await countEntries()).toBeGreaterThan(500);
  update.mockRestore();

  await importAll();

  expect(await countEntries()).toBe(600);
});

test('the schedule imports messages that a person has already read', async () => {
  await deliverMessages(600, 700);
  await dovecot.withClient(async client => {
    await client.mailboxOpen(MAILBOX_PATH);
    await client.messageFlagsAdd('1:*', ['\\Seen']);
  });

  await backend.runSchedule('pollMailSources');

  expect(await countEntries()).toBe(700);
});

test('a recreated mailbox that reuses UIDs yields only its new messages', async () => {
  await dovecot.withClient(async client => {
    await client.mailboxDelete(MAILBOX_PATH);
    await client.mailboxCreate(MAILBOX_PATH);
  });
  await deliverMessages(700, MESSAGE_COUNT);
  await deliverMessages(0, 500);

  expect(await importAll()).toBe(300);
});

test('1,000 messages give 1,000 entries, each with its original stored byte for byte', async () => {
  const storedHashes = await pMap(
    await intake.listEntries(),
    async ({ originalMessage }) => {
      const content = await backend.services.objectStore.getObject(
        String(originalMessage?.storageKey),
      );
      return content && computeSha256(content);
    },
    { concurrency: 16 },
  );

  expect(storedHashes.sort()).toEqual(messages.map(computeSha256).sort());
});

test('each unreadable message is an entry that says why', async () => {
  const problemCodes = (await intake.listEntries()).flatMap(
    entry => entry.problem?.code ?? [],
  );

  expect(problemCodes).toEqual(Array(10).fill('intake.messageUnreadable'));
});

test('a manager downloads a registered attachment through a signed link', async () => {
  const entry = (await intake.listEntries()).find(
    ({ files }) => files.length > 0,
  );
  expect.assert(entry?.files[0]);
  const { mailId } = await intake.registerEntry(entry, {
    ownerUnitId: units.finance.id,
  });

  const { url } = await backend.call(users.manager, getFileLinkContract, {
    parentType: 'mail',
    parentId: mailId,
    fileId: entry.files[0].id,
  });

  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(pdf);
});

test('a message that the server can’t read holds up no other', async () => {
  await dovecot.deliverUnreadable(MAILBOX_PATH);
  await dovecot.deliver(
    MAILBOX_PATH,
    await buildMessage({ subject: 'Behind it' }),
  );

  await importAll();

  const entries = await intake.listEntries();
  expect(
    entries.filter(
      ({ problem }) => problem?.code === 'intake.messageNotServed',
    ),
  ).toHaveLength(1);
  expect(entries.map(({ draft }) => draft.subject)).toContain('Behind it');
});

test.each([
  {
    mailboxPath: 'Missing',
    password: dovecot.password,
    code: 'intake.mailboxMissing',
  },
  { mailboxPath: MAILBOX_PATH, password: 'wrong', code: 'intake.loginRefused' },
])(
  'a connection test reports $code',
  async ({ mailboxPath, password, code }) => {
    const input = buildSourceInput(
      { ...dovecot, password },
      { siteId: sites.hq.id, mailboxPath },
    );

    await expect(
      backend.call(users.admin, testMailSourceContract, input),
    ).rejects.toMatchObject({ code });
  },
);
