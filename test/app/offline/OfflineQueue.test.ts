import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { ATTACHMENTS } from '../../../domain/files/Attachment';
import { removeUploadContract } from '../../../domain/files/contracts';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { derivePaperLabel } from '../../../domain/offline/paperLabel';
import { MAX_FAILURE_COUNT } from '../../../src/sync/retryPolicy';
import { saveRegistration } from '../../../src/usecases/queue/saveRegistration';
import { setUpBackend } from '../../support/setUpBackend';
import { SimulatedDevice } from './SimulatedDevice';

const { backend, users, units } = await setUpBackend();

function createOfflineDevice(): SimulatedDevice {
  const device = new SimulatedDevice(backend, users.clerk);
  onTestFinished(() => device.queue.stop());
  return device;
}

async function queueLetter(
  device: SimulatedDevice,
  subject: string,
  scanCount = 0,
  unitId = units.finance.id,
) {
  const request = await device.createRequest(unitId, subject, scanCount);
  await device.queue.saveEntry(request);
  return request;
}

function failStep(device: SimulatedDevice, failingStep: string) {
  const failures = { count: 0 };
  device.interceptStep = async (step, runStep) => {
    if (step !== failingStep) {
      return runStep();
    }
    failures.count += 1;
    throw new Error(`Injected failure: step=${step}`);
  };
  return failures;
}

function listSentItems(device: SimulatedDevice) {
  const { sentEntries } = device.queue.getState();
  return Promise.all(
    sentEntries.map(({ receipt }) =>
      backend.getDocument(MAIL_ITEMS, receipt.mailId),
    ),
  );
}

test('a queued letter is registered with its paper label', async () => {
  const device = createOfflineDevice();
  const { id } = await queueLetter(device, 'Labelled');
  await device.runQueue();
  expect(await listSentItems(device)).toMatchObject([
    { paperLabel: derivePaperLabel(id) },
  ]);
});

test('a letter registered while the clerk waits leaves nothing on the device', async () => {
  const device = createOfflineDevice();
  device.setOnline(true);
  const { id, payload, files } = await device.createRequest(
    units.finance.id,
    'Immediate',
    1,
  );

  const outcome = await saveRegistration(device, id, payload, files);

  expect(outcome.status).toBe('registered');
  await expect.poll(() => [...device.values, ...device.files]).toEqual([]);
});

test('recognised text reaches the attachment', async () => {
  const device = createOfflineDevice();
  const request = await device.createRequest(units.finance.id, 'Recognised');
  const scan = {
    ...(await device.createScan('read.png')),
    ocrText: 'Dear Madam',
  };
  await device.queue.saveEntry({ ...request, files: [scan] });
  await device.runQueue();
  expect(await backend.listDocuments(ATTACHMENTS)).toContainEqual(
    expect.objectContaining({ fileName: 'read.png', ocrText: 'Dear Madam' }),
  );
});

test('a refused letter stays with its cause and scan, and holds up nothing', async () => {
  const device = createOfflineDevice();
  await queueLetter(device, 'Other site', 1, units.branch.id);
  await queueLetter(device, 'Behind the refusal');

  await device.runQueue();

  expect(device.queue.getState().entries).toMatchObject([
    {
      title: 'Other site',
      status: 'failed',
      failureCount: 1,
      error: { code: 'common.forbidden' },
    },
  ]);
  expect(device.listQueuedFileUris()).toHaveLength(1);
  expect(await listSentItems(device)).toMatchObject([
    { subject: 'Behind the refusal' },
  ]);
});

test('an edited refusal is registered without a second upload', async () => {
  const device = createOfflineDevice();
  const request = await queueLetter(device, 'Edited', 1, units.branch.id);
  await device.runQueue();

  await device.queue.saveEntry({
    ...request,
    payload: { ...request.payload, ownerUnitId: units.legal.id },
  });
  await device.runQueue();

  expect(await listSentItems(device)).toMatchObject([
    { ownerUnitId: units.legal.id },
  ]);
  expect(device.completedSteps.filter(step => step === 'putFile')).toHaveLength(
    1,
  );
});

