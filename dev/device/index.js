// The entry of debug builds. It connects to the servers of `npm run dev`.
import '../../src/config/polyfills';
import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createDeviceProps } from './createDeviceProps';

const pendingProps = createDeviceProps();

function ConnectedApp() {
  return <App {...use(pendingProps)} />;
}

function Root() {
  return (
    <Suspense>
      <ConnectedApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => Root);
