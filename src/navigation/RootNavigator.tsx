import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { SyncStatusFrame } from '../screens/offline/SyncStatusFrame';
import { useTheme } from '../theme/ThemeProvider';
import { BackgroundQueries } from './BackgroundQueries';
import { createLazyScreens } from './createLazyScreen';
import { HomeNavigator } from './HomeNavigator';
import { LINKING } from './linking';
import { STACK_ROUTES } from './routeTable';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator();
const STACK_SCREENS = [...createLazyScreens(STACK_ROUTES)];
const HOME_STATE = { routes: [{ name: 'Home' }] };

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [isDark, colors],
  );
}

/** `opensLaunchLink` is false after a sign-out, because the link that started the app was meant for the last user. */
export function RootNavigator({
  opensLaunchLink,
}: {
  opensLaunchLink: boolean;
}) {
  const theme = useNavigationTheme();
  return (
    <ScreenErrorBoundary>
      <BackgroundQueries />
      <NavigationContainer
        theme={theme}
        linking={LINKING}
        initialState={opensLaunchLink ? undefined : HOME_STATE}
      >
        <SyncStatusFrame>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeNavigator} />
            {STACK_SCREENS.map(([name, screen]) => (
              <Stack.Screen key={name} name={name} component={screen} />
            ))}
          </Stack.Navigator>
        </SyncStatusFrame>
      </NavigationContainer>
    </ScreenErrorBoundary>
  );
}
