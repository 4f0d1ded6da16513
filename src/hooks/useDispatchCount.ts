import { useSession } from '../context/SessionContext';
import { buildDispatchQuery } from '../repositories/letterRepository';
import { useCappedCount } from './useCappedCount';

export function useDispatchCount(): number | undefined {
  return useCappedCount(buildDispatchQuery(useSession().user));
}
