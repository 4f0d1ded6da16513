import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import {
  DomainError,
  isErrorCode,
  type ErrorCode,
  type ErrorDetails,
} from '../../domain/common/DomainError';

/** An error that a function returned, as opposed to a failure to reach it. */
export class ServerError extends DomainError {}

function isErrorDetails(details: unknown): details is ErrorDetails {
  return (
    typeof details === 'object' &&
    details !== null &&
    'code' in details &&
    isErrorCode(details.code)
  );
}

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
  if (error instanceof FunctionsError && isErrorDetails(error.details)) {
    return new ServerError(error.details.code, error.details.params);
  }
  const refusalCode =
    error instanceof FirebaseError ? REFUSAL_CODE_BY_STATUS[error.code] : null;
  return new DomainError(refusalCode ?? 'common.unavailable');
}
