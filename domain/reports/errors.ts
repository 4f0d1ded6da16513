import type { ErrorCatalog } from '../common/errors';

export const REPORTS_ERRORS = {} as const satisfies ErrorCatalog;
