import type { AreaRoutes } from '../AreaRoutes';

export type ReportsDestinationParams = {
  RegisterBook: undefined;
};

export type ReportsStackParams = {};

export const reportsRoutes: AreaRoutes = {};
