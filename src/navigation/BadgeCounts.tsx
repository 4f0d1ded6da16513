import { useEffect } from 'react';
import type { DestinationName } from '../hooks/useAppNavigation';
import { useSetBadgeCount } from '../store/badgeCountState';
import { DESTINATION_ROUTES } from './routeTable';

interface BadgeCountProps {
  name: DestinationName;
  useBadgeCount(): number | undefined;
}

function BadgeCount({ name, useBadgeCount }: BadgeCountProps) {
  const count = useBadgeCount() ?? 0;
  const setBadgeCount = useSetBadgeCount();
  useEffect(() => {
    setBadgeCount(name, count);
    return () => setBadgeCount(name, 0);
  }, [name, count, setBadgeCount]);
  return null;
}

/** Runs each destination's count hook once, however many places show its badge. */
export function BadgeCounts({ names }: { names: DestinationName[] }) {
  return names.map(name => {
    const useBadgeCount = DESTINATION_ROUTES[name]?.useBadgeCount;
    return (
      useBadgeCount && (
        <BadgeCount key={name} name={name} useBadgeCount={useBadgeCount} />
      )
    );
  });
}
