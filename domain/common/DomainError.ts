import { ADMIN_ERRORS } from '../admin/errors';
import { APPROVALS_ERRORS } from '../approvals/errors';
import { AUTH_ERRORS } from '../auth/errors';
import { CORRESPONDENTS_ERRORS } from '../correspondents/errors';
import { FILES_ERRORS } from '../files/errors';
import { FORMS_ERRORS } from '../forms/errors';
import { INTAKE_ERRORS } from '../intake/errors';
import { LETTERS_ERRORS } from '../letters/errors';
import { MAIL_ERRORS } from '../mail/errors';
import { OFFLINE_ERRORS } from '../offline/errors';
import { READING_ERRORS } from '../reading/errors';
import { REPORTS_ERRORS } from '../reports/errors';
import { SEARCH_ERRORS } from '../search/errors';
import { COMMON_ERRORS, type ErrorKind } from './errors';

export const ERROR_KINDS = {
  ...COMMON_ERRORS,
  ...ADMIN_ERRORS,
  ...APPROVALS_ERRORS,
  ...AUTH_ERRORS,
  ...CORRESPONDENTS_ERRORS,
  ...FILES_ERRORS,
  ...FORMS_ERRORS,
  ...INTAKE_ERRORS,
  ...LETTERS_ERRORS,
  ...MAIL_ERRORS,
  ...OFFLINE_ERRORS,
  ...READING_ERRORS,
  ...REPORTS_ERRORS,
  ...SEARCH_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_KINDS;
export type ErrorParams = Record<string, string | number>;

/** The serialisable form of a DomainError, as sent to clients or stored. */
export interface ErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_KINDS, value);
}

/** An expected failure. The app translates `code`, interpolating `params`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;
  readonly kind: ErrorKind;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(code);
    this.name = 'DomainError';
    this.code = code;
    this.params = params;
    this.kind = ERROR_KINDS[code];
  }
}

/** Reports any unexpected error as the transient `common.unavailable`. */
export function toErrorDetails(error: unknown): ErrorDetails {
  return error instanceof DomainError
    ? { code: error.code, params: error.params }
    : { code: 'common.unavailable', params: {} };
}
