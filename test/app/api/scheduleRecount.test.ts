import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueryClient } from '../../../src/api/createQueryClient';
import {
  COUNT_QUERY_KEY,
  RECOUNT_DELAY_MS,
  scheduleRecount,
} from '../../../src/api/scheduleRecount';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Observes a count that is already loaded, and returns its query function. */
function observeCount(queryClient: QueryClient, collectionName: string) {
  const countRows = vi.fn(async () => 1);
  new QueryObserver(queryClient, {
    queryKey: [COUNT_QUERY_KEY, collectionName],
    queryFn: countRows,
    initialData: 0,
    staleTime: Infinity,
  }).subscribe(() => undefined);
  return countRows;
}

test('requests within the delay share one recount', async () => {
  const queryClient = createQueryClient();
  const countRows = observeCount(queryClient, 'approvals');

  scheduleRecount(queryClient);
  scheduleRecount(queryClient, 'approvals');
  await vi.advanceTimersByTimeAsync(RECOUNT_DELAY_MS);

  expect(countRows).toHaveBeenCalledTimes(1);
});

test('a request after the delay gets its own recount', async () => {
  const queryClient = createQueryClient();
  const countRows = observeCount(queryClient, 'approvals');

  scheduleRecount(queryClient);
  await vi.advanceTimersByTimeAsync(RECOUNT_DELAY_MS);
  scheduleRecount(queryClient);
  await vi.advanceTimersByTimeAsync(RECOUNT_DELAY_MS);

  expect(countRows).toHaveBeenCalledTimes(2);
});

test('the counts of another collection are not taken again', async () => {
  const queryClient = createQueryClient();
  const countRows = observeCount(queryClient, 'approvals');

  scheduleRecount(queryClient, 'mailSummaries');
  await vi.advanceTimersByTimeAsync(RECOUNT_DELAY_MS);

  expect(countRows).not.toHaveBeenCalled();
});
