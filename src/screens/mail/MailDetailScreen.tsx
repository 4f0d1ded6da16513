import type { ScreenProps } from '../../hooks/useAppNavigation';
import { MailDetailPane } from './MailDetailPane';

export function MailDetailScreen({
  navigation,
  route,
}: ScreenProps<'MailDetail'>) {
  return (
    <MailDetailPane
      mailId={route.params.mailId}
      onBack={navigation.goBack}
      onDeleted={navigation.goBack}
    />
  );
}
