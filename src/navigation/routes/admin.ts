import type { AreaRoutes } from '../AreaRoutes';

export type AdminDestinationParams = {
  Admin: undefined;
};

export type AdminStackParams = {};

export const adminRoutes: AreaRoutes = {};
