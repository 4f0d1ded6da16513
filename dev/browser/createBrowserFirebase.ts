import { browserLocalPersistence } from 'firebase/auth';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../../src/api/FirebaseClients';
import {
  connectEmulators,
  getEmulatorOptions,
  type DevConfig,
} from './connectEmulators';

export async function createBrowserFirebase(): Promise<FirebaseClients> {
  const response = await fetch('/dev-config.json');
  const config: DevConfig = await response.json();
  const firebase = createFirebaseClients(
    getEmulatorOptions(config),
    browserLocalPersistence,
  );
  connectEmulators(firebase, config);
  return firebase;
}
