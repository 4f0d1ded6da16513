/** Durable storage for small records. Android can't read a value over 2 MB. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
