import { expect, onTestFinished, test, vi } from 'vitest';
import { DomainError } from '../../../domain/common/DomainError';
import {
  clearDeviceCaches,
  DeviceCache,
  MAX_CACHE_LENGTH,
  USER_FILES_DIRECTORY_URI,
} from '../../../src/repositories/DeviceCache';
import type { Observer } from '../../../src/repositories/Observer';
import {
  LISTENER_TIMEOUT_MS,
  watchWithCache,
  type LiveState,
} from '../../../src/repositories/watchWithCache';
import {
  createMemoryFileSystem,
  createMemoryKeyValueStore,
} from './memoryStorage';

const SAVED_AT = Date.UTC(2026, 2, 14);

/** Watches the key `item` while online, under fake timers. */
async function watchItem(cachedData?: string) {
  vi.useFakeTimers({ now: SAVED_AT });
  const cache = new DeviceCache(createMemoryKeyValueStore(), 'user');
  if (cachedData) {
    await cache.writeValue('item', cachedData);
  }
  const states: LiveState<string>[] = [];
  const server = await new Promise<Observer<string>>(resolve => {
    const unsubscribe = watchWithCache<string>(
      {
        key: 'item',
        selectCached: data => data,
        subscribe: observer => {
          resolve(observer);
          return () => undefined;
        },
      },
      {
        cache,
        network: { isOnline: () => true, subscribe: () => () => undefined },
      },
      state => states.push(state),
    );
    onTestFinished(() => {
      unsubscribe();
      vi.useRealTimers();
    });
  });
  await vi.advanceTimersByTimeAsync(0);
  return { cache, states, server };
}

test('the oldest values are evicted past the size limit', async () => {
  const cache = new DeviceCache(createMemoryKeyValueStore(), 'user');
  const keys = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const key of keys) {
    await cache.writeValue(key, 'x'.repeat(MAX_CACHE_LENGTH / 5));
  }
  const values = await Promise.all(keys.map(key => cache.readValue(key)));
  expect(keys.filter((_, index) => values[index])).toEqual([
    'c',
    'd',
    'e',
    'f',
  ]);
});

test("one user can't read another's values", async () => {
  const store = createMemoryKeyValueStore();
  await new DeviceCache(store, 'first').writeValue('inbox', ['letter']);
  expect(await new DeviceCache(store, 'second').readValue('inbox')).toBeNull();
});

test('a closed cache stores nothing', async () => {
  const store = createMemoryKeyValueStore();
  const cache = new DeviceCache(store, 'user');
  await cache.close();
  await cache.writeValue('inbox', ['letter']);
  expect(await store.getAllKeys()).toEqual([]);
});

test('clearing removes cached values and files, and keeps queues', async () => {
  const keyValueStore = createMemoryKeyValueStore(
    new Map([['queue/user/1', '{}']]),
  );
  const uris = [
    `${USER_FILES_DIRECTORY_URI}/user/page.jpg`,
    'durable:/queue/user/1/scan.jpg',
  ];
  const files = new Map(uris.map(uri => [uri, new Uint8Array(1)]));
  await new DeviceCache(keyValueStore, 'user').writeValue('inbox', ['letter']);

  await clearDeviceCaches({
    keyValueStore,
    fileSystem: createMemoryFileSystem(files),
  });

  expect(await keyValueStore.getAllKeys()).toEqual(['queue/user/1']);
  expect([...files.keys()]).toEqual(['durable:/queue/user/1/scan.jpg']);
});

test('the cached copy is shown until the server answers', async () => {
  const { states, server } = await watchItem('cached');
  server.onData('live');
  expect(states).toMatchObject([
    { data: 'cached', isLive: false },
    { data: 'live', isLive: true },
  ]);
});

test('after the timeout the cached copy is marked with its age', async () => {
  const { states } = await watchItem('cached');
  await vi.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS);
  expect(states.at(-1)).toMatchObject({
    data: 'cached',
    cachedAt: SAVED_AT,
    error: null,
  });
});

test('the timeout is an error when nothing is cached', async () => {
  const { states } = await watchItem();
  await vi.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS);
  expect(states).toMatchObject([
    { data: undefined, error: { code: 'common.unavailable' } },
  ]);
});

test('a refusal hides and erases the cached copy', async () => {
  const { cache, states, server } = await watchItem('cached');
  server.onError(new DomainError('common.forbidden'));
  await vi.advanceTimersByTimeAsync(0);
  expect(states.at(-1)?.data).toBeUndefined();
  expect(await cache.readValue('item')).toBeNull();
});
