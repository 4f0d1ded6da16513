import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { stageUpload } from '../../../dev/backend/stageUpload';
import { DAY_MS } from '../../../domain/common/calendar';
import { ATTACHMENTS } from '../../../domain/files/Attachment';
import { createUploadLinksContract } from '../../../domain/files/contracts';
import { BYTES_PER_MEGABYTE } from '../../../domain/files/limits';
import type { StagedUpload } from '../../../domain/files/StagedUpload';
import { acceptUploads } from '../../../functions/src/files/acceptUploads';
import { getStagingKey } from '../../../functions/src/files/storageKeys';
import { computeSha256 } from '../../../functions/src/files/storedFiles';
import { createWorkContext } from '../../../functions/src/runtime/Services';
import { createPdf } from '../../support/documentFixtures';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users } = await setUpBackend();
const { objectStore } = backend.services;
const content = await createPdf(2);

afterEach(() => backend.clock.reset());

const stagePdf = () =>
  stageUpload(backend, users.clerk, { fileName: 'photo.jpg', content });

function overwriteUpload({ uploadId }: StagedUpload, newContent: Buffer) {
  return objectStore.putObject(
    getStagingKey(users.clerk.id, uploadId),
    newContent,
    'application/pdf',
  );
}

async function acceptUpload(upload: StagedUpload, caller = users.clerk) {
  const context = createWorkContext({
    ...backend.services,
    caller,
    callableName: 'test',
  });
  const [attachment] = await acceptUploads(
    context,
    { parentType: 'mail', parentId: 'mail-1' },
    [upload],
  );
  expect.assert(attachment);
  return attachment;
}

async function sweepAfterDays(dayCount: number): Promise<void> {
  backend.clock.advanceTime(dayCount * DAY_MS);
  await backend.runSchedule('sweepFiles');
}

test('the type comes from the content, not from the name', async () => {
  expect(await acceptUpload(await stagePdf())).toMatchObject({
    mime: 'application/pdf',
    pageCount: 2,
  });
});

test('a repeat gives the same id and key', async () => {
  const upload = await stagePdf();
  const { id, storageKey } = await acceptUpload(upload);
  expect(await acceptUpload(upload)).toMatchObject({ id, storageKey });
});

test('other bytes under the same upload id leave the original unchanged', async () => {
  const upload = await stagePdf();
  const { storageKey } = await acceptUpload(upload);
  const otherContent = await createPdf(3);
  await overwriteUpload(upload, otherContent);
  await acceptUpload({
    ...upload,
    sizeBytes: otherContent.length,
    sha256: computeSha256(otherContent),
  });
  expect(await objectStore.getObject(storageKey)).toEqual(content);
});

test('bytes that differ from the declared hash are refused', async () => {
  const upload = await stagePdf();
  await overwriteUpload(upload, Buffer.from(content).fill(0, 100, 110));
  expect(await getOutcome(acceptUpload(upload))).toBe('files.uploadCorrupted');
});

test('a user cannot attach the upload of another', async () => {
  expect(
    await getOutcome(acceptUpload(await stagePdf(), users.processor)),
  ).toBe('files.uploadMissing');
});

test.each([
  ['employee', 'attachment', 20, 'ok'],
  ['employee', 'attachment', 21, 'files.tooLarge'],
  ['employee', 'scanBatch', 1, 'common.forbidden'],
  ['clerk', 'scanBatch', 200, 'ok'],
  ['clerk', 'scanBatch', 201, 'files.tooLarge'],
  ['clerk', 'csvImport', 1, 'common.forbidden'],
  ['admin', 'csvImport', 1, 'ok'],
] as const)(
  'a link for role=%s kind=%s megabytes=%d gives %s',
  async (role, kind, megabytes, expected) => {
    const files = [
      {
        uploadId: randomUUID(),
        fileName: 'file',
        sizeBytes: megabytes * BYTES_PER_MEGABYTE,
      },
    ];
    expect(
      await getOutcome(
        backend.call(users[role], createUploadLinksContract, { kind, files }),
      ),
    ).toBe(expected);
  },
);

test.each([
  [2, 'ok'],
  [4, 'files.uploadMissing'],
])(
  'after a sweep on day %d, accepting an upload gives %s',
  async (dayCount, expected) => {
    const upload = await stagePdf();
    await sweepAfterDays(dayCount);
    expect(await getOutcome(acceptUpload(upload))).toBe(expected);
  },
);

test('the sweep deletes an original whose command never committed', async () => {
  const { storageKey } = await acceptUpload(await stagePdf());
  await sweepAfterDays(8);
  expect(await objectStore.getObject(storageKey)).toBeNull();
});

test('the sweep keeps the original of an attachment', async () => {
  const attachment = await acceptUpload(await stagePdf());
  await backend.putDocuments(ATTACHMENTS, [attachment]);
  await sweepAfterDays(8);
  expect(await objectStore.getObject(attachment.storageKey)).toEqual(content);
});
