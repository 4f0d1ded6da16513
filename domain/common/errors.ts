/**
 * How a caller should react to an error. Only `unavailable` is transient:
 * every other kind is a refusal that the same request would meet again.
 */
export type ErrorKind =
  | 'invalid'
  | 'unauthenticated'
  | 'denied'
  | 'notFound'
  | 'conflict'
  | 'refused'
  | 'rateLimited'
  | 'unavailable';

export type ErrorCatalog = Record<string, ErrorKind>;

export const COMMON_ERRORS = {
  'common.signedOut': 'unauthenticated',
  'common.accountNotEnabled': 'denied',
  'common.forbidden': 'denied',
  'common.notFound': 'notFound',
  'common.invalidInput': 'invalid',
  'common.required': 'invalid',
  'common.tooLong': 'invalid',
  'common.invalidEmail': 'invalid',
  'common.invalidDate': 'invalid',
  'common.endBeforeStart': 'invalid',
  'common.commandIdReused': 'invalid',
  'common.versionConflict': 'conflict',
  'common.unavailable': 'unavailable',
} as const satisfies ErrorCatalog;
