import { hasRole } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type LettersDestinationParams = {
  Dispatch: undefined;
};

export type LettersStackParams = {
  OutgoingComposer: { originalId?: string; letterId?: string } | undefined;
  LetterTemplates: undefined;
  LetterTemplateEditor: { templateId?: string } | undefined;
};

export const lettersRoutes: AreaRoutes = {
  destinations: {
    Dispatch: {
      path: 'dispatch',
      isAvailable: user => hasRole(user, 'clerk'),
      load: async () =>
        (await import('../../screens/letters/DispatchScreen')).DispatchScreen,
    },
  },
  stack: {
    OutgoingComposer: {
      path: 'compose',
      load: async () =>
        (await import('../../screens/letters/OutgoingComposerScreen'))
          .OutgoingComposerScreen,
    },
    LetterTemplates: {
      path: 'letter-templates',
      load: async () =>
        (await import('../../screens/letters/LetterTemplatesScreen'))
          .LetterTemplatesScreen,
    },
    LetterTemplateEditor: {
      path: 'letter-templates/edit',
      load: async () =>
        (await import('../../screens/letters/LetterTemplateEditorScreen'))
          .LetterTemplateEditorScreen,
    },
  },
};
