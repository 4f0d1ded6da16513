import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../../hooks/useAppNavigation';
import { buildUnitSearch } from '../../../repositories/organisation/unitRepository';
import { SearchPane, SearchResults, type PaneProps } from '../SearchPane';
import { UnitRow } from './UnitRow';
import { UnitTree } from './UnitTree';

export function UnitsPane({ onBack }: PaneProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { siteIds } = useSession().user;
  const renderList = (searchText: string) =>
    searchText ? (
      <SearchResults
        search={buildUnitSearch({ siteIds, includesRetired: true }, searchText)}
        renderRow={unit => (
          <UnitRow unit={unit} showsSite={siteIds.length > 1} />
        )}
      />
    ) : (
      <UnitTree />
    );
  return (
    <SearchPane
      title={t('menu.Units.title')}
      searchLabel={t('units.search')}
      addLabel={t('units.add')}
      onAdd={() => navigation.navigate('UnitEditor')}
      onBack={onBack}
      renderList={renderList}
    />
  );
}

export function UnitsScreen({ navigation }: ScreenProps<'Units'>) {
  return <UnitsPane onBack={navigation.goBack} />;
}
