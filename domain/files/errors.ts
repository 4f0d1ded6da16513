import type { ErrorCatalog } from '../common/errors';

export const FILES_ERRORS = {} as const satisfies ErrorCatalog;
