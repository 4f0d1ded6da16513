import { hasAnyRole, REGISTER_ROLES } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type ReportsDestinationParams = {
  RegisterBook: undefined;
};

export type ReportsStackParams = {};

export const reportsRoutes: AreaRoutes = {
  destinations: {
    RegisterBook: {
      path: 'register-book',
      isAvailable: user => hasAnyRole(user, REGISTER_ROLES),
      load: () =>
        import('../../screens/reports/RegisterBookScreen').then(
          module => module.RegisterBookScreen,
        ),
    },
  },
};
