import type { ErrorCatalog } from '../common/errors';

export const ADMIN_ERRORS = {} as const satisfies ErrorCatalog;
