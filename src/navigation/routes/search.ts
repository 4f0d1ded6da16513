import type { AreaRoutes } from '../AreaRoutes';

export type SearchDestinationParams = {
  Search: undefined;
};

export type SearchStackParams = {};

export const searchRoutes: AreaRoutes = {};
