import { expect, it, jest } from '@jest/globals';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { disableNetwork } from 'firebase/firestore';
import { App } from '../../App';
import { buildSite, buildUnit, buildUser } from '../../dev/backend/builders';
import { createKeychainPersistence } from '../../src/api/createKeychainPersistence';
import { createFirebaseClients } from '../../src/api/FirebaseClients';
import { CACHE_KEY_PREFIX } from '../../src/repositories/DeviceCache';
import { writeRecord } from '../../src/repositories/storedRecords';
import { createNativeAdapters } from '../../src/services/native/createNativeAdapters';

// As on an offline start, Firebase Auth reports no user yet and the cached profile opens the app.
jest.mock('firebase/auth', () => ({
  ...jest.requireActual<object>('firebase/auth'),
  onAuthStateChanged: () => () => {},
}));

// `disableNetwork` stops neither counts nor callables, so these stay pending instead.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual<object>('firebase/firestore'),
  getCountFromServer: () => new Promise(() => {}),
}));
jest.mock('firebase/functions', () => ({
  ...jest.requireActual<object>('firebase/functions'),
  httpsCallable: () => () => new Promise(() => {}),
}));

const WAIT_OPTIONS = { timeout: 300_000 };

it('navigates from the inbox to Register Mail on the native adapters', async () => {
  const adapters = createNativeAdapters();
  const firebase = createFirebaseClients(
    { apiKey: 'test-key', projectId: 'demo-chancery' },
    createKeychainPersistence(adapters.secureStore),
  );
  await disableNetwork(firebase.firestore);
  const clerk = buildUser(buildUnit(buildSite()), { role: 'clerk' });
  await writeRecord(
    adapters.keyValueStore,
    `${CACHE_KEY_PREFIX}profile`,
    clerk,
  );
  await renderAsync(<App adapters={adapters} firebase={firebase} />);

  await fireEventAsync.press(
    await screen.findByLabelText('Register mail', {}, WAIT_OPTIONS),
  );

  expect(
    await screen.findByLabelText('Subject', {}, WAIT_OPTIONS),
  ).toBeTruthy();
  await screen.unmountAsync();
  await deleteApp(firebase.auth.app);
});
