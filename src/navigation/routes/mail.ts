import { hasAnyRole, MAIL_ROLES } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type MailDestinationParams = {
  Inbox: undefined;
};

export type MailStackParams = {
  MailDetail: { mailId: string; followsRegistration?: boolean };
  CorrectMail: { mailId: string };
  RegisterMail: { queueEntryId?: string } | undefined;
};

export const mailRoutes: AreaRoutes = {
  destinations: {
    Inbox: {
      path: 'inbox',
      isAvailable: user => hasAnyRole(user, MAIL_ROLES),
      load: () =>
        import('../../screens/mail/InboxScreen').then(
          module => module.InboxScreen,
        ),
    },
  },
  stack: {
    MailDetail: {
      path: 'mail/:mailId',
      load: () =>
        import('../../screens/mail/MailDetailScreen').then(
          module => module.MailDetailScreen,
        ),
    },
    CorrectMail: {
      path: 'mail/:mailId/correct',
      load: () =>
        import('../../screens/mail/CorrectMailScreen').then(
          module => module.CorrectMailScreen,
        ),
    },
    RegisterMail: {
      path: 'register-mail',
      load: () =>
        import('../../screens/mail/RegisterMailScreen').then(
          module => module.RegisterMailScreen,
        ),
    },
  },
};
