import { expect, test, vi } from 'vitest';
import {
  createPageImageCache,
  MAX_PAGE_CACHE_BYTES,
} from '../../../src/repositories/pageImageCache';
import { createRemotePageSource } from '../../../src/usecases/files/createRemotePageSource';
import type { RemoteFile } from '../../../src/usecases/files/RemoteFile';
import { createMemoryFileSystem } from '../offline/memoryStorage';

const IMAGE_URL = 'data:image/jpeg;base64,AQID';
const file: RemoteFile = {
  id: 'file-1',
  parentType: 'mail',
  parentId: 'mail-1',
  fileName: 'scan.pdf',
  mime: 'application/pdf',
  sizeBytes: 3,
  pageCount: 1,
  previewError: null,
};

/** The server answers the first request only. */
async function loadPageOnce() {
  const storedFiles = new Map<string, Uint8Array>();
  const cache = createPageImageCache(
    createMemoryFileSystem(storedFiles),
    'user-1',
  );
  const call = vi
    .fn()
    .mockResolvedValueOnce({
      pageCount: 1,
      pages: [{ pageIndex: 0, url: IMAGE_URL }],
    })
    .mockRejectedValue(new Error('Offline'));
  const source = createRemotePageSource({ call }, cache, file);
  await source.loadPages('page', [0]);
  return { storedFiles, cache, source };
}

test('a page that was loaded once opens offline', async () => {
  const { source } = await loadPageOnce();
  expect((await source.loadPages('page', [0])).imagesByIndex).toEqual({
    0: IMAGE_URL,
  });
});

test('the cached pages of an item can be removed', async () => {
  const { cache, storedFiles } = await loadPageOnce();
  await cache.removePages([file.parentId]);
  expect(storedFiles.size).toBe(0);
});

test('the cache stays within its size limit', async () => {
  const { cache, storedFiles } = await loadPageOnce();
  await cache.writeBytes(
    { parentId: 'mail-1', fileId: 'file-2', size: 'page', pageIndex: 0 },
    new Uint8Array(MAX_PAGE_CACHE_BYTES),
  );
  expect(storedFiles.size).toBe(1);
});
