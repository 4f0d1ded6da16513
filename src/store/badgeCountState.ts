import { useCallback } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';

/** Keyed by destination name. */
const badgeCountsState = atom<Record<string, number>>({
  key: 'badgeCounts',
  default: {},
});

export function useBadgeTotal(names: readonly string[]): number {
  const counts = useRecoilValue(badgeCountsState);
  return names.reduce((total, name) => total + (counts[name] ?? 0), 0);
}

export function useSetBadgeCount() {
  const setCounts = useSetRecoilState(badgeCountsState);
  return useCallback(
    (name: string, count: number) =>
      setCounts(counts => ({ ...counts, [name]: count })),
    [setCounts],
  );
}
