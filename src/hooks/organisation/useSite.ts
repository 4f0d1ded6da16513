import { SITES } from '../../../domain/organisation/Site';
import { useLiveDocument } from '../useLiveDocument';

/** Live, and cached for offline reading. A null `siteId` disables the hook. */
export function useSite(siteId: string | null) {
  return useLiveDocument(SITES, siteId, { isCached: true });
}
