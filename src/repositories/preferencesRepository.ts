import { setDoc, type Firestore } from 'firebase/firestore';
import { PREFERENCES, type Preferences } from '../../domain/common/Preferences';
import type { KeyValueStore } from '../services/KeyValueStore';
import { getDocumentRef } from './firestore';
import { readRecord, writeRecord } from './storedRecords';

/** The preferences last used on this device. They apply at start-up and on the sign-in screen. */
const DEVICE_PREFERENCES_KEY = 'preferences';

export function readDevicePreferences(store: KeyValueStore) {
  return readRecord<Preferences>(store, DEVICE_PREFERENCES_KEY).catch(
    () => null,
  );
}

/** A failure is ignored, because the server's copy is applied at the next start. */
export function writeDevicePreferences(
  store: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  return writeRecord(store, DEVICE_PREFERENCES_KEY, preferences).catch(
    () => undefined,
  );
}

/** Offline, the promise stays pending until the connection returns. */
export function writeUserPreferences(
  firestore: Firestore,
  userId: string,
  preferences: Preferences,
): Promise<void> {
  return setDoc(getDocumentRef(firestore, PREFERENCES, userId), preferences);
}
