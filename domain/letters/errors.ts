import type { ErrorCatalog } from '../common/errors';

export const LETTERS_ERRORS = {} as const satisfies ErrorCatalog;
