import { useTranslation } from 'react-i18next';
import { hasAnyRole, type Deputy } from '../../../domain/organisation/User';
import { ListRow, Screen, Section, useConfirm } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { PreferenceSections } from './PreferenceSections';
import { ProfileSection } from './ProfileSection';

function DeputyRow({ deputy }: { deputy: Deputy | null }) {
  const { t } = useTranslation('shell');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const subtitle = deputy
    ? t('account.deputyPeriod', {
        name: deputy.userName,
        startDate: formatDate(deputy.startDate),
        endDate: formatDate(deputy.endDate),
      })
    : t('account.noDeputy');
  return (
    <ListRow
      icon="account-switch-outline"
      title={t('account.deputy')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Deputy')}
    />
  );
}

function LicencesRow() {
  const { t } = useTranslation('shell');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="license"
      title={t('licences.title')}
      onPress={() => navigation.navigate('Licences')}
    />
  );
}

function SignOutRow() {
  const { t } = useTranslation(['shell', 'auth']);
  const { signOut } = useSession();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('auth:signOut'),
      destructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      icon="logout"
      title={t('auth:signOut')}
      destructive
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  return (
    <Screen title={t('destinations.Account')}>
      <ProfileSection user={user} />
      {hasAnyRole(user, ['admin', 'manager']) && (
        <Section flush>
          <DeputyRow deputy={user.deputy} />
        </Section>
      )}
      <PreferenceSections />
      <Section flush>
        <LicencesRow />
      </Section>
      <Section flush>
        <SignOutRow />
      </Section>
    </Screen>
  );
}
