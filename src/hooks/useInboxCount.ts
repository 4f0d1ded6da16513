import { useSession } from '../context/SessionContext';
import {
  buildInboxQuery,
  type InboxFilters,
  type InboxTab,
} from '../repositories/mailRepository';
import { useCappedCount } from './useCappedCount';

export function useInboxCount(
  tab: InboxTab = 'ToProcess',
  filters?: InboxFilters,
  options?: { isVisible: boolean },
): number | undefined {
  return useCappedCount(
    buildInboxQuery(useSession().user, tab, filters),
    options,
  );
}
