import type { ErrorCatalog } from '../common/errors';

export const SEARCH_ERRORS = {} as const satisfies ErrorCatalog;
