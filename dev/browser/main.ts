import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import {
  DESTINATION_ROUTES,
  STACK_ROUTES,
} from '../../src/navigation/routeTable';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { createBrowserFirebase } from './createBrowserFirebase';

const PRELOAD_DELAY_MS = 3_000;

// React Native has these globals, but Safari doesn't.
window.requestIdleCallback ??= callback => window.setTimeout(callback);
window.cancelIdleCallback ??= handle => window.clearTimeout(handle);

createBrowserFirebase().then(firebase => {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { adapters: createBrowserAdapters(), firebase },
  });
});

// A bundle holds every screen. The dev server sends them on demand, so they are fetched ahead for offline use.
if (process.env.NODE_ENV === 'development') {
  setTimeout(() => {
    Object.values({ ...DESTINATION_ROUTES, ...STACK_ROUTES }).forEach(route =>
      route.load(),
    );
  }, PRELOAD_DELAY_MS);
}
