import { useTranslation } from 'react-i18next';
import {
  Notice,
  PagedList,
  Screen,
  Stack,
  useConfirm,
} from '../../components/ui';
import { useQueue } from '../../context/QueueContext';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useQueueState } from '../../hooks/useQueueState';
import type { QueueRecord, SentEntry } from '../../sync/QueueEntry';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { QueueEntryCard } from './QueueEntryCard';
import { SentEntryRow } from './SentEntryRow';

function SentNotice({ sentEntries }: { sentEntries: SentEntry[] }) {
  const { t } = useTranslation(['offline', 'common']);
  const queue = useQueue();
  const confirm = useConfirm();

  async function clearSentEntries() {
    const isConfirmed = await confirm({
      title: t('clearSent.title'),
      message: t('clearSent.message'),
      confirmLabel: t('common:actions.clear'),
    });
    if (isConfirmed) {
      await Promise.all(sentEntries.map(({ id }) => queue.removeEntry(id)));
    }
  }

  return (
    <Notice
      tone="success"
      message={t('sentHint', { count: sentEntries.length })}
      action={{ label: t('common:actions.done'), onPress: clearSentEntries }}
    />
  );
}

export function QueueScreen({ navigation }: ScreenProps<'Queue'>) {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const { isLoaded, entries, sentEntries } = useQueueState();
  const renderRecord = (record: QueueRecord) =>
    record.status === 'sent' ? (
      <Stack gap="sm">
        {record === sentEntries[0] && <SentNotice sentEntries={sentEntries} />}
        <SentEntryRow entry={record} />
      </Stack>
    ) : (
      <QueueEntryCard key={record.id} entry={record} />
    );
  return (
    <Screen
      title={t('queue.title')}
      subtitle={t('queue.subtitle')}
      onBack={navigation.goBack}
      scroll={false}
    >
      <Stack fill style={styles.column}>
        <PagedList<QueueRecord>
          list={{ items: [...entries, ...sentEntries], isLoading: !isLoaded }}
          getKey={record => record.id}
          renderItem={renderRecord}
          empty={{
            icon: 'cloud-check-outline',
            title: t('queue.emptyTitle'),
            message: t('queue.emptyMessage'),
          }}
        />
      </Stack>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
}));
