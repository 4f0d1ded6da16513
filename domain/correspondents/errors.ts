import type { ErrorCatalog } from '../common/errors';

export const CORRESPONDENTS_ERRORS = {
  'correspondents.entryReplaced': 'conflict',
  'correspondents.nameTaken': 'refused',
  'correspondents.differentSites': 'refused',
  'correspondents.tooManySpellings': 'refused',
  'correspondents.noEmailAddress': 'refused',
} as const satisfies ErrorCatalog;
