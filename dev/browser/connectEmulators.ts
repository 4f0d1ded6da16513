import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/api/FirebaseClients';

/** The content of /dev-config.json. */
export interface DevConfig {
  projectId: string;
  authUrl: string;
  firestoreHost: string;
  firestorePort: number;
  functionsHost: string;
  functionsPort: number;
}

/** The emulators accept any key. */
export const EMULATOR_API_KEY = 'demo-api-key';

export function getEmulatorOptions({ projectId }: DevConfig): FirebaseOptions {
  return { projectId, apiKey: EMULATOR_API_KEY };
}

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  config: DevConfig,
): void {
  connectAuthEmulator(auth, config.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(
    firestore,
    config.firestoreHost,
    config.firestorePort,
  );
  connectFunctionsEmulator(
    functions,
    config.functionsHost,
    config.functionsPort,
  );
}
