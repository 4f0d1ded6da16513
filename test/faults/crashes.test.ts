import { beforeAll, expect, test } from 'vitest';
import { createMailClient } from '../../dev/backend/createMailClient';
import { HOUR_MS } from '../../domain/common/calendar';
import { JOBS } from '../../domain/common/Job';
import { buildReference, COUNTERS } from '../../domain/common/reference';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import { SUBMITTED_FORMS } from '../../domain/forms/FormRequest';
import { sendMailContract } from '../../domain/mail/contracts';
import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import { ROUTING_EVENTS } from '../../domain/mail/RoutingEvent';
import {
  computeSha256,
  readStoredFile,
} from '../../functions/src/files/storedFiles';
import { listInconsistencies } from './crashes/listInconsistencies';
import {
  startKillableBackend,
  type CrashPlan,
} from './crashes/startKillableBackend';
import { Workload } from './crashes/Workload';

const TIMEOUT_MS = 600_000;
const MAX_ROUND_COUNT = 12;
/** More than one, because a dead worker's last claim can reach Firestore after the first run. */
const RECOVERY_HOUR_COUNT = 3;

const CRASH_PLAN: CrashPlan = {
  functions: [
    { name: 'originalStored', hitCount: 20 },
    { name: 'registerMail', hitCount: 3 },
    { name: 'submitForm', hitCount: 1 },
    { name: 'noticeSent', hitCount: 1 },
    { name: 'letterClaimed', hitCount: 1 },
    { name: 'letterSent', hitCount: 1 },
  ],
  smtp: [
    { name: 'beforeData', hitCount: 2 },
    { name: 'afterData', hitCount: 5 },
  ],
  storage: [
    { name: 'put:staging', hitCount: 30 },
    { name: 'put:originals', hitCount: 40 },
    { name: 'get:originals', hitCount: 20 },
  ],
};

const { backend, killableBackend, servers, countMessages } =
  await startKillableBackend(CRASH_PLAN);
const workload = new Workload(killableBackend);
const mail = createMailClient(backend);

async function runUntilLastCrash(): Promise<void> {
  const template = await workload.seedOrganisation();
  const processes = Object.values(servers);
  let roundCount = 0;
  while (
    roundCount < MAX_ROUND_COUNT &&
    processes.some(server => server.hasPendingCrash())
  ) {
    await workload.runRound(template);
    roundCount += 1;
  }
  await Promise.all(processes.map(server => server.waitUntilListening()));
  await servers.functions.stop();
}

/** Lets the leases of the dead workers expire, and runs the schedules that take over their work. */
async function runRecoverySchedules(): Promise<void> {
  backend.clock.advanceTime(HOUR_MS);
  await backend.runSchedule('expireInterruptedSends');
  await backend.runSchedule('resumeJobs');
  await backend.runSchedule('retryServerJobs');
  await backend.waitForJobs();
}

async function listDispatches() {
  const items = await backend.listDocuments(MAIL_ITEMS);
  return items
    .filter(({ letter }) => letter !== null)
    .map(({ id, reference, dispatch }) => ({
      id,
      state: dispatch?.state,
      messageCount: countMessages(reference),
    }));
}

type Dispatches = Awaited<ReturnType<typeof listDispatches>>;

/** Acts as a person who asks the recipient about an unknown outcome, and retries what didn't arrive. */
async function settleDispatches(dispatches: Dispatches): Promise<void> {
  for (const { id, state, messageCount } of dispatches) {
    if (state === 'unknown' && messageCount > 0) {
      await mail.moveMail(workload.admin, id, { action: 'markSent' });
    } else if (state !== 'sent') {
      await backend.call(
        workload.admin,
        sendMailContract,
        await mail.getTarget(id),
      );
    }
  }
}

const inconsistenciesAtCrashes: Promise<string[]>[] = [];
let unsettledDispatches: Dispatches;

beforeAll(async () => {
  servers.functions.onCrash = () =>
    inconsistenciesAtCrashes.push(listInconsistencies(backend.firestore));
  await runUntilLastCrash();
  for (let hour = 0; hour < RECOVERY_HOUR_COUNT; hour += 1) {
    await runRecoverySchedules();
  }
  unsettledDispatches = await listDispatches();
  await settleDispatches(unsettledDispatches);
}, TIMEOUT_MS);

