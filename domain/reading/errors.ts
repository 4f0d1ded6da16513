import type { ErrorCatalog } from '../common/errors';

export const READING_ERRORS = {} as const satisfies ErrorCatalog;
