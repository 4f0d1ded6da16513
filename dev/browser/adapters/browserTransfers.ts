import { DomainError } from '../../../domain/common/DomainError';
import { assertHttpSuccess } from '../../../src/services/assertHttpSuccess';
import type { UploadFile } from '../../../src/services/createLinkMediaStore';
import type { FileDownloader } from '../../../src/services/FileDownloader';
import type { TransferOptions } from '../../../src/services/MediaStore';
import { readBlob, writeBlob } from './blobStorage';

interface HttpRequest extends TransferOptions {
  method: 'GET' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: Blob;
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
async function sendRequest({
  method,
  url,
  headers = {},
  body,
  onProgress,
  signal,
}: HttpRequest): Promise<Blob> {
  if (signal?.aborted) {
    throw new DomainError('common.unavailable');
  }
  const request = new XMLHttpRequest();
  request.open(method, url);
  request.responseType = 'blob';
  for (const [name, value] of Object.entries(headers)) {
    request.setRequestHeader(name, value);
  }
  (body ? request.upload : request).onprogress = event => {
    if (event.lengthComputable) {
      onProgress?.(event.loaded / event.total);
    }
  };
  signal?.addEventListener('abort', () => request.abort());
  await new Promise(resolve => {
    request.onloadend = resolve;
    request.send(body);
  });
  assertHttpSuccess(request.status);
  return request.response;
}

export const uploadBrowserFile: UploadFile = async (file, link, options) => {
  const body = await readBlob(file.uri);
  await sendRequest({ method: 'PUT', body, ...link, ...options });
};

export const browserFileDownloader: FileDownloader = {
  async download(url, targetUri, options) {
    const blob = await sendRequest({ method: 'GET', url, ...options });
    await writeBlob(targetUri, blob);
  },
};
