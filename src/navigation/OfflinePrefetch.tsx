import { hasRole } from '../../domain/organisation/User';
import { useSession } from '../context/SessionContext';
import { useActiveTemplates } from '../hooks/forms/useActiveTemplates';
import { useOwnSite } from '../hooks/forms/useOwnSite';
import { useOrganisationSettings } from '../hooks/organisation/useOrganisationSettings';
import { useSite } from '../hooks/organisation/useSite';
import { useUnitCacheRefresh } from '../hooks/organisation/useUnitChoices';

function RegistrationPrefetch() {
  useUnitCacheRefresh();
  useSite(useSession().user.siteIds[0] ?? null);
  useOrganisationSettings();
  return null;
}

/** Caches what a screen needs offline, before the user has ever opened it. */
export function OfflinePrefetch() {
  useActiveTemplates();
  useOwnSite();
  return hasRole(useSession().user, 'clerk') && <RegistrationPrefetch />;
}
