import { USERS } from '../../../domain/organisation/User';
import { useLiveDocument } from '../useLiveDocument';

/** Live, and cached for offline reading. A null `userId` disables the hook. */
export function useUser(userId: string | null) {
  return useLiveDocument(USERS, userId, { isCached: true });
}
