import type { ErrorCatalog } from '../common/errors';

export const READING_ERRORS = {
  'reading.cancelled': 'refused',
} as const satisfies ErrorCatalog;
