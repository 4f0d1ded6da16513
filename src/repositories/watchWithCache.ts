import { DomainError } from '../../domain/common/DomainError';
import type { NetworkMonitor } from '../services/NetworkMonitor';
import type { CachedValue, DeviceCache } from './DeviceCache';
import type { Observer, Unsubscribe } from './Observer';

/** How long the server may take to answer before Retry, or the age of the cached copy, is shown. */
export const LISTENER_TIMEOUT_MS = 15_000;

export interface LiveSource<Data> {
  /** Identifies the data, also in the device cache. */
  key: string;
  subscribe(observer: Observer<Data>): Unsubscribe;
  /** Selects the part of the data to keep on the device. Without it nothing is cached. */
  selectCached?(data: Data): Data;
}

export interface LiveState<Data> {
  /** Undefined while loading, and after a refusal. */
  data: Data | undefined;
  /** Set only when there is no data. */
  error: DomainError | null;
  /** True when the server has confirmed `data` and the device is online. */
  isLive: boolean;
  /** When the server can't be reached: the instant at which `data` was last known to be current. */
  cachedAt: number | null;
}

/** Emits the cached copy of `source` until the server answers, and keeps that copy up to date. */
export function watchWithCache<Data>(
  source: LiveSource<Data>,
  { cache, network }: { cache: DeviceCache; network: NetworkMonitor },
  onState: (state: LiveState<Data>) => void,
): Unsubscribe {
  let latest: CachedValue<Data> | null = null;
  let serverStatus: 'waiting' | 'answered' | DomainError = 'waiting';
  let isReadingCache = Boolean(source.selectCached);
  let isSubscribed = true;

  function emitState() {
    const offlineError = network.isOnline()
      ? null
      : new DomainError('common.unavailable');
    const error =
      serverStatus instanceof DomainError ? serverStatus : offlineError;
    if (latest) {
      const isLive = serverStatus === 'answered' && !error;
      const cachedAt = error ? latest.savedAt : null;
      onState({ data: latest.data, error: null, isLive, cachedAt });
    } else if (error && !isReadingCache) {
      onState({ data: undefined, error, isLive: false, cachedAt: null });
    }
  }

  function handleData(data: Data) {
    clearTimeout(timer);
    isReadingCache = false;
    serverStatus = 'answered';
    latest = { data, savedAt: Date.now() };
    emitState();
    if (source.selectCached) {
      cache.writeValue(source.key, source.selectCached(data));
    }
  }

  function handleError(error: DomainError) {
    clearTimeout(timer);
    serverStatus = error;
    if (error.kind !== 'unavailable') {
      // The user has lost access, for example because the item became restricted.
      isReadingCache = false;
      latest = null;
      cache.removeValue(source.key);
    }
    emitState();
  }

  function handleCachedValue(cachedValue: CachedValue<Data> | null) {
    if (isSubscribed && isReadingCache) {
      isReadingCache = false;
      latest = cachedValue;
      emitState();
    }
  }

  function handleNetworkChange(isOnline: boolean) {
    if (!isOnline && latest && serverStatus === 'answered') {
      // The data was current until now, however long ago it last changed.
      handleData(latest.data);
    } else {
      emitState();
    }
  }

  const timer = setTimeout(
    () => handleError(new DomainError('common.unavailable')),
    LISTENER_TIMEOUT_MS,
  );
  if (isReadingCache) {
    cache.readValue<Data>(source.key).then(handleCachedValue);
  }
  emitState();
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  const unsubscribeFromSource = source.subscribe({
    onData: handleData,
    onError: handleError,
  });
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    unsubscribeFromNetwork();
    unsubscribeFromSource();
  };
}
