import { MutationCache, QueryClient } from '@tanstack/react-query';
import { scheduleRecount } from './scheduleRecount';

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
      onSuccess: () => scheduleRecount(queryClient),
    }),
  });
  return queryClient;
}
