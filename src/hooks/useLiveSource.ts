import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext';
import {
  watchWithCache,
  type LiveSource,
  type LiveState,
} from '../repositories/watchWithCache';
import { useAdapters } from '../services/AdaptersContext';

export interface LiveOptions {
  /** Keeps a copy on the device for offline reading. Never set it for restricted content. */
  isCached?: boolean;
}

export interface LiveResult<Data> extends LiveState<Data> {
  isLoading: boolean;
  /** True from `retry` until the server answers or times out. The data stays meanwhile. */
  isRefreshing: boolean;
  retry(): void;
}

interface Emission<Data> {
  source: LiveSource<Data>;
  state: LiveState<Data>;
  isRefreshing: boolean;
}

const LOADING_STATE = {
  data: undefined,
  error: null,
  isLive: false,
  cachedAt: null,
};

function isAwaitingServer(state: LiveState<unknown>): boolean {
  return !state.isLive && !state.error && state.cachedAt === null;
}

/** Subscribes while mounted. `source` must be memoised, and null disables the hook. */
export function useLiveSource<Data>(
  source: LiveSource<Data> | null,
): LiveResult<Data> {
  const { cache } = useSession();
  const { network } = useAdapters();
  const [emission, setEmission] = useState<Emission<Data> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!source) {
      return;
    }
    return watchWithCache(source, { cache, network }, state =>
      setEmission(previous => ({
        source,
        state,
        isRefreshing:
          Boolean(previous?.isRefreshing) && isAwaitingServer(state),
      })),
    );
  }, [source, cache, network, retryCount]);

  const retry = useCallback(() => {
    setEmission(
      previous =>
        previous && {
          ...previous,
          state: { ...previous.state, error: null },
          isRefreshing: previous.state.data !== undefined,
        },
    );
    setRetryCount(count => count + 1);
  }, []);

  const { state, isRefreshing } =
    emission?.source === source
      ? emission
      : { state: LOADING_STATE, isRefreshing: false };
  const isLoading = source !== null && state.data === undefined && !state.error;
  return { ...state, isLoading, isRefreshing, retry };
}
