import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { AuthFrame } from './AuthFrame';

interface ProfileUnavailableScreenProps {
  onRetry(): void;
  onSignOut(): void;
}

export function ProfileUnavailableScreen({
  onRetry,
  onSignOut,
}: ProfileUnavailableScreenProps) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <AuthFrame
      title={t('profileUnavailable')}
      message={t('common:errors.unavailable')}
    >
      <Button label={t('common:actions.retry')} onPress={onRetry} />
      <Button variant="text" label={t('signOut')} onPress={onSignOut} />
    </AuthFrame>
  );
}
