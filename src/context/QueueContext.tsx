import { useEffect, useMemo, type PropsWithChildren } from 'react';
import type { Adapters } from '../services/Adapters';
import { useAdapters } from '../services/AdaptersContext';
import { OfflineQueue } from '../sync/OfflineQueue';
import type { QueueSender } from '../sync/QueueSender';
import type { QueueClients } from '../usecases/queue/QueueHandler';
import { useApi } from './ApiContext';
import { createRequiredContext } from './createRequiredContext';
import { useFirestore } from './FirebaseContext';
import { useSession } from './SessionContext';

const [QueueContext, useQueue] =
  createRequiredContext<OfflineQueue>('QueueContext');
export { useQueue };

/** Keeps the senders and their schemas out of the app's start-up. */
function createLazySender(
  adapters: Adapters,
  clients: QueueClients,
): QueueSender {
  async function loadSender() {
    const { createQueueSender } =
      await import('../usecases/queue/createQueueSender');
    return createQueueSender(adapters, clients);
  }
  return {
    uploadFile: async (file, options) =>
      (await loadSender()).uploadFile(file, options),
    submitEntry: async submission =>
      (await loadSender()).submitEntry(submission),
  };
}

/** Runs the signed-in user's queue for as long as their session lasts. */
export function QueueProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const api = useApi();
  const firestore = useFirestore();
  const userId = useSession().user.id;
  const queue = useMemo(
    () =>
      new OfflineQueue(
        adapters,
        userId,
        createLazySender(adapters, { api, firestore }),
      ),
    [adapters, userId, api, firestore],
  );
  useEffect(() => {
    queue.start();
    return () => queue.stop();
  }, [queue]);
  return <QueueContext value={queue}>{children}</QueueContext>;
}
