import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { MailDetailPane } from './MailDetailPane';

export function MailDetailScreen({
  navigation,
  route,
}: ScreenProps<'MailDetail'>) {
  const { t } = useTranslation('mail');
  const { mailId, followsRegistration } = route.params;
  const headerActions = followsRegistration && (
    <Button
      variant="text"
      icon="plus"
      label={t('register.next')}
      accessibilityLabel={t('receipt.registerAnother')}
      onPress={() => navigation.replace('RegisterMail')}
    />
  );
  return (
    <MailDetailPane
      mailId={mailId}
      headerActions={headerActions}
      onBack={navigation.goBack}
      onDeleted={navigation.goBack}
    />
  );
}
