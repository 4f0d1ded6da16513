import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import {
  DomainError,
  isErrorCode,
  type ErrorCode,
} from '../../domain/common/DomainError';

const callableErrorSchema = z.object({
  details: z.object({
    code: z.custom<ErrorCode>(isErrorCode),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

/** For Firestore errors, and for callable errors whose code this app version doesn't know. */
const REFUSAL_CODE_BY_STATUS: Record<string, ErrorCode> = {
  unauthenticated: 'common.signedOut',
  'permission-denied': 'common.forbidden',
  'not-found': 'common.notFound',
  'functions/unauthenticated': 'common.signedOut',
  'functions/permission-denied': 'common.forbidden',
  'functions/failed-precondition': 'common.forbidden',
  'functions/invalid-argument': 'common.invalidInput',
};

/** Any failure that is not a refusal, such as a timeout, becomes the transient `common.unavailable`. */
export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  const details = callableErrorSchema.safeParse(error).data?.details;
  if (details) {
    return new DomainError(details.code, details.params);
  }
  const refusalCode =
    error instanceof FirebaseError ? REFUSAL_CODE_BY_STATUS[error.code] : null;
  return new DomainError(refusalCode ?? 'common.unavailable');
}

export function isTransientError(error: unknown): boolean {
  return toDomainError(error).kind === 'unavailable';
}
