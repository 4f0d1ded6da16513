import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { AuthFrame } from './AuthFrame';

export function NotEnabledScreen({ onSignOut }: { onSignOut(): void }) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <AuthFrame
      title={t('common:errors.accountNotEnabled')}
      message={t('notEnabledHint')}
    >
      <Button
        variant="outline"
        icon="logout"
        label={t('signOut')}
        onPress={onSignOut}
      />
    </AuthFrame>
  );
}
