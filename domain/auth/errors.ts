import type { ErrorCatalog } from '../common/errors';

export const AUTH_ERRORS = {
  'auth.invalidCodeFormat': 'invalid',
  'auth.wrongCode': 'refused',
  'auth.expiredCode': 'refused',
  /** Params: minutes. */
  'auth.lockedOut': 'rateLimited',
  /** Params: minutes. */
  'auth.tooManyRequests': 'rateLimited',
  'auth.deliveryUnavailable': 'unavailable',
} as const satisfies ErrorCatalog;
