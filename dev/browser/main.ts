import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { createBrowserFirebase } from './createBrowserFirebase';

createBrowserFirebase().then(firebase => {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { adapters: createBrowserAdapters(), firebase },
  });
});
