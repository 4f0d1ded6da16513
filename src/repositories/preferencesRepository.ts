import isEqual from 'fast-deep-equal';
import { setDoc, type Firestore } from 'firebase/firestore';
import pLimit from 'p-limit';
import { PREFERENCES, type Preferences } from '../../domain/common/Preferences';
import type { KeyValueStore } from '../services/KeyValueStore';
import { getDocumentRef } from './firestore';
import { readRecord, writeRecord } from './storedRecords';

/** The preferences last used on this device. They apply at start-up and on the sign-in screen. */
const DEVICE_PREFERENCES_KEY = 'preferences';

const runExclusively = pLimit(1);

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

/** Writes one user's preferences. A change stays on the device until the server has it, because a restart drops Firestore's pending writes. */
export function createPreferencesWriter(
  firestore: Firestore,
  store: KeyValueStore,
  userId: string,
) {
  const unsentKey = `unsentPreferences/${userId}`;
  const readUnsentChanges = () =>
    readRecord<Partial<Preferences>>(store, unsentKey);

  /** Offline, the promise stays pending until the connection returns. */
  async function sendUnsentChanges(): Promise<void> {
    const changes = await runExclusively(readUnsentChanges);
    if (!changes) {
      return;
    }
    await setDoc(getDocumentRef(firestore, PREFERENCES, userId), changes, {
      merge: true,
    });
    await runExclusively(async () => {
      if (isEqual(await readUnsentChanges(), changes)) {
        await store.removeItem(unsentKey);
      }
    });
  }

  async function saveChanges(changes: Partial<Preferences>): Promise<void> {
    await runExclusively(async () =>
      writeRecord(store, unsentKey, {
        ...(await readUnsentChanges()),
        ...changes,
      }),
    );
    await sendUnsentChanges();
  }

  return { saveChanges, sendUnsentChanges };
}
