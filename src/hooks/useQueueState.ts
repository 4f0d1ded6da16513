import { useMemo, useSyncExternalStore } from 'react';
import { useQueue } from '../context/QueueContext';
import type { QueueState } from '../sync/OfflineQueue';
import type { QueueEntry, QueueKind } from '../sync/QueueEntry';

export function useQueueState(): QueueState {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

/** The unsent entries of one kind, in sending order. `Payload` is what that kind saves. */
export function useQueueEntries<Payload>(
  kind: QueueKind,
): QueueEntry<Payload>[] {
  const { entries } = useQueueState();
  return useMemo(
    () =>
      entries.filter(
        (entry): entry is QueueEntry<Payload> => entry.kind === kind,
      ),
    [entries, kind],
  );
}
