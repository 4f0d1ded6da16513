import { Platform } from 'react-native';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { DomainError } from '../../../domain/common/DomainError';
import { assertHttpSuccess } from '../assertHttpSuccess';
import type { UploadFile } from '../createLinkMediaStore';
import type { FileDownloader } from '../FileDownloader';
import { createTemporaryUri } from '../fileUris';
import type { TransferOptions } from '../MediaStore';
import { nativeFileSystem, prepareTargetPath } from './nativeFileSystem';
import { toNativePath } from './nativePaths';

/** The library sets no read timeout for downloads on Android. */
export const IDLE_TIMEOUT_MS = 60_000;

async function monitorTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  progressEvent: 'progress' | 'uploadProgress',
  { onProgress, signal }: TransferOptions,
): Promise<void> {
  const cancelTask = () => {
    task.cancel();
  };
  let idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
  task[progressEvent]((transferredBytes: number, totalBytes: number) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
    if (totalBytes > 0) {
      onProgress?.(transferredBytes / totalBytes);
    }
  });
  signal?.addEventListener('abort', cancelTask);
  if (signal?.aborted) {
    cancelTask();
  }
  try {
    const response = await task.catch(() => {
      throw new DomainError('common.unavailable');
    });
    assertHttpSuccess(response.info().status);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

export const uploadNativeFile: UploadFile = async (file, link, options) => {
  // The library would send a missing file as an empty body.
  if (!(await nativeFileSystem.exists(file.uri))) {
    throw new Error(`No file exists at ${file.uri}.`);
  }
  const path = toNativePath(file.uri);
  // iOS parses the wrapped path as a URL, while Android takes it literally.
  const body = BlobUtil.wrap(Platform.OS === 'ios' ? encodeURI(path) : path);
  const task = BlobUtil.fetch('PUT', link.url, link.headers, body);
  await monitorTransfer(task, 'uploadProgress', options);
};

export const nativeFileDownloader: FileDownloader = {
  async download(url, targetUri, options = {}) {
    const partialUri = createTemporaryUri('download.part');
    const path = await prepareTargetPath(partialUri);
    try {
      const task = BlobUtil.config({ path }).fetch('GET', url);
      await monitorTransfer(task, 'progress', options);
      await nativeFileSystem.move(partialUri, targetUri);
    } finally {
      await nativeFileSystem.remove(partialUri);
    }
  },
};
