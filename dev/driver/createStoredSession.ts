import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import type { Backend } from '../backend/startBackend';
import { EMULATOR_API_KEY } from '../browser/connectEmulators';
import { getAuthEmulatorUrl } from '../servers/emulatorHosts';

const APP_NAME = '[DEFAULT]';

/** Signs `userId` in to the Auth emulator, and returns the localStorage entry in which a browser keeps that session. */
export async function createStoredSession(backend: Backend, userId: string) {
  const app = initializeApp({ apiKey: EMULATOR_API_KEY }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getAuthEmulatorUrl().origin, {
    disableWarnings: true,
  });
  const { user } = await signInWithCustomToken(
    auth,
    await backend.services.auth.createCustomToken(userId),
  );
  const value = JSON.stringify({ ...user.toJSON(), appName: APP_NAME });
  await deleteApp(app);
  return { name: `firebase:authUser:${EMULATOR_API_KEY}:${APP_NAME}`, value };
}
