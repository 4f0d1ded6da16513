import { hasAnyRole, MAIL_ROLES } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type CorrespondentsDestinationParams = {
  Correspondents: undefined;
};

export type CorrespondentsStackParams = {
  CorrespondentDetail: { correspondentId: string };
};

export const correspondentsRoutes: AreaRoutes = {
  destinations: {
    Correspondents: {
      path: 'correspondents',
      isAvailable: user => hasAnyRole(user, MAIL_ROLES),
      load: () =>
        import('../../screens/correspondents/CorrespondentsScreen').then(
          module => module.CorrespondentsScreen,
        ),
    },
  },
  stack: {
    CorrespondentDetail: {
      path: 'correspondents/:correspondentId',
      load: () =>
        import('../../screens/correspondents/CorrespondentDetailScreen').then(
          module => module.CorrespondentDetailScreen,
        ),
    },
  },
};
