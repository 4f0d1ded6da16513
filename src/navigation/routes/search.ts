import type { Figure } from '../../../domain/dashboard/contracts';
import {
  DASHBOARD_ROLES,
  hasAnyRole,
  MAIL_ROLES,
} from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type SearchDestinationParams = {
  Search: undefined;
  Dashboard: undefined;
};

export type SearchStackParams = {
  UnitDashboard: { unitId: string; unitName: string };
  /** Flat, so that it fits a link. `depth: 'unit'` leaves out the units below `unitId`. */
  FigureList: Figure & {
    title: string;
    unitId?: string;
    unitName?: string;
    depth: 'unit' | 'tree';
  };
};

export const searchRoutes: AreaRoutes = {
  destinations: {
    Search: {
      path: 'search',
      isAvailable: user => hasAnyRole(user, MAIL_ROLES),
      load: () =>
        import('../../screens/search/SearchScreen').then(
          module => module.SearchScreen,
        ),
    },
    Dashboard: {
      path: 'dashboard',
      isAvailable: user => hasAnyRole(user, DASHBOARD_ROLES),
      load: () =>
        import('../../screens/dashboard/DashboardScreen').then(
          module => module.DashboardScreen,
        ),
    },
  },
  stack: {
    UnitDashboard: {
      path: 'dashboard/units/:unitId',
      load: () =>
        import('../../screens/dashboard/DashboardScreen').then(
          module => module.UnitDashboardScreen,
        ),
    },
    FigureList: {
      path: 'dashboard/figures/:kind',
      load: () =>
        import('../../screens/dashboard/FigureListScreen').then(
          module => module.FigureListScreen,
        ),
    },
  },
};
