import type { AreaRoutes } from '../AreaRoutes';

export type ReportsDestinationParams = {
  Dashboard: undefined;
  RegisterBook: undefined;
};

export type ReportsStackParams = {};

export const reportsRoutes: AreaRoutes = {};
