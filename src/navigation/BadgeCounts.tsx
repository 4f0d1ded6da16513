import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { useTrayCount } from '../hooks/intake/useTrayCount';
import type { DestinationName } from '../hooks/useAppNavigation';
import { useApprovalCount } from '../hooks/useApprovalCount';
import { useDispatchCount } from '../hooks/useDispatchCount';
import { useInboxCount } from '../hooks/useInboxCount';
import { useSetBadgeCount } from '../store/badgeCountState';
import { listDestinations } from './destinations';

type CountHook = () => number | undefined;

const COUNT_HOOKS: Partial<Record<DestinationName, CountHook>> = {
  Inbox: useInboxCount,
  Intake: useTrayCount,
  Dispatch: useDispatchCount,
  Approvals: useApprovalCount,
};

interface BadgeCountProps {
  name: DestinationName;
  useCount: CountHook;
}

function BadgeCount({ name, useCount }: BadgeCountProps) {
  const count = useCount();
  const setBadgeCount = useSetBadgeCount();
  useEffect(() => {
    if (count) {
      setBadgeCount(name, count);
      return () => setBadgeCount(name, 0);
    }
  }, [name, count, setBadgeCount]);
  return null;
}

/** Runs each destination's count hook once, however many places show its badge. */
export function BadgeCounts() {
  return listDestinations(useSession().user).map(name => {
    const useCount = COUNT_HOOKS[name];
    return (
      useCount && <BadgeCount key={name} name={name} useCount={useCount} />
    );
  });
}
