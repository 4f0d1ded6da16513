import { randomBytes } from 'node:crypto';
import pLimit from 'p-limit';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startRclone } from '../../dev/servers/startRclone';
import { HOUR_MS } from '../../domain/common/calendar';
import { createS3ObjectStore } from '../../functions/src/files/createS3ObjectStore';

const rclone = await startRclone();
const settings = { ...rclone.settings, STORAGE_REGION: 'us-east-1' };
const store = createS3ObjectStore(settings);
const content = randomBytes(1_000);

afterEach(() => {
  vi.useRealTimers();
});
afterAll(rclone.stop);

async function putContent(key: string): Promise<string> {
  await store.putObject(key, content, 'application/pdf');
  return key;
}

const putToLink = (url: string) =>
  fetch(url, { method: 'PUT', body: new Uint8Array(content) });

test('an object is read back unchanged', async () => {
  expect(await store.getObject(await putContent('read/Arrêté n° 4'))).toEqual(
    content,
  );
});

test('the size of an object is read without its content', async () => {
  expect(await store.getObjectSize(await putContent('size/a'))).toBe(
    content.length,
  );
});

test('a missing object reads as null', async () => {
  expect(
    await Promise.all([
      store.getObject('missing'),
      store.getObjectSize('missing'),
    ]),
  ).toEqual([null, null]);
});

test('a copy has the content of its source', async () => {
  await store.copyObject(await putContent('copy/source'), 'copy/target');
  expect(await store.getObject('copy/target')).toEqual(content);
});

test('a deletion can be repeated', async () => {
  const key = await putContent('delete/a');
  await store.deleteObject(key);
  await store.deleteObject(key);
  expect(await store.getObject(key)).toBeNull();
});

test.each([0, 1, 1_005])(
  'a prefix with %d objects is listed whole',
  async objectCount => {
    const prefix = `list-${objectCount}/`;
    const keys = Array.from(
      { length: objectCount },
      (_, index) => prefix + index,
    );
    const limitRequests = pLimit(16);
    await Promise.all(keys.map(key => limitRequests(putContent, key)));
    const listedKeys: string[] = [];
    for await (const entries of store.listObjects(prefix)) {
      listedKeys.push(...entries.map(({ key }) => key));
    }
    expect(listedKeys.sort()).toEqual(keys.sort());
  },
);

test('an upload link accepts the declared size', async () => {
  await putToLink(await store.createUploadUrl('upload/exact', content.length));
  expect(await store.getObject('upload/exact')).toEqual(content);
});

test('an upload link refuses another size', async () => {
  const response = await putToLink(
    await store.createUploadUrl('upload/larger', 10),
  );
  expect(response.status).toBe(403);
});

test('a download link works with spaces, quotes and Arabic in the file name', async () => {
  const response = await fetch(
    await store.createDownloadUrl(
      await putContent('download/a'),
      'l\'arrêté "4" + قرار.pdf',
    ),
  );
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

test('a link signed an hour ago is refused', async () => {
  const key = await putContent('download/expired');
  vi.setSystemTime(Date.now() - HOUR_MS);
  expect((await fetch(await store.createDownloadUrl(key))).ok).toBe(false);
});

test('a wrong secret is an error, not a missing object', async () => {
  const otherStore = createS3ObjectStore({
    ...settings,
    STORAGE_SECRET_ACCESS_KEY: 'wrong',
  });
  await expect(otherStore.getObject('missing')).rejects.toThrow('status=403');
});

test('a request to a stopped server fails', async () => {
  const stoppedServer = await startRclone();
  await stoppedServer.stop();
  await expect(
    createS3ObjectStore({ ...settings, ...stoppedServer.settings }).getObject(
      'a',
    ),
  ).rejects.toThrow('Storage request failed');
});
