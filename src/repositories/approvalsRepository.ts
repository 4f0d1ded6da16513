import { listOwnApproverKeys } from '../../domain/approvals/Approval';
import {
  PENDING_APPROVALS,
  type PendingApproval,
} from '../../domain/approvals/PendingApproval';
import { listPrincipalIds, type User } from '../../domain/organisation/User';
import type { Filter, ListQuery } from './ListQuery';

/** What waits for `user`, in their own right or as a deputy at `now`, oldest first. */
export function buildApprovalsQuery(
  user: User,
  now: number,
): ListQuery<PendingApproval> {
  const deputyBranches = listPrincipalIds(user, now).map(
    (principalId): Filter<PendingApproval>[] => [
      ['approverKey', '==', principalId],
      ['isRestricted', '==', false],
    ],
  );
  return {
    collection: PENDING_APPROVALS,
    filters: [['siteId', 'in', user.siteIds]],
    anyOf: [
      [['approverKey', 'in', listOwnApproverKeys(user)]],
      ...deputyBranches,
    ],
    orderBy: [['requestedAt', 'asc']],
  };
}
