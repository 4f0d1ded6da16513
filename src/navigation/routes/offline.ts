import type { AreaRoutes } from '../AreaRoutes';

export type OfflineStackParams = {
  Queue: undefined;
  QueuedMail: { entryId: string };
};

export const offlineRoutes: AreaRoutes = {
  stack: {
    Queue: {
      path: 'queue',
      load: () =>
        import('../../screens/offline/QueueScreen').then(
          module => module.QueueScreen,
        ),
    },
    QueuedMail: {
      path: 'queue/:entryId',
      load: () =>
        import('../../screens/offline/QueuedMailScreen').then(
          module => module.QueuedMailScreen,
        ),
    },
  },
};
