import { useInfiniteQuery } from '@tanstack/react-query';
import type { AuditEntry } from '../../../domain/admin/AuditEntry';
import { listAuditEntriesContract } from '../../../domain/admin/contracts';
import type { PagedItems } from '../../components/ui';
import { useApi } from '../../context/ApiContext';

export function useAuditEntries(): PagedItems<AuditEntry> {
  const api = useApi();
  const {
    data,
    error,
    isPending,
    isRefetching,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [listAuditEntriesContract.name],
    queryFn: ({ pageParam }) =>
      api.call(listAuditEntriesContract, { after: pageParam }),
    initialPageParam: null as Pick<AuditEntry, 'at' | 'id'> | null,
    getNextPageParam: ({ entries, hasMore }) => {
      const last = entries[entries.length - 1];
      return hasMore && last ? { at: last.at, id: last.id } : null;
    },
    gcTime: 0,
  });
  return {
    items: data?.pages.flatMap(page => page.entries) ?? [],
    error,
    isLoading: isPending,
    isRefreshing: isRefetching,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => fetchNextPage(),
    refresh: () => refetch(),
  };
}
