import type { ErrorCatalog } from '../common/errors';

export const OFFLINE_ERRORS = {} as const satisfies ErrorCatalog;
