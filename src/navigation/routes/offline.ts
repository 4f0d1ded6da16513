import type { AreaRoutes } from '../AreaRoutes';

export type OfflineStackParams = {
  Queue: undefined;
};

export const offlineRoutes: AreaRoutes = {};
