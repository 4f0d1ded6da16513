import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // By default NetInfo polls a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
