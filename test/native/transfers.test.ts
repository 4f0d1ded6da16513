import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  jest,
} from '@jest/globals';
import BlobUtil from 'react-native-blob-util';
import { nativeFileSystem } from '../../src/services/native/nativeFileSystem';
import {
  IDLE_TIMEOUT_MS,
  nativeFileDownloader,
  uploadNativeFile,
} from '../../src/services/native/nativeTransfers';
import { contentByPath } from './support/fakeNativeFs';

type ProgressListener = (transferredBytes: number, totalBytes: number) => void;

const link = {
  url: 'https://storage.invalid/key',
  headers: { 'Content-Length': '1' },
};
const file = {
  uri: 'durable:/a.pdf',
  fileName: 'a.pdf',
  mime: 'application/pdf',
  sizeBytes: 1,
};
const unavailableError = { code: 'common.unavailable' };

/** Makes the next request report half its progress, and then answer with `status` or stall. */
function mockRequest(status: number | 'stalled'): void {
  let cancel = () => {};
  const response = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (status !== 'stalled') {
      resolve({ info: () => ({ status }) });
    }
  });
  const progress = (listener: ProgressListener) => listener(1, 2);
  const task = Object.assign(response, {
    cancel,
    progress,
    uploadProgress: progress,
  });
  jest
    .mocked(BlobUtil.fetch)
    .mockReturnValueOnce(task as ReturnType<typeof BlobUtil.fetch>);
}

beforeEach(async () => {
  jest.useFakeTimers();
  contentByPath.clear();
  await nativeFileSystem.writeBytes(file.uri, Uint8Array.of(1));
});

afterEach(() => {
  jest.useRealTimers();
});

describe('uploadNativeFile', () => {
  it('sends the file from disk with the headers of the link', async () => {
    mockRequest(200);

    await uploadNativeFile(file, link, {});

    expect(BlobUtil.fetch).toHaveBeenCalledWith(
      'PUT',
      link.url,
      link.headers,
      'ReactNativeBlobUtil-file:///documents/storage/a.pdf',
    );
  });

  it('reports progress as a fraction', async () => {
    mockRequest(200);
    const onProgress = jest.fn();

    await uploadNativeFile(file, link, { onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('rejects when the server refuses the link', async () => {
    mockRequest(403);

    await expect(uploadNativeFile(file, link, {})).rejects.toMatchObject(
      unavailableError,
    );
  });

  it('rejects when the signal aborts', async () => {
    mockRequest('stalled');
    const controller = new AbortController();

    const upload = uploadNativeFile(file, link, { signal: controller.signal });
    controller.abort();

    await expect(upload).rejects.toMatchObject(unavailableError);
  });

  it('sends no request for a missing file', async () => {
    await nativeFileSystem.remove(file.uri);

    await expect(uploadNativeFile(file, link, {})).rejects.toThrow(
      'No file exists',
    );
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });
});

describe('nativeFileDownloader', () => {
  it('rejects a download that is idle for IDLE_TIMEOUT_MS', async () => {
    mockRequest('stalled');

    const outcome = nativeFileDownloader
      .download(link.url, 'cache:/b.pdf')
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(await outcome).toMatchObject(unavailableError);
  });
});
