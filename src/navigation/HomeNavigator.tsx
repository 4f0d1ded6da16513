import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { ConsumedInsets } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { InboxScreen } from '../screens/mail/InboxScreen';
import { useLayout } from '../theme/useLayout';
import { createLazyScreens } from './createLazyScreen';
import { listDestinations } from './destinations';
import { MoreScreen } from './MoreScreen';
import { NavigationBar } from './NavigationBar';
import { DESTINATION_ROUTES, type HomeParams } from './routeTable';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Tabs = createBottomTabNavigator<HomeParams>();
const DESTINATION_SCREENS = createLazyScreens(DESTINATION_ROUTES);

/** Most sessions start on the inbox, so it renders with the navigator, without a loading screen. */
function EagerInboxScreen() {
  return (
    <ScreenErrorBoundary>
      <InboxScreen />
    </ScreenErrorBoundary>
  );
}

function DestinationFrame({ children }: PropsWithChildren) {
  const { isWide } = useLayout();
  return (
    <ConsumedInsets left={isWide} bottom={!isWide}>
      {children}
    </ConsumedInsets>
  );
}

function renderFrame({ children }: PropsWithChildren) {
  return <DestinationFrame>{children}</DestinationFrame>;
}

function renderNavigationBar(props: BottomTabBarProps) {
  return <NavigationBar {...props} />;
}

/** One navigator serves both the rail and the bottom tabs, so rotation unmounts no screen. */
export function HomeNavigator() {
  const { isWide } = useLayout();
  const names = listDestinations(useSession().user);
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={renderNavigationBar}
      screenLayout={renderFrame}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
    >
      {names.map(name => {
        const screen =
          name === 'Inbox' ? EagerInboxScreen : DESTINATION_SCREENS.get(name);
        return (
          screen && <Tabs.Screen key={name} name={name} component={screen} />
        );
      })}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
