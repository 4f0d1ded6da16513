import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { Image } from 'react-native';
import type { PageSource } from '../usecases/files/PageSource';

const THUMBNAILS_PER_REQUEST = 6;
const OFFLINE_PAGE_COUNT = 10;
/** A file never changes. Its images are large, so they leave memory soon after their last use. */
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: 30_000 };
const limitBackgroundRequests = pLimit(2);

/** Skips `load` if its view unmounts, and so aborts `signal`, while it is queued. */
function runInBackground<Result>(
  signal: AbortSignal,
  load: () => Promise<Result>,
) {
  return limitBackgroundRequests(() => (signal.aborted ? null : load()));
}

export function listPageIndexes(firstIndex: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

function getPageQuery(source: PageSource, pageIndex: number) {
  return queryOptions({
    ...CACHE_OPTIONS,
    queryKey: ['pageImage', source.id, pageIndex],
    async queryFn() {
      const { pageCount, imagesByIndex } = await source.loadPages('page', [
        pageIndex,
      ]);
      const url = imagesByIndex[pageIndex];
      return {
        pageCount,
        image: url ? { url, ...(await getImageSize(url)) } : null,
      };
    },
  });
}

function getImageSize(url: string) {
  return new Promise<{ width: number; height: number }>((resolve, reject) =>
    Image.getSize(url, (width, height) => resolve({ width, height }), reject),
  );
}

/** Loads one page, then the next in the background. */
export function usePageImage(source: PageSource, pageIndex: number) {
  const queryClient = useQueryClient();
  const query = useQuery(getPageQuery(source, pageIndex));
  const hasNextPage = pageIndex + 1 < (query.data?.pageCount ?? 0);
  useEffect(() => {
    if (hasNextPage) {
      queryClient.prefetchQuery(getPageQuery(source, pageIndex + 1));
    }
  }, [queryClient, source, pageIndex, hasNextPage]);
  return query;
}

/** Returns the image's URL once it has loaded. Neighbouring pages share one request. */
export function useThumbnail(
  source: PageSource,
  pageIndex: number,
  { enabled } = { enabled: true },
): string | undefined {
  const firstIndex = pageIndex - (pageIndex % THUMBNAILS_PER_REQUEST);
  const pageIndexes = listPageIndexes(firstIndex, THUMBNAILS_PER_REQUEST);
  const { data } = useQuery({
    ...CACHE_OPTIONS,
    queryKey: ['thumbnails', source.id, firstIndex],
    enabled,
    queryFn: ({ signal }) =>
      runInBackground(signal, () => source.loadPages('thumbnail', pageIndexes)),
  });
  return data?.imagesByIndex[pageIndex];
}

/** Loads the first pages into the source's device cache, so that they can be read offline. */
export function useOfflinePages(
  source: PageSource,
  { enabled }: { enabled: boolean },
): void {
  useQuery({
    ...CACHE_OPTIONS,
    enabled,
    queryKey: ['offlinePages', source.id],
    queryFn: async ({ signal }) => {
      await runInBackground(signal, () =>
        source.loadPages('page', listPageIndexes(0, OFFLINE_PAGE_COUNT)),
      );
      return null;
    },
  });
}
