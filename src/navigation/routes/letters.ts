import type { AreaRoutes } from '../AreaRoutes';

export type LettersDestinationParams = {
  Dispatch: undefined;
};

export type LettersStackParams = {
  OutgoingComposer: { originalId?: string; letterId?: string } | undefined;
  LetterTemplates: undefined;
};

export const lettersRoutes: AreaRoutes = {};
