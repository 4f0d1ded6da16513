import { useTranslation } from 'react-i18next';
import { QueueEntryRow } from '../../components/offline/QueueEntryRow';
import { Button, Stack } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueueEntries, useQueueState } from '../../hooks/useQueueState';

const MAX_ROW_COUNT = 3;

/** The newest registrations that have no reference yet, for the top of the inbox. */
export function PendingRegistrations() {
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const { sendingId } = useQueueState();
  const entries = useQueueEntries('registration');
  if (entries.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      {entries
        .slice(-MAX_ROW_COUNT)
        .reverse()
        .map(entry => (
          <QueueEntryRow
            key={entry.id}
            entry={entry}
            isSending={entry.id === sendingId}
            onPress={() =>
              navigation.navigate('QueuedMail', { entryId: entry.id })
            }
          />
        ))}
      {entries.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('showAll', { total: entries.length })}
          onPress={() => navigation.navigate('Queue')}
        />
      )}
    </Stack>
  );
}
