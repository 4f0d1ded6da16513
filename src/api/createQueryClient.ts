import { MutationCache, QueryClient } from '@tanstack/react-query';

/** The first element of the query key of every count. */
export const COUNT_QUERY_KEY = 'count';

/** Nothing retries or pauses by itself: a failure reaches the screen, which offers Retry. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { retry: false, networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: () => {
        queryClient.invalidateQueries({ queryKey: [COUNT_QUERY_KEY] });
      },
    }),
  });
  return queryClient;
}
