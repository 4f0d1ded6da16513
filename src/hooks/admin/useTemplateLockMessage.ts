import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { buildSiteSearch } from '../../repositories/organisation/siteRepository';
import { useCappedCount } from '../useCappedCount';

/** Tells an admin of only some sites, before they type, that the server will refuse the save. */
export function useTemplateLockMessage(): string | false {
  const { t } = useTranslation('admin');
  const { siteIds } = useSession().user;
  const siteCount = useCappedCount(
    buildSiteSearch({ includesInactive: true }, '').listQuery,
  );
  return siteIds.length < (siteCount ?? 0) && t('errors.needsEverySite');
}
