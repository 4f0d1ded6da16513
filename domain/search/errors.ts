import type { ErrorCatalog } from '../common/errors';

export const SEARCH_ERRORS = {
  'search.tooManyWords': 'invalid',
} as const satisfies ErrorCatalog;
