import type { ErrorCatalog } from '../common/errors';

/** Every code but `files.countExceeded` has a `fileName` parameter. */
export const FILES_ERRORS = {
  'files.empty': 'invalid',
  'files.tooLarge': 'invalid',
  'files.wrongType': 'invalid',
  'files.tooMany': 'invalid',
  'files.countExceeded': 'invalid',
  'files.tooManyPages': 'invalid',
  'files.tooManyPixels': 'invalid',
  'files.localFileMissing': 'refused',
  'files.uploadMissing': 'refused',
  'files.uploadCorrupted': 'refused',
  'files.needsPassword': 'refused',
  'files.damaged': 'refused',
  'files.noPreview': 'refused',
} as const satisfies ErrorCatalog;
