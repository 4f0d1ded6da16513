import { useSession } from '../../context/SessionContext';
import {
  buildTrayQuery,
  buildWaitingSinceQuery,
} from '../../repositories/intakeRepository';
import { useLiveQuery } from '../useLiveQuery';

/** The letters of a batch share one `receivedAt`, so those already skipped are read too. */
const LOOK_AHEAD_COUNT = 8;

/** The waiting entry after this one. After the last comes the oldest, and null when no other waits. */
export function useNextEntryId(
  entryId: string,
  receivedAt: number,
): string | null {
  const { user } = useSession();
  const { data: later = [] } = useLiveQuery(
    buildWaitingSinceQuery(user, receivedAt),
    { limit: LOOK_AHEAD_COUNT },
  );
  const { data: oldest = [] } = useLiveQuery(buildTrayQuery(user, 'waiting'), {
    limit: 2,
  });
  const next =
    later.find(entry => entry.receivedAt > receivedAt || entry.id > entryId) ??
    oldest.find(entry => entry.id !== entryId);
  return next?.id ?? null;
}
