import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { IconName } from './Icon';
import type { PagedItems } from './PagedList';
import { useDebouncedText } from './useDebouncedText';

export interface PickerRow {
  id: string;
  title: string;
  subtitle?: string | null;
  /** Without an icon the row shows the initials of `title`. */
  icon?: IconName;
}

interface PickerPage<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export interface PickerSource<Item, Cursor = unknown> {
  /** Identifies the source and its filters in the query cache. */
  queryKey: readonly unknown[];
  loadPage(
    searchText: string,
    cursor: Cursor | null,
  ): Promise<PickerPage<Item, Cursor>>;
  describeItem(item: Item): PickerRow;
}

export function usePickerItems<Item>(
  source: PickerSource<Item>,
  searchText: string,
): PagedItems<Item> {
  const debouncedText = useDebouncedText(searchText);
  const query = useInfiniteQuery({
    queryKey: [...source.queryKey, 'picker', debouncedText],
    queryFn: ({ pageParam }) => source.loadPage(debouncedText, pageParam),
    initialPageParam: null as unknown,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  return {
    items: query.data?.pages.flatMap(page => page.items) ?? [],
    isLoading: query.isPending,
    error: query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.fetchNextPage(),
    refresh: () => query.refetch(),
  };
}
