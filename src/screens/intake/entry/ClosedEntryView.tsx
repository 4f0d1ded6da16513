import { useTranslation } from 'react-i18next';
import {
  getClosedEntryError,
  type ClosedIntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { EmptyState, Screen } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useErrorText } from '../../../i18n/useErrorText';
import { useNextEntry } from './useNextEntry';

export function ClosedEntryView({ entry }: { entry: ClosedIntakeEntry }) {
  const { t } = useTranslation('intake');
  const { describeError } = useErrorText();
  const navigation = useAppNavigation();
  const { hasNext, openNext } = useNextEntry({ id: entry.id, receivedAt: 0 });
  return (
    <Screen title={t('entry.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('entry.gone')}
        message={describeError(getClosedEntryError(entry))}
        action={{
          label: t(hasNext ? 'entry.next' : 'entry.backToTray'),
          onPress: openNext,
        }}
      />
    </Screen>
  );
}
