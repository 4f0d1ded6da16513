/**
 * Encrypted storage that never leaves the device. It has the shape that
 * Firebase's `getReactNativePersistence` takes.
 */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
