import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { createApi } from '../api/Api';
import { createQueryClient } from '../api/createQueryClient';
import {
  reconnectFirestore,
  type FirebaseClients,
} from '../api/FirebaseClients';
import { useAdapters } from '../services/AdaptersContext';
import { ApiContext } from './ApiContext';
import { FirebaseContext } from './FirebaseContext';

export function FirebaseProvider({
  firebase,
  children,
}: PropsWithChildren<{ firebase: FirebaseClients }>) {
  const api = useMemo(() => createApi(firebase), [firebase]);
  const [signInQueryClient] = useState(createQueryClient);
  const { network } = useAdapters();

  // TanStack Query detects neither focus nor connectivity in React Native.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    return network.subscribe(isOnline => onlineManager.setOnline(isOnline));
  }, [network]);

  useEffect(
    () =>
      network.subscribe(isOnline => {
        if (isOnline) {
          reconnectFirestore(firebase.firestore);
        }
      }),
    [network, firebase],
  );

  return (
    <FirebaseContext value={firebase}>
      <ApiContext value={api}>
        <QueryClientProvider client={signInQueryClient}>
          {children}
        </QueryClientProvider>
      </ApiContext>
    </FirebaseContext>
  );
}
