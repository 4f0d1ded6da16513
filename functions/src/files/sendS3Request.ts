import { AwsV4Signer, type AwsClient } from 'aws4fetch';
import pRetry, { AbortError } from 'p-retry';
import { request as sendHttpRequest, type Dispatcher } from 'undici';

const RETRY_OPTIONS = {
  retries: 3,
  minTimeout: 100,
  randomize: true,
  maxRetryTime: 5_000,
};
const BASE_TIMEOUT_MS = 8_000;
/** The slowest transfer rate that does not time out: 500 kB/s. */
const MIN_BYTES_PER_MS = 500;

export interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  url: URL;
  headers?: Record<string, string>;
  body?: Buffer;
  /** Returns a 404 response instead of throwing. */
  allowMissing?: boolean;
}

export interface S3Response {
  isMissing: boolean;
  contentLength: number;
  body: Buffer;
}

function isTransientStatus(status: number): boolean {
  return status >= 500 || status === 429;
}

async function sendOnce(
  client: AwsClient,
  request: S3Request,
): Promise<S3Response> {
  const { method, url, headers, body, allowMissing = false } = request;
  const controller = new AbortController();
  const startTimeout = (byteCount: number) =>
    setTimeout(
      () => controller.abort(),
      BASE_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS,
    );
  const failureMessage = `Storage request failed: method=${method} path=${url.pathname}`;

  let timeout = startTimeout(body?.length ?? 0);
  let response: Dispatcher.ResponseData;
  let responseBody: Buffer;
  try {
    const signed = await new AwsV4Signer({
      ...client,
      method,
      url: url.href,
      headers,
    }).sign();
    // Not `fetch`, whose web streams copy each body several times.
    response = await sendHttpRequest(signed.url, {
      method,
      headers: Object.fromEntries(signed.headers),
      body,
      signal: controller.signal,
    });
    clearTimeout(timeout);
    timeout = startTimeout(getContentLength(response));
    responseBody = Buffer.from(await response.body.arrayBuffer());
  } catch (cause) {
    throw new Error(failureMessage, { cause });
  } finally {
    clearTimeout(timeout);
  }

  const isMissing = allowMissing && response.statusCode === 404;
  if (response.statusCode >= 300 && !isMissing) {
    const error = Object.assign(
      new Error(`${failureMessage} status=${response.statusCode}`),
      { code: `STORAGE_HTTP_${response.statusCode}` },
    );
    throw isTransientStatus(response.statusCode)
      ? error
      : new AbortError(error);
  }
  return {
    isMissing,
    contentLength: getContentLength(response),
    body: responseBody,
  };
}

function getContentLength(response: Dispatcher.ResponseData): number {
  return Number(response.headers['content-length'] ?? 0);
}

/** Retries network errors and transient statuses, and fails within seconds if the server is down. */
export function sendS3Request(
  client: AwsClient,
  request: S3Request,
): Promise<S3Response> {
  return pRetry(() => sendOnce(client, request), RETRY_OPTIONS);
}
