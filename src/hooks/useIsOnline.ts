import { useSyncExternalStore } from 'react';
import { useAdapters } from '../services/AdaptersContext';

export function useIsOnline(): boolean {
  const { network } = useAdapters();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
