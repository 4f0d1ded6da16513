import { useSession } from '../context/SessionContext';
import { buildApprovalsQuery } from '../repositories/approvalsRepository';
import { useCappedCount } from './useCappedCount';
import { useNow } from './useNow';

export function useApprovalCount(): number | undefined {
  return useCappedCount(buildApprovalsQuery(useSession().user, useNow()));
}
