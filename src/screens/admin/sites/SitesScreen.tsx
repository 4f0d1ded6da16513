import { useTranslation } from 'react-i18next';
import type { Site } from '../../../../domain/organisation/Site';
import { Chip, IconCircle, ListRow } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../../hooks/useAppNavigation';
import { buildSiteSearch } from '../../../repositories/organisation/siteRepository';
import { SearchPane, SearchResults, type PaneProps } from '../SearchPane';
import { formatTimeZone } from './TimeZoneField';

export function SitesPane({ onBack }: PaneProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { siteIds } = useSession().user;
  const renderRow = (site: Site) => (
    <ListRow
      title={site.name}
      subtitle={`${site.code} · ${formatTimeZone(site.timeZone)}`}
      leading={<IconCircle icon="office-building-outline" />}
      trailing={site.active ? undefined : <Chip label={t('sites.inactive')} />}
      onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
    />
  );
  const empty = {
    icon: 'office-building-outline',
    title: t('sites.emptyTitle'),
    message: t('sites.emptyMessage'),
  } as const;
  return (
    <SearchPane
      title={t('menu.Sites.title')}
      searchLabel={t('sites.search')}
      addLabel={t('sites.add')}
      onAdd={() => navigation.navigate('SiteEditor')}
      onBack={onBack}
      renderList={searchText => (
        <SearchResults
          search={buildSiteSearch(
            { siteIds, includesInactive: true },
            searchText,
          )}
          renderRow={renderRow}
          empty={searchText ? undefined : empty}
        />
      )}
    />
  );
}

export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  return <SitesPane onBack={navigation.goBack} />;
}
