import { useSession } from '../../context/SessionContext';
import { buildTrayQuery } from '../../repositories/intakeRepository';
import { useCappedCount } from '../useCappedCount';

export function useTrayCount(): number | undefined {
  return useCappedCount(buildTrayQuery(useSession().user, 'waiting'));
}
