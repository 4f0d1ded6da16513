import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/organisation/User';
import { Avatar, Chip, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../theme/useLayout';
import { useDescribeUser } from '../../organisation/UserPicker';

export function UserRow({ user }: { user: User }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const describeUser = useDescribeUser();
  return (
    <ListRow
      title={user.displayName}
      subtitle={
        isWide ? `${describeUser(user)} · ${user.email}` : describeUser(user)
      }
      leading={<Avatar name={user.displayName} />}
      trailing={user.active ? undefined : <Chip label={t('users.inactive')} />}
      onPress={() => navigation.navigate('UserEditor', { userId: user.id })}
    />
  );
}
