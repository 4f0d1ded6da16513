import { UNITS } from '../../../domain/organisation/Unit';
import { useLiveDocument } from '../useLiveDocument';

/** Live, and cached for offline reading. A null `unitId` disables the hook. */
export function useUnit(unitId: string | null) {
  return useLiveDocument(UNITS, unitId, { isCached: true });
}
