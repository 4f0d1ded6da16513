import type { Query, QueryClient } from '@tanstack/react-query';

/** The first element of the query key of every count. */
export const COUNT_QUERY_KEY = 'count';
/** One change is reported by its command and by several listeners within this time. */
export const RECOUNT_DELAY_MS = 300;

const scheduledQueries = new WeakSet<Query>();

/** Invalidates each count whose key continues with `keyParts`, once for all calls within RECOUNT_DELAY_MS. */
export function scheduleRecount(
  queryClient: QueryClient,
  ...keyParts: unknown[]
): void {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: [COUNT_QUERY_KEY, ...keyParts],
    predicate: query => !scheduledQueries.has(query),
  });
  for (const query of queries) {
    scheduledQueries.add(query);
    setTimeout(() => {
      scheduledQueries.delete(query);
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }, RECOUNT_DELAY_MS);
  }
}