test('an upload that keeps failing becomes a local draft, and holds up nothing', async () => {
  const device = createOfflineDevice();
  await queueLetter(device, 'With scan', 1);
  await queueLetter(device, 'Behind the upload');
  failStep(device, 'putFile');

  await device.runQueue();

  expect(device.queue.getState().entries).toMatchObject([
    { status: 'failed', error: { code: 'offline.uploadFailed' } },
  ]);
  expect(await listSentItems(device)).toMatchObject([
    { subject: 'Behind the upload' },
  ]);
});

test('Retry sends a local draft', async () => {
  const device = createOfflineDevice();
  const { id } = await queueLetter(device, 'Retried', 1);
  failStep(device, 'putFile');
  await device.runQueue();
  device.interceptStep = null;

  await device.queue.retryEntry(id);

  await expect
    .poll(() => listSentItems(device))
    .toMatchObject([{ subject: 'Retried' }]);
});

test('an unreachable server fails no entry, however often it is tried', async () => {
  const device = createOfflineDevice();
  await queueLetter(device, 'Unreachable', 1);
  const failures = failStep(device, 'createUploadLinks');
  await device.runQueue(() => failures.count > 2 * MAX_FAILURE_COUNT);
  expect(device.queue.getState().entries).toMatchObject([
    { status: 'waiting', failureCount: 0 },
  ]);
});

test('a transient failure is retried after a backoff, with no other trigger', async () => {
  const device = createOfflineDevice();
  await queueLetter(device, 'Backed off');
  const failures = failStep(device, 'registerMail');
  device.setOnline(true);
  await expect.poll(() => failures.count).toBeGreaterThan(0);
  device.interceptStep = null;

  await expect
    .poll(() => listSentItems(device))
    .toMatchObject([{ subject: 'Backed off' }]);
});

test('a restart sends no finished file again', async () => {
  const device = createOfflineDevice();
  await queueLetter(device, 'Resumed', 2);
  const failures = failStep(device, 'registerMail');
  await device.runQueue(() => failures.count > 0);

  device.restartApp();
  device.interceptStep = null;
  await device.runQueue();

  expect(await listSentItems(device)).toHaveLength(1);
  expect(device.completedSteps.filter(step => step === 'putFile')).toHaveLength(
    2,
  );
});

test('a staged file that the server has swept is uploaded again', async () => {
  const device = createOfflineDevice();
  await queueLetter(device, 'Swept', 1);
  const failures = failStep(device, 'registerMail');
  await device.runQueue(() => failures.count > 0);
  const uploadId =
    device.queue.getState().entries[0]?.files[0]?.upload?.uploadId ??
    randomUUID();
  await backend.call(users.clerk, removeUploadContract, { uploadId });

  device.interceptStep = null;
  await device.runQueue();

  expect(await listSentItems(device)).toHaveLength(1);
  expect(device.completedSteps.filter(step => step === 'putFile')).toHaveLength(
    2,
  );
});

test.each(['copyFile', 'writeRecord'])(
  'a full disk at %s is reported, and only the original scans remain',
  async step => {
    const device = createOfflineDevice();
    const request = await device.createRequest(units.finance.id, 'No space', 2);
    failStep(device, step);

    await expect(device.queue.saveEntry(request)).rejects.toMatchObject({
      code: 'offline.storageFull',
    });

    expect(device.queue.getState().entries).toEqual([]);
    expect(new Set(device.files.keys())).toEqual(
      new Set(request.files.map(file => file.uri)),
    );
  },
);

test('a restricted letter has no title in the queue, and no trace once sent', async () => {
  const device = createOfflineDevice();
  const { id, payload, files } = await device.createRequest(
    units.finance.id,
    'Disciplinary case',
    1,
  );
  await saveRegistration(
    device,
    id,
    { ...payload, confidentiality: 'restricted' },
    files,
  );
  expect(device.queue.getState().entries).toMatchObject([{ title: null }]);

  await device.runQueue();

  expect([...device.values.values()].join()).not.toMatch(/Disciplinary|Benali/);
  expect(device.files.size).toBe(0);
});

test('a record of another format version is kept with its files', async () => {
  const device = createOfflineDevice();
  const { id } = await queueLetter(device, 'Newer format', 1);
  const key = `queue/${users.clerk.id}/${id}`;
  device.values.set(key, JSON.stringify({ formatVersion: 2, value: {} }));

  device.restartApp();
  await device.runQueue();

  expect([...device.values.keys()]).toEqual([key]);
  expect(device.listQueuedFileUris()).toHaveLength(1);
});
