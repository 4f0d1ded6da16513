import type { ListQuery } from '../repositories/ListQuery';
import type { LiveOptions, LiveResult } from './useLiveSource';
import { usePagedQuery } from './usePagedQuery';

/** The first `limit` rows of a list, live. A null `listQuery` disables the hook. */
export function useLiveQuery<Row>(
  listQuery: ListQuery<Row> | null,
  { limit, isCached }: LiveOptions & { limit: number },
): LiveResult<Row[]> & { hasMore: boolean } {
  const result = usePagedQuery(listQuery, { pageSize: limit, isCached });
  const hasData = listQuery !== null && !result.isLoading && !result.error;
  return { ...result, data: hasData ? result.rows : undefined };
}
