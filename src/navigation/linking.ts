import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../hooks/useAppNavigation';
import { DESTINATION_ROUTES, STACK_ROUTES } from './routeTable';

function getPathsByName(routes: Record<string, { path: string }>) {
  return Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [name, path]),
  );
}

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['chancery://'],
  config: {
    // Puts Home below a linked screen, so that Back has a target.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: { ...getPathsByName(DESTINATION_ROUTES), More: 'more' },
      },
      ...getPathsByName(STACK_ROUTES),
    },
  },
};
