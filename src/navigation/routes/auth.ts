import type { AreaRoutes } from '../AreaRoutes';

export type AuthDestinationParams = {
  Account: undefined;
};

export type AuthStackParams = {
  Licences: undefined;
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
  stack: {
    Licences: {
      path: 'licences',
      load: () =>
        import('../../screens/account/LicencesScreen').then(
          module => module.LicencesScreen,
        ),
    },
  },
};
