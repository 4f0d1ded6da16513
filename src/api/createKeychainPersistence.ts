import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { SecureStore } from '../services/SecureStore';

/** Keeps Firebase's session tokens in the keychain. */
export function createKeychainPersistence(
  secureStore: SecureStore,
): Persistence {
  return getReactNativePersistence(secureStore);
}
