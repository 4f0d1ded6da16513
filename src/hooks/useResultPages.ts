import { useInfiniteQuery } from '@tanstack/react-query';
import { listCorrespondentMailContract } from '../../domain/correspondents/contracts';
import {
  listAliasIds,
  type Correspondent,
} from '../../domain/correspondents/Correspondent';
import {
  listFigureMailContract,
  type Figure,
  type FigureScope,
} from '../../domain/dashboard/contracts';
import {
  searchMailContract,
  type ResultPage,
  type SearchCriteria,
  type SearchHit,
} from '../../domain/search/contracts';
import { useApi } from '../context/ApiContext';
import { useRefetchOnFocus } from './useRefetchOnFocus';

function useResultPages(
  queryKey: unknown[],
  loadPage: (cursor: string | null) => Promise<ResultPage<SearchHit>>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    gcTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  const pages = query.data?.pages ?? [];
  return {
    items: pages.flatMap(page => page.rows),
    isLoading: query.isPending,
    error: query.error,
    hasMore: query.hasNextPage,
    isBudgetExhausted: pages.at(-1)?.isBudgetExhausted ?? false,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.fetchNextPage(),
    refresh: () => query.refetch(),
  };
}

export type ResultPages = ReturnType<typeof useResultPages>;

export function useMailSearch(criteria: SearchCriteria): ResultPages {
  const api = useApi();
  return useResultPages([searchMailContract.name, criteria], cursor =>
    api.call(searchMailContract, { criteria, cursor }),
  );
}

export function useFigureMail(figure: Figure, scope: FigureScope): ResultPages {
  const api = useApi();
  return useResultPages(
    [listFigureMailContract.name, figure, scope],
    async cursor => {
      const page = await api.call(listFigureMailContract, {
        figure,
        scope,
        cursor,
      });
      return {
        ...page,
        rows: page.rows.map(summary => ({ summary, snippet: null })),
      };
    },
  );
}

export function useCorrespondentMail(entry: Correspondent): ResultPages {
  const api = useApi();
  return useResultPages(
    [listCorrespondentMailContract.name, listAliasIds(entry)],
    cursor =>
      api.call(listCorrespondentMailContract, {
        correspondentId: entry.id,
        cursor,
      }),
  );
}
