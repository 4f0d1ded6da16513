import './src/config/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createKeychainPersistence } from './src/api/createKeychainPersistence';
import { createFirebaseClients } from './src/api/FirebaseClients';
import { readFirebaseSettings } from './src/config/firebaseSettings';
import { MissingSettingsScreen } from './src/screens/setup/MissingSettingsScreen';
import { createNativeAdapters } from './src/services/native/createNativeAdapters';

function createRootElement() {
  const { options, functionsRegion, missingNames } = readFirebaseSettings();
  if (missingNames.length > 0) {
    return <MissingSettingsScreen settingNames={missingNames} />;
  }
  const adapters = createNativeAdapters();
  const persistence = createKeychainPersistence(adapters.secureStore);
  const firebase = createFirebaseClients(options, persistence, functionsRegion);
  return <App adapters={adapters} firebase={firebase} />;
}

// Built once, because Android mounts the root again when it recreates the activity.
const rootElement = createRootElement();

AppRegistry.registerComponent(appName, () => () => rootElement);
