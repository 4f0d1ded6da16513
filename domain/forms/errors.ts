import type { ErrorCatalog } from '../common/errors';

export const FORMS_ERRORS = {} as const satisfies ErrorCatalog;
