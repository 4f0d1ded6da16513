import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState } from 'react';
import { scheduleRecount } from '../api/scheduleRecount';
import { useFirestore } from '../context/FirebaseContext';
import { getListKey } from '../repositories/cacheKeys';
import type { ListQuery } from '../repositories/ListQuery';
import { watchRows } from '../repositories/listRows';
import {
  PAGE_SIZE,
  type LoadedRows,
  type PagedList,
} from '../repositories/paging/PagedList';
import type { LiveSource } from '../repositories/watchWithCache';
import {
  useLiveSource,
  type LiveOptions,
  type LiveResult,
} from './useLiveSource';
import { useStableValue } from './useStableValue';

const NO_ROWS: LoadedRows<never> = { rows: [], hasMore: false };

interface PagedResult<Row>
  extends LoadedRows<Row>, Omit<LiveResult<unknown>, 'data'> {
  isLoadingMore: boolean;
  loadMore(): void;
  /** Reads the list again from its first page. */
  refresh(): void;
}

/** A live list that grows by pages. Only its first page is cached. A null `listQuery` disables the hook. */
export function usePagedQuery<Row>(
  listQuery: ListQuery<Row> | null,
  {
    isCached = false,
    pageSize = PAGE_SIZE,
  }: LiveOptions & { pageSize?: number } = {},
): PagedResult<Row> {
  const firestore = useFirestore();
  const queryClient = useQueryClient();
  const stableQuery = useStableValue(listQuery);
  const listRef = useRef<PagedList<Row> | null>(null);
  const source = useMemo(
    (): LiveSource<LoadedRows<Row>> | null =>
      stableQuery && {
        key: getListKey(stableQuery, pageSize),
        subscribe: observer => {
          const list = watchRows(firestore, stableQuery, pageSize, {
            ...observer,
            onChange: () =>
              scheduleRecount(queryClient, stableQuery.collection.name),
          });
          listRef.current = list;
          return () => list.close();
        },
        selectCached: isCached
          ? ({ rows }) => ({ rows: rows.slice(0, pageSize), hasMore: false })
          : undefined,
      },
    [firestore, queryClient, stableQuery, pageSize, isCached],
  );
  const { data = NO_ROWS, ...result } = useLiveSource(source);

  // The next page is loading for as long as the rows from before the request are shown.
  const [dataAtRequest, setDataAtRequest] = useState<LoadedRows<Row>>();
  const loadMore = useCallback(() => {
    if (listRef.current?.loadMore()) {
      setDataAtRequest(data);
    }
  }, [data]);

  return {
    ...result,
    rows: data.rows,
    hasMore: data.hasMore && result.isLive,
    isLoadingMore: data === dataAtRequest && result.isLive,
    loadMore,
    refresh: result.retry,
  };
}
