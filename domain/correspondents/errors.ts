import type { ErrorCatalog } from '../common/errors';

export const CORRESPONDENTS_ERRORS = {} as const satisfies ErrorCatalog;
