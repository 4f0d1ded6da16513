import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../../hooks/useAppNavigation';
import { buildUserListSearch } from '../../../repositories/organisation/userRepository';
import { SearchPane, SearchResults, type PaneProps } from '../SearchPane';
import { UserRow } from './UserRow';

export function UsersPane({ onBack }: PaneProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { siteIds } = useSession().user;
  return (
    <SearchPane
      title={t('menu.Users.title')}
      searchLabel={t('users.search')}
      addLabel={t('users.add')}
      onAdd={() => navigation.navigate('UserEditor')}
      onBack={onBack}
      renderList={searchText => (
        <SearchResults
          search={buildUserListSearch(siteIds, searchText)}
          renderRow={user => <UserRow user={user} />}
        />
      )}
    />
  );
}

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  return <UsersPane onBack={navigation.goBack} />;
}
