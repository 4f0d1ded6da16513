import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { getFirestoreEmulatorUrl } from '../servers/emulatorHosts';
import type { Caller } from './createFunctionsClient';
import type { Backend } from './startBackend';

// The SDK logs every refused write, which the caller also receives as a rejection.
setLogLevel('silent');

/** The client SDK's Firestore as `caller`, subject to the security rules. It closes with the backend. */
export function getClientFirestore(
  { project, addCleanup }: Backend,
  caller: Caller,
): Firestore {
  const appName = `${project.id}/${caller?.id ?? 'signed-out'}`;
  const existingApp = getApps().find(({ name }) => name === appName);
  if (existingApp) {
    return getFirestore(existingApp);
  }
  const app = initializeApp({ projectId: project.id }, appName);
  const firestore = getFirestore(app);
  const { hostname, port } = getFirestoreEmulatorUrl();
  connectFirestoreEmulator(
    firestore,
    hostname,
    Number(port),
    caller ? { mockUserToken: { sub: caller.id } } : {},
  );
  addCleanup(() => deleteApp(app));
  return firestore;
}
