import pLimit from 'p-limit';
import { v5 as uuidV5 } from 'uuid';
import { sumBy } from '../../domain/common/arrays';
import type { Adapters } from '../services/Adapters';
import { getCacheUri, TEMPORARY_DIRECTORY_URI } from '../services/fileUris';
import type { KeyValueStore } from '../services/KeyValueStore';
import { listKeys, readRecord, writeRecord } from './storedRecords';

/** In JSON characters. The cache shares Android's 6 MB of AsyncStorage with the queue. */
export const MAX_CACHE_LENGTH = 1_500_000;
const MAX_CACHED_VALUE_LENGTH = 400_000;

/** Sign-out removes every key with this prefix. */
export const CACHE_KEY_PREFIX = 'cache/';
/** Sign-out removes this directory. It has one subdirectory for each user id. */
export const USER_FILES_DIRECTORY_URI = getCacheUri('users');

export interface CachedValue<Data> {
  data: Data;
  savedAt: number;
}

/** Least recently written first. */
type CacheIndex = { storageKey: string; length: number }[];

/**
 * One user's copies of server data, for reading offline. It must never be given
 * restricted content. A storage failure is a cache miss, not an error.
 */
export class DeviceCache {
  private readonly runExclusively = pLimit(1);
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    userId: string,
  ) {
    this.keyPrefix = `${CACHE_KEY_PREFIX}${userId}/`;
  }

  readValue<Data>(key: string): Promise<CachedValue<Data> | null> {
    return readRecord<CachedValue<Data>>(
      this.store,
      this.getStorageKey(key),
    ).catch(() => null);
  }

  writeValue(key: string, data: unknown): Promise<void> {
    const value: CachedValue<unknown> = { data, savedAt: Date.now() };
    const { length } = JSON.stringify(value);
    if (length > MAX_CACHED_VALUE_LENGTH) {
      return this.removeValue(key);
    }
    const storageKey = this.getStorageKey(key);
    return this.runWrite(async () => {
      await this.reserveSpace(storageKey, length);
      await writeRecord(this.store, storageKey, value);
    });
  }

  removeValue(key: string): Promise<void> {
    return this.runWrite(() => this.store.removeItem(this.getStorageKey(key)));
  }

  /** Ignores all further writes, and resolves once the running one has ended. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.runExclusively(() => undefined);
  }

  private getStorageKey(key: string): string {
    return this.keyPrefix + uuidV5(key, uuidV5.URL);
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.runExclusively(() =>
      this.isClosed ? undefined : write().catch(() => undefined),
    );
  }

  /** Records the key in the index, and evicts the oldest values over the size limit. */
  private async reserveSpace(storageKey: string, length: number) {
    const indexKey = `${this.keyPrefix}index`;
    const storedIndex = await readRecord<CacheIndex>(this.store, indexKey);
    const index = [
      ...(storedIndex ?? []).filter(entry => entry.storageKey !== storageKey),
      { storageKey, length },
    ];
    let totalLength = sumBy(index, entry => entry.length);
    const evictedKeys: string[] = [];
    for (const entry of index) {
      if (totalLength <= MAX_CACHE_LENGTH) {
        break;
      }
      evictedKeys.push(entry.storageKey);
      totalLength -= entry.length;
    }
    await removeKeys(this.store, evictedKeys);
    await writeRecord(this.store, indexKey, index.slice(evictedKeys.length));
  }
}

/** AsyncStorage on Android rejects an empty key list. */
async function removeKeys(store: KeyValueStore, keys: string[]) {
  if (keys.length > 0) {
    await store.multiRemove(keys);
  }
}

/** Removes every user's cached data and files. Queues stay. */
export async function clearDeviceCaches({
  keyValueStore,
  fileSystem,
}: Pick<Adapters, 'keyValueStore' | 'fileSystem'>): Promise<void> {
  await Promise.all([
    removeKeys(keyValueStore, await listKeys(keyValueStore, CACHE_KEY_PREFIX)),
    fileSystem.remove(USER_FILES_DIRECTORY_URI),
    fileSystem.remove(TEMPORARY_DIRECTORY_URI),
  ]);
}
