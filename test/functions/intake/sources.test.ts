import { expect, onTestFinished, test } from 'vitest';
import { buildMessage } from '../../../dev/intake/buildMessage';
import { buildSourceInput } from '../../../dev/intake/createIntakeClient';
import { startStandInMailbox } from '../../../dev/intake/startStandInMailbox';
import {
  deleteMailSourceContract,
  saveMailSourceContract,
  testMailSourceContract,
} from '../../../domain/intake/contracts';
import { MAIL_SOURCES } from '../../../domain/intake/MailSource';
import { buildImapOptions } from '../../../functions/src/intake/polling/connectImap';
import { SOURCE_STATES } from '../../../functions/src/intake/sources/SourceState';
import { setUpIntake } from './setUpIntake';

const {
  backend,
  intake,
  listNewEntries,
  receiveMessage,
  server,
  sites,
  sourceId,
  users,
} = await setUpIntake();
const siteId = sites.hq.id;
const input = { ...buildSourceInput(server, { siteId }), sourceId };

/** Changes the source for one test. */
async function changeSource(changes: Partial<typeof input>): Promise<void> {
  await backend.call(users.admin, saveMailSourceContract, {
    ...input,
    ...changes,
  });
  onTestFinished(async () => {
    await backend.call(users.admin, saveMailSourceContract, input);
  });
}

test('no document holds the password in clear', async () => {
  const documents = [
    await backend.getDocument(MAIL_SOURCES, sourceId),
    await backend.getDocument(SOURCE_STATES, sourceId),
  ];

  expect(JSON.stringify(documents)).not.toContain(server.password);
});

test('a connection test uses the stored password', async () => {
  const result = await backend.call(users.admin, testMailSourceContract, {
    ...input,
    password: '',
  });

  expect(result).toEqual({ messageCount: 0 });
});

test('the stored password is not sent to another account', async () => {
  const changed = {
    ...input,
    password: '',
    settings: { ...input.settings, username: 'other' },
  };

  await expect(
    backend.call(users.admin, testMailSourceContract, changed),
  ).rejects.toThrow('intake.passwordRequired');
});

test('a clerk can’t change a source', async () => {
  await expect(
    backend.call(users.clerk, saveMailSourceContract, input),
  ).rejects.toThrow('common.forbidden');
});

test('an admin can’t add a source outside their sites', async () => {
  await expect(
    intake.addSource(server, { siteId: 'other-site' }),
  ).rejects.toThrow('common.forbidden');
});

test('STARTTLS is mandatory beyond loopback', () => {
  const options = buildImapOptions(
    { ...input.settings, host: 'imap.example' },
    'password',
  );

  expect(options.doSTARTTLS).toBe(true);
});

test('a self-signed certificate is refused', async () => {
  const tlsServer = await startStandInMailbox([], { usesSelfSignedTls: true });
  onTestFinished(tlsServer.stop);
  const tlsInput = buildSourceInput(tlsServer, { siteId, security: 'tls' });

  await expect(
    backend.call(users.admin, testMailSourceContract, tlsInput),
  ).rejects.toThrow('intake.tlsFailed');
});

test('a failed check is recorded beside the last success', async () => {
  await intake.checkSources();
  await changeSource({ password: 'wrong' });

  await intake.checkSources();

  expect(await backend.getDocument(MAIL_SOURCES, sourceId)).toMatchObject({
    lastError: { code: 'intake.loginRefused' },
    lastSuccessAt: expect.any(Number),
  });
});

test('a mailbox that reuses UIDs under the same UIDVALIDITY is read from the start', async () => {
  await receiveMessage(await buildMessage());
  const recreated = await startStandInMailbox();
  onTestFinished(recreated.stop);
  await recreated.deliver(
    'INBOX',
    await buildMessage({ subject: 'Reused UID' }),
  );
  await changeSource({
    password: recreated.password,
    settings: { ...input.settings, port: recreated.port },
  });

  expect(await listNewEntries(intake.checkSources)).toMatchObject([
    { draft: { subject: 'Reused UID' } },
  ]);
});

test('mail from before the start date stays out', async () => {
  await server.deliver(
    'Scans',
    await buildMessage({ subject: 'Old' }),
    Date.parse('2020-01-01T12:00Z'),
  );
  await server.deliver(
    'Scans',
    await buildMessage({ subject: 'New' }),
    Date.parse('2020-01-02T12:00Z'),
  );
  await changeSource({
    settings: {
      ...input.settings,
      mailboxPath: 'Scans',
      startDate: '2020-01-02',
    },
  });

  expect(await listNewEntries(intake.checkSources)).toMatchObject([
    { draft: { subject: 'New' } },
  ]);
});

test('a mailbox that is removed and added again imports nothing twice', async () => {
  await receiveMessage(await buildMessage());
  await backend.call(users.admin, deleteMailSourceContract, { sourceId });
  await intake.addSource(server, { siteId });

  expect(await intake.checkSources()).toMatchObject([
    { newMessageCount: 0, error: null },
  ]);
});
