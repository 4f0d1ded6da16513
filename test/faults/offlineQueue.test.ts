import { beforeAll, expect, test } from 'vitest';
import { SeededRandom } from '../../dev/SeededRandom';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import { MAIL_ITEMS, type MailItem } from '../../domain/mail/MailItem';
import type { QueueRequest } from '../../src/sync/QueueEntry';
import { setUpBackend } from '../support/setUpBackend';
import {
  DISK_STEPS,
  NETWORK_STEPS,
  SimulatedDevice,
} from '../app/offline/SimulatedDevice';

const REGISTRATION_COUNT = 500;
const TIMEOUT_MS = 400_000;
const BATCH_SIZE = 20;
const SCAN_COUNTS = [0, 0, 1, 2];
const FAULT_PROBABILITY = 0.1;
const DISK_FAULTS = ['restartBefore', 'restartAfter'];
const NETWORK_FAULTS = [...DISK_FAULTS, 'cutNetwork', 'dropResponse'];

const { backend, users, units } = await setUpBackend();
const device = new SimulatedDevice(backend, users.clerk);
const random = new SeededRandom(500);
const injectedFaults = new Set<string>();
let notifyRestart = () => {};

function restartApp(): void {
  device.restartApp();
  notifyRestart();
}

device.interceptStep = async (step, runStep) => {
  if (!random.drawChance(FAULT_PROBABILITY)) {
    return runStep();
  }
  const fault = random.pickItem(
    DISK_STEPS.includes(step) ? DISK_FAULTS : NETWORK_FAULTS,
  );
  injectedFaults.add(`${step}/${fault}`);
  if (fault === 'cutNetwork') {
    device.setOnline(false);
    throw new Error('The network is down');
  }
  if (fault === 'restartBefore') {
    restartApp();
  }
  const result = await runStep();
  if (fault === 'dropResponse') {
    throw new Error('The response was lost');
  }
  restartApp();
  return result;
};

/** If the app dies before it shows "saved", the clerk looks for the letter in the queue and enters it again if it is missing. */
async function saveLikeClerk(request: QueueRequest): Promise<void> {
  const isSaved = await new Promise<boolean>((resolve, reject) => {
    notifyRestart = () => resolve(false);
    device.queue.saveEntry(request).then(() => resolve(true), reject);
  });
  if (!isSaved && !device.values.has(`queue/${users.clerk.id}/${request.id}`)) {
    await saveLikeClerk(request);
  }
}

async function registerUnderFaults() {
  const subjects: string[] = [];
  const fileHashes: string[] = [];
  while (subjects.length < REGISTRATION_COUNT) {
    device.setOnline(false);
    for (let index = 0; index < BATCH_SIZE; index += 1) {
      const subject = `Letter ${subjects.length}`;
      const request = await device.createRequest(
        units.finance.id,
        subject,
        random.pickItem(SCAN_COUNTS),
      );
      for (const { uri } of request.files) {
        fileHashes.push(
          `${subject}: ${await device.fileSystem.computeSha256(uri)}`,
        );
      }
      subjects.push(subject);
      await saveLikeClerk(request);
    }
    await device.runQueue();
  }
  return { subjects, fileHashes };
}

let expected: { subjects: string[]; fileHashes: string[] };
let items: MailItem[];

beforeAll(async () => {
  expected = await registerUnderFaults();
  items = await backend.listDocuments(MAIL_ITEMS);
}, TIMEOUT_MS);

test('each kind of fault was injected at each step', () => {
  const expectedFaults = [
    ...DISK_STEPS.flatMap(step => DISK_FAULTS.map(fault => `${step}/${fault}`)),
    ...NETWORK_STEPS.flatMap(step =>
      NETWORK_FAULTS.map(fault => `${step}/${fault}`),
    ),
  ];
  expect(injectedFaults).toEqual(new Set(expectedFaults));
});

test('500 registrations arrive once each, numbered in the order saved', () => {
  items.sort((left, right) => left.reference.localeCompare(right.reference));
  expect(items.map(item => item.subject)).toEqual(expected.subjects);
});

test('each file arrives on its item with its hash unchanged', async () => {
  const subjectsById = new Map(items.map(item => [item.id, item.subject]));
  const attachments = await backend.listDocuments(ATTACHMENTS);
  const fileHashes = attachments.map(
    ({ parentId, sha256 }) => `${subjectsById.get(parentId)}: ${sha256}`,
  );
  expect(fileHashes.sort()).toEqual(expected.fileHashes.sort());
});

test('no queued file is left on the device', async () => {
  await expect.poll(() => device.listQueuedFileUris()).toEqual([]);
});
