import type { ErrorCatalog } from '../common/errors';

export const READING_ERRORS = {
  'reading.cancelled': 'refused',
  'reading.needsNetwork': 'unavailable',
} as const satisfies ErrorCatalog;
