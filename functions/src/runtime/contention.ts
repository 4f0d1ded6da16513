import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { createWorkContext, type WorkContext } from './Services';

const CONTENTION_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export const CONTENTION_BACKOFF = {
  retries: 12,
  minTimeout: 5,
  maxTimeout: 500,
  randomize: true,
};

/** True when a commit failed because another writer changed, created or deleted one of its documents. */
export function isContentionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    CONTENTION_CODES.includes(error.code)
  );
}

/** Rethrows any error that isn't contention. */
export function ignoreContention(error: unknown): void {
  if (!isContentionError(error)) {
    throw error;
  }
}

/** Runs an optimistic read-then-commit. After contention it runs again, with an empty read cache. */
export function retryOnContention<Context extends WorkContext, Result>(
  context: Context,
  runAttempt: (context: Context) => Promise<Result>,
): Promise<Result> {
  return pRetry(
    attemptNumber =>
      runAttempt(attemptNumber === 1 ? context : createWorkContext(context)),
    {
      ...CONTENTION_BACKOFF,
      shouldRetry: ({ error }) => isContentionError(error),
    },
  );
}
