import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { COUNT_QUERY_KEY, scheduleRecount } from '../api/scheduleRecount';
import { useFirestore } from '../context/FirebaseContext';
import type { ListQuery } from '../repositories/ListQuery';
import { countRows, watchFirstRows } from '../repositories/listRows';
import { useHasBeenIdle } from './useHasBeenIdle';
import { useIsOnline } from './useIsOnline';
import { useStableValue } from './useStableValue';

/** Shown as "99+". */
const COUNT_CAP = 100;
const RECOUNT_INTERVAL_MS = 60_000;

/**
 * Counts a list without reading its rows. Firestore can't listen to a count, so it
 * is taken again when the list's first row changes, when the user's command succeeds,
 * when an open list of the same collection changes, and each minute in the foreground.
 * The first count waits for an idle JavaScript thread, so that the rows render first.
 * While `isVisible` is false, a recount waits until it is true again.
 */
export function useCappedCount<Row>(
  listQuery: ListQuery<Row> | null,
  { isVisible } = { isVisible: true },
): number | undefined {
  const firestore = useFirestore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasBeenIdle = useHasBeenIdle();
  const stableQuery = useStableValue(listQuery);
  const { data: count } = useQuery({
    queryKey: [COUNT_QUERY_KEY, stableQuery?.collection.name, stableQuery],
    queryFn: stableQuery
      ? () => countRows(firestore, stableQuery, COUNT_CAP)
      : skipToken,
    enabled: hasBeenIdle && isOnline && isVisible,
    staleTime: RECOUNT_INTERVAL_MS,
    refetchInterval: RECOUNT_INTERVAL_MS,
    refetchOnWindowFocus: true,
  });

  useEffect(() => {
    if (hasBeenIdle && stableQuery) {
      return watchFirstRows(firestore, stableQuery, () =>
        scheduleRecount(queryClient, stableQuery.collection.name, stableQuery),
      );
    }
  }, [firestore, queryClient, hasBeenIdle, stableQuery]);

  return count;
}