function listIdentities(records: { id: string; reference: string }[]) {
  return records.map(({ id, reference }) => `${reference} ${id}`).sort();
}

test.each(['functions', 'smtp', 'storage'] as const)(
  'the %s process was killed at each of its crash points',
  name => {
    expect(servers[name].crashNames).toEqual(
      CRASH_PLAN[name].map(point => point.name),
    );
  },
);

test('the stored items are exactly those that users got a receipt for', async () => {
  expect(listIdentities(await backend.listDocuments(MAIL_ITEMS))).toEqual(
    listIdentities(workload.mailReceipts),
  );
});

test('every submitted form is approved under the reference of its receipt', async () => {
  const forms = await backend.listDocuments(SUBMITTED_FORMS);

  expect(
    listIdentities(forms.filter(({ status }) => status === 'approved')),
  ).toEqual(listIdentities(workload.formReceipts));
});

test('every number that a counter issued is used exactly once', async () => {
  const counters = await backend.listDocuments(COUNTERS);
  const issuedReferences = counters.flatMap(counter =>
    Array.from(
      { length: counter.next - 1 },
      (_, index) => buildReference(counter, index + 1).reference,
    ),
  );
  const receipts = [...workload.mailReceipts, ...workload.formReceipts];

  expect(receipts.map(({ reference }) => reference).sort()).toEqual(
    issuedReferences.sort(),
  );
});

test('every file is stored once on its record, with the bytes that were uploaded', async () => {
  const storedFiles: string[] = [];
  for (const attachment of await backend.listDocuments(ATTACHMENTS)) {
    const { content } = await readStoredFile(backend.services, attachment);
    storedFiles.push(`${attachment.parentId} ${computeSha256(content)}`);
  }
  const uploadedFiles = [
    ...workload.mailReceipts,
    ...workload.formReceipts,
  ].flatMap(({ id, fileHashes }) => fileHashes.map(hash => `${id} ${hash}`));

  expect(storedFiles.sort()).toEqual(uploadedFiles.sort());
});

test('no record is half-made at the moment of a crash', async () => {
  expect(await Promise.all(inconsistenciesAtCrashes)).toEqual(
    CRASH_PLAN.functions.map(() => []),
  );
});

test('no record is half-made after recovery', async () => {
  expect(await listInconsistencies(backend.firestore)).toEqual([]);
});

test('no action is on a timeline twice', async () => {
  const events = await backend.listDocuments(ROUTING_EVENTS);
  const actions = new Set(
    events.map(({ mailId, action }) => `${mailId} ${action}`),
  );

  expect(actions.size).toBe(events.length);
});

test('before a person decides, each dispatch state agrees with the mail server', () => {
  const allowedOutcomes = ['sent 1', 'failed 0', 'unknown 0', 'unknown 1'];

  expect(
    unsettledDispatches.filter(
      ({ state, messageCount }) =>
        !allowedOutcomes.includes(`${state} ${messageCount}`),
    ),
  ).toEqual([]);
});

test('a letter that left just before a crash is shown as unknown', () => {
  expect(unsettledDispatches).toContainEqual(
    expect.objectContaining({ state: 'unknown', messageCount: 1 }),
  );
});

test('in the end every letter has left exactly once', async () => {
  const dispatches = await listDispatches();

  expect(
    dispatches.filter(
      ({ state, messageCount }) => state !== 'sent' || messageCount !== 1,
    ),
  ).toEqual([]);
});

test('no decision notice arrives twice', () => {
  const messageCounts = workload.formReceipts.map(({ reference }) =>
    countMessages(reference),
  );

  expect(Math.max(...messageCounts)).toBe(1);
});

test('every interrupted job is completed', async () => {
  const jobs = await backend.listDocuments(JOBS);

  expect(new Set(jobs.map(({ status }) => status))).toEqual(new Set(['done']));
});

test('every item can be found by the text of its files', async () => {
  const items = await backend.listDocuments(MAIL_ITEMS);

  expect(
    items.filter(item => !item.searchTokens.includes('enclosure')),
  ).toEqual([]);
});
