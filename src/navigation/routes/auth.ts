import type { AreaRoutes } from '../AreaRoutes';

export type AuthDestinationParams = {
  Account: undefined;
};

export const authRoutes: AreaRoutes = {};
