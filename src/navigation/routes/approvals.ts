import type { CalendarDate } from '../../../domain/common/calendar';
import { hasAnyRole } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type ApprovalsDestinationParams = {
  Approvals: undefined;
};

export type ApprovalsStackParams = {
  Deputy: { startDate?: CalendarDate; endDate?: CalendarDate } | undefined;
};

export const approvalsRoutes: AreaRoutes = {
  destinations: {
    Approvals: {
      path: 'approvals',
      isAvailable: user =>
        hasAnyRole(user, ['manager', 'admin']) ||
        Object.values(user.deputyFor).some(
          period => period.endsAt > Date.now(),
        ),
      load: () =>
        import('../../screens/approvals/ApprovalsScreen').then(
          module => module.ApprovalsScreen,
        ),
    },
  },
  stack: {
    Deputy: {
      path: 'deputy',
      load: () =>
        import('../../screens/approvals/DeputyScreen').then(
          module => module.DeputyScreen,
        ),
    },
  },
};
