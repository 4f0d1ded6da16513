import type { AreaRoutes } from '../AreaRoutes';

export type CorrespondentsDestinationParams = {
  Correspondents: undefined;
};

export type CorrespondentsStackParams = {};

export const correspondentsRoutes: AreaRoutes = {};
