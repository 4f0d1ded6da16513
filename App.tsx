import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { FirebaseClients } from './src/api/FirebaseClients';
import { UiProvider } from './src/components/ui';
import { FirebaseProvider } from './src/context/FirebaseProvider';
import { PreferencesProvider } from './src/context/PreferencesProvider';
import { useSessionState } from './src/hooks/useSessionState';
import { SessionGate } from './src/navigation/SessionGate';
import type { Adapters } from './src/services/Adapters';
import { AdaptersProvider, useAdapters } from './src/services/AdaptersContext';
import { StoreProvider } from './src/store/StoreProvider';
import { useTheme } from './src/theme/ThemeProvider';

export interface AppProps {
  adapters: Adapters;
  firebase: FirebaseClients;
}

function ThemedStatusBar() {
  return (
    <StatusBar
      barStyle={useTheme().isDark ? 'light-content' : 'dark-content'}
    />
  );
}

/** Starts the session above PreferencesProvider, so that the cached profile and the preferences are read concurrently. */
function AppContent() {
  const { DatePicker } = useAdapters();
  const session = useSessionState();
  return (
    <PreferencesProvider>
      <ThemedStatusBar />
      <UiProvider DatePicker={DatePicker}>
        <SessionGate {...session} />
      </UiProvider>
    </PreferencesProvider>
  );
}

export function App({ adapters, firebase }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersProvider adapters={adapters}>
          <FirebaseProvider firebase={firebase}>
            <StoreProvider>
              <AppContent />
            </StoreProvider>
          </FirebaseProvider>
        </AdaptersProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
