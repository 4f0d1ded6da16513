import { DomainError } from '../../../domain/common/DomainError';
import { useSession } from '../../context/SessionContext';
import { useSite } from '../organisation/useSite';
import { useUnit } from '../organisation/useUnit';

/** The site of the user's unit, whose calendar and currency apply to their forms. */
export function useOwnSite() {
  const { unitId } = useSession().user;
  const unit = useUnit(unitId);
  const site = useSite(unit.data?.siteId ?? null);
  const unitError = unitId ? unit.error : new DomainError('forms.noUnit');
  return unitError ? { ...site, error: unitError, retry: unit.retry } : site;
}
