import { hasRole } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type IntakeDestinationParams = {
  Intake: undefined;
};

export type IntakeStackParams = {
  IntakeEntry: { entryId: string };
  BatchEditor: { batchId: string };
  SeparatorSheet: undefined;
  MailSources: undefined;
  MailSourceEditor: { sourceId?: string } | undefined;
  RoutingRules: undefined;
};

export const intakeRoutes: AreaRoutes = {
  destinations: {
    Intake: {
      path: 'intake',
      isAvailable: user => hasRole(user, 'clerk'),
      load: () =>
        import('../../screens/intake/IntakeScreen').then(
          module => module.IntakeScreen,
        ),
    },
  },
  stack: {
    IntakeEntry: {
      path: 'intake/entries/:entryId',
      load: () =>
        import('../../screens/intake/IntakeEntryScreen').then(
          module => module.IntakeEntryScreen,
        ),
    },
    BatchEditor: {
      path: 'intake/batches/:batchId',
      load: () =>
        import('../../screens/intake/BatchEditorScreen').then(
          module => module.BatchEditorScreen,
        ),
    },
    SeparatorSheet: {
      path: 'intake/separator',
      load: () =>
        import('../../screens/intake/SeparatorSheetScreen').then(
          module => module.SeparatorSheetScreen,
        ),
    },
    MailSources: {
      path: 'admin/mailboxes',
      load: () =>
        import('../../screens/intake/MailSourcesScreen').then(
          module => module.MailSourcesScreen,
        ),
    },
    MailSourceEditor: {
      path: 'admin/mailbox',
      load: () =>
        import('../../screens/intake/MailSourceEditorScreen').then(
          module => module.MailSourceEditorScreen,
        ),
    },
    RoutingRules: {
      path: 'admin/routing-rules',
      load: () =>
        import('../../screens/intake/RoutingRulesScreen').then(
          module => module.RoutingRulesScreen,
        ),
    },
  },
};
