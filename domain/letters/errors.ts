import type { ErrorCatalog } from '../common/errors';

export const LETTERS_ERRORS = {
  /** Params: maxPageCount. */
  'letters.tooManyPages': 'invalid',
  'letters.unknownMergeField': 'invalid',
  'letters.unfilledMergeField': 'invalid',
} as const satisfies ErrorCatalog;
