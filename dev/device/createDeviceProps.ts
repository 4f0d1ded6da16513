import type { AppProps } from '../../App';
import { createKeychainPersistence } from '../../src/api/createKeychainPersistence';
import { createFirebaseClients } from '../../src/api/FirebaseClients';
import type { Adapters } from '../../src/services/Adapters';
import { createNativeAdapters } from '../../src/services/native/createNativeAdapters';
import {
  connectEmulators,
  getEmulatorOptions,
  type DevConfig,
} from '../browser/connectEmulators';
import { createLocalMediaStore } from '../createLocalMediaStore';
import { DEV_PORTS } from '../ports';

const DEV_CONFIG_URL = `http://127.0.0.1:${DEV_PORTS.app}/dev-config.json`;

async function fetchDevConfig(): Promise<DevConfig> {
  const response = await fetch(DEV_CONFIG_URL).catch(() => {
    throw new Error(
      `${DEV_CONFIG_URL} is unreachable. Start "npm run dev" and, on Android, forward its ports as docs/native.md shows.`,
    );
  });
  return response.json();
}

export async function createDeviceProps(): Promise<AppProps> {
  const config = await fetchDevConfig();
  const nativeAdapters = createNativeAdapters();
  const adapters: Adapters = {
    ...nativeAdapters,
    createMediaStore: links =>
      createLocalMediaStore(
        nativeAdapters.fileSystem,
        nativeAdapters.createMediaStore(links),
      ),
  };
  const firebase = createFirebaseClients(
    getEmulatorOptions(config),
    createKeychainPersistence(adapters.secureStore),
  );
  connectEmulators(firebase, config);
  return { adapters, firebase };
}
