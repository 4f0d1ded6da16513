import { doc, getDoc } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { getClientFirestore } from '../../dev/backend/getClientFirestore';
import { defineContract } from '../../domain/common/contract';
import { JOBS } from '../../domain/common/Job';
import { buildJob } from '../../functions/src/jobs/buildJob';
import {
  defineCallable,
  defineJob,
} from '../../functions/src/runtime/Endpoint';
import { setUpBackend } from '../support/setUpBackend';

const getTimeContract = defineContract<number>()(
  'getTime',
  z.object({ commandId: z.uuid() }),
);
const getTime = defineCallable(
  getTimeContract,
  { roles: ['clerk'] },
  async ({ now }) => now,
);
const doubleJob = defineJob<number, null, number>(
  'double',
  async (_context, job) => ({ isDone: true, result: job.input * 2 }),
);

const { backend, users, sites } = await setUpBackend({
  endpoints: [getTime, doubleJob],
});

function sendEmail() {
  return backend.services.mailer.send({
    to: { name: 'Clerk', address: users.clerk.email },
    fromName: 'Chancery',
    subject: 'Notice',
    text: 'Body',
    isAutomatic: true,
  });
}

beforeEach(() => backend.smtp.reset());

test('a handler reads the settable clock', async () => {
  backend.clock.freezeTime(1_000);
  expect(await backend.call(users.clerk, getTimeContract, {})).toBe(1_000);
});

test('a refusal is thrown as a DomainError', async () => {
  await expect(
    backend.call(users.employee, getTimeContract, {}),
  ).rejects.toMatchObject({ name: 'DomainError', code: 'common.forbidden' });
});

test('a queued job runs without being asked', async () => {
  await backend.putDocuments(JOBS, [
    buildJob(doubleJob, {
      id: 'job',
      input: 21,
      createdBy: null,
      createdAt: 0,
    }),
  ]);
  await expect
    .poll(() => backend.getDocument(JOBS, 'job'))
    .toMatchObject({ status: 'done', result: 42 });
  await backend.waitForJobs();
});

test('a client Firestore is subject to the rules', async () => {
  const readSite = (user: { id: string }) =>
    getDoc(doc(getClientFirestore(backend, user), 'sites', sites.hq.id));
  expect((await readSite(users.clerk)).exists()).toBe(true);
  await expect(readSite(users.inactiveProcessor)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('operations are counted as Firestore bills them', async () => {
  const { firestore } = backend.services;
  const counts = await backend.countOperations(async () => {
    await firestore.collection('units').get();
    await firestore.collection('empty').get();
    await firestore.doc('units/missing').get();
    await firestore.doc('notes/first').set({});
  });
  expect(counts).toMatchObject({ readCount: 4 + 1 + 1, writeCount: 1 });
});

test.each([
  ['accept', 'sent', 1],
  ['refuse', 'failed', 0],
  ['dropAfterData', 'unknown', 1],
] as const)(
  'the SMTP behaviour %s gives the outcome %s',
  async (behavior, state, messageCount) => {
    backend.smtp.behavior = behavior;
    expect(await sendEmail()).toMatchObject({ state });
    expect(backend.smtp.messages).toHaveLength(messageCount);
  },
);

test('the SMTP catcher restarts on its port', async () => {
  await backend.smtp.stop();
  expect(await sendEmail()).toMatchObject({ state: 'failed' });
  await backend.smtp.restart();
  expect(await sendEmail()).toMatchObject({ state: 'sent' });
});
