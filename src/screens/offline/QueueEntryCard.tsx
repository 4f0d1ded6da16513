import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueueEntryRow } from '../../components/offline/QueueEntryRow';
import { Button, IconButton, Row, Text, useConfirm } from '../../components/ui';
import { useQueue } from '../../context/QueueContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueState } from '../../hooks/useQueueState';
import { useErrorText } from '../../i18n/useErrorText';
import type { QueueEntry } from '../../sync/QueueEntry';

/** A waiting entry may already have reached the server, so only a failed one can be edited or discarded. */
function FailedEntryButtons({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation(['offline', 'common']);
  const navigation = useAppNavigation();
  const queue = useQueue();
  const confirm = useConfirm();

  function editEntry() {
    if (entry.kind === 'registration') {
      navigation.navigate('RegisterMail', { queueEntryId: entry.id });
    } else {
      navigation.navigate('FormEditor', { formId: entry.id });
    }
  }

  async function discardEntry() {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await queue.removeEntry(entry.id);
    }
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('common:actions.edit')}
        onPress={editEntry}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common:discard.confirm')}
        onPress={discardEntry}
      />
    </>
  );
}

/** An unsent entry, with the cause of its last failure and what the user can do about it. */
export function QueueEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { describeCode, describeDetails } = useErrorText();
  const queue = useQueue();
  const isOnline = useIsOnline();
  const isSending = useQueueState().sendingId === entry.id;
  const retry = useMutation({
    mutationFn: (id: string) => queue.retryEntry(id),
  });
  const isFailed = entry.status === 'failed';
  const error = isFailed || (isOnline && !isSending) ? entry.error : null;
  return (
    <QueueEntryRow entry={entry} isSending={isSending}>
      {error && (
        <>
          <Text variant="bodySmall" color={isFailed ? 'danger' : 'secondary'}>
            {retry.isError
              ? describeCode('offline.storageFull')
              : describeDetails(error)}
          </Text>
          <Row wrap>
            <Button
              icon="refresh"
              label={t('actions.retry')}
              onPress={() => retry.mutate(entry.id)}
            />
            {isFailed && <FailedEntryButtons entry={entry} />}
          </Row>
        </>
      )}
    </QueueEntryRow>
  );
}
