import {
  toErrorDetails,
  type DomainError,
  type ErrorCode,
} from '../../domain/common/DomainError';
import { isStaleUploadError } from '../../domain/files/isStaleUploadError';
import { ServerError } from '../api/toDomainError';
import type { QueueEntry } from './QueueEntry';

export const MAX_FAILURE_COUNT = 5;
const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** These concern the session, not the entry, which waits for the next sign-in. */
const SESSION_CODES: ErrorCode[] = [
  'common.signedOut',
  'common.accountNotEnabled',
];

/** Exponential backoff, with jitter so that an office's devices don't retry together. */
export function getRetryDelayMs(retryIndex: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * An unreachable server is retried without limit, which keeps the order. A failure that
 * may be the entry's own is retried a few times. A refusal fails the entry at once.
 */
export function getFailureChanges(
  entry: QueueEntry,
  error: DomainError,
): Partial<QueueEntry> {
  const details = toErrorDetails(error);
  const isUnreachable =
    error.code === 'common.unavailable' && !(error instanceof ServerError);
  if (isUnreachable || SESSION_CODES.includes(error.code)) {
    return { error: details };
  }
  const isStaleUpload = isStaleUploadError(error);
  const failureCount = entry.failureCount + 1;
  const canRetry =
    (isStaleUpload || error.kind === 'unavailable') &&
    failureCount < MAX_FAILURE_COUNT;
  return {
    error: details,
    failureCount,
    status: canRetry ? 'waiting' : 'failed',
    files: entry.files.map(file =>
      isStaleUpload ? { ...file, upload: null } : file,
    ),
  };
}
