import type { ErrorCatalog } from '../common/errors';

export const INTAKE_ERRORS = {} as const satisfies ErrorCatalog;
