import type { AreaRoutes } from '../AreaRoutes';

export type AuthDestinationParams = {
  Account: undefined;
};

export const authRoutes: AreaRoutes = {
  destinations: {
    Account: {
      path: 'account',
      isAvailable: () => true,
      load: () =>
        import('../../screens/account/AccountScreen').then(
          module => module.AccountScreen,
        ),
    },
  },
};
