import type { ErrorCatalog } from '../common/errors';

export const REPORTS_ERRORS = {
  'reports.tooManyLines': 'refused',
  'reports.emptyPeriod': 'refused',
  'reports.exportExpired': 'refused',
} as const satisfies ErrorCatalog;
