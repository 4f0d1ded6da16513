import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Clock } from '../../dev/backend/Clock';
import {
  BUCKET_NAME,
  startFileServer,
} from '../../dev/servers/fileServer/startFileServer';

const KEY = 'letters/résumé (1).txt';
const CONTENT = '0123456789';

const clock = new Clock();
const server = await startFileServer({ getNow: clock.getNow });
const client = new AwsClient({
  ...server.credentials,
  service: 's3',
  region: 'us-east-1',
  retries: 0,
});
const bucketUrl = `${server.url}/${BUCKET_NAME}`;

async function signLink(query = ''): Promise<string> {
  const request = await client.sign(
    `${bucketUrl}/${KEY}?X-Amz-Expires=60${query}`,
    { aws: { signQuery: true } },
  );
  return request.url;
}

async function listObjects(parameters: Record<string, string>) {
  const response = await client.fetch(
    `${bucketUrl}?list-type=2&${new URLSearchParams(parameters)}`,
  );
  return new XMLParser().parse(await response.text()).ListBucketResult;
}

beforeEach(async () => {
  clock.reset();
  await client.fetch(`${bucketUrl}/${KEY}`, { method: 'PUT', body: CONTENT });
});
afterAll(() => server.close());

test('serves a byte range', async () => {
  const response = await fetch(await signLink(), {
    headers: { Range: 'bytes=2-4' },
  });
  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('applies signed response header overrides', async () => {
  const response = await fetch(
    await signLink(
      '&response-content-disposition=attachment%3B%20filename%3Da.txt',
    ),
  );
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename=a.txt',
  );
});

test('answers HEAD with the size', async () => {
  const response = await client.fetch(`${bucketUrl}/${KEY}`, {
    method: 'HEAD',
  });
  expect(response.headers.get('content-length')).toBe('10');
});

test('refuses an unsigned request', async () => {
  expect((await fetch(`${bucketUrl}/${KEY}`)).status).toBe(403);
});

test('refuses a link that was signed for another key', async () => {
  const link = await signLink();
  expect((await fetch(link.replace('letters', 'forms'))).status).toBe(403);
});

test('refuses an expired link', async () => {
  const link = await signLink();
  clock.advanceTime(61_000);
  expect((await fetch(link)).status).toBe(403);
});

test('keeps a copy after its source is deleted', async () => {
  await client.fetch(`${bucketUrl}/copy`, {
    method: 'PUT',
    headers: { 'x-amz-copy-source': encodeURI(`/${BUCKET_NAME}/${KEY}`) },
  });
  await client.fetch(`${bucketUrl}/${KEY}`, { method: 'DELETE' });
  expect((await client.fetch(`${bucketUrl}/${KEY}`)).status).toBe(404);
  expect(await (await client.fetch(`${bucketUrl}/copy`)).text()).toBe(CONTENT);
});

test('lists a prefix in pages', async () => {
  for (const key of ['page/a', 'page/b', 'page/c']) {
    server.bucket.putObject(key, Buffer.from(key), 'text/plain');
  }
  const firstPage = await listObjects({ prefix: 'page/', 'max-keys': '2' });
  const lastPage = await listObjects({
    prefix: 'page/',
    'continuation-token': firstPage.NextContinuationToken,
  });
  expect(firstPage).toMatchObject({
    IsTruncated: true,
    Contents: [{ Key: 'page/a' }, { Key: 'page/b' }],
  });
  expect(lastPage).toMatchObject({
    IsTruncated: false,
    Contents: { Key: 'page/c' },
  });
});
