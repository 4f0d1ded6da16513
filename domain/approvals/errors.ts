import type { ErrorCatalog } from '../common/errors';

export const APPROVALS_ERRORS = {
  'approvals.noApprover': 'refused',
  'approvals.ownRequest': 'denied',
  'approvals.notApprover': 'denied',
  'approvals.alreadyDecided': 'conflict',
  'approvals.invalidDeputy': 'refused',
  'approvals.periodInPast': 'invalid',
} as const satisfies ErrorCatalog;
