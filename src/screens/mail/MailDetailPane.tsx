import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useDismissCopyOnOpen } from '../../hooks/useDismissCopyOnOpen';
import {
  useMailRecord,
  type MailRecordResult,
} from '../../hooks/useMailRecord';
import { useFormatters } from '../../i18n/useFormatters';
import { MailDetailContent } from './detail/MailDetailContent';
import { useMailActions } from './detail/useMailActions';

interface MailDetailPaneProps {
  mailId: string;
  headerActions?: ReactNode;
  /** Adds a back button. */
  onBack?: () => void;
  /** Called after the user deletes the item. */
  onDeleted?: () => void;
}

function MissingRecord({
  result: { error, retry },
  hasMoved,
}: {
  result: MailRecordResult;
  hasMoved: boolean;
}) {
  const { t } = useTranslation('mail');
  if (!error) {
    return <SkeletonList rowCount={3} />;
  }
  if (error.kind !== 'denied' && error.kind !== 'notFound') {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return hasMoved ? (
    <EmptyState
      icon="check"
      title={t('detail.handedOn')}
      message={t('detail.handedOnHint')}
    />
  ) : (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t('detail.unreadable')}
      message={t('detail.unreadableHint')}
    />
  );
}

function MailDetail({
  mailId,
  headerActions,
  onBack,
  onDeleted,
}: MailDetailPaneProps) {
  const { t } = useTranslation(['mail', 'common']);
  const { formatDateTime } = useFormatters();
  const result = useMailRecord(mailId);
  const { actionBar, sheet, hasMoved } = useMailActions(result, () =>
    onDeleted?.(),
  );
  const { record, cachedAt, retry } = result;
  const item = record?.item;
  useDismissCopyOnOpen(result.isLive ? item : undefined);
  return (
    <>
      <Screen
        compact
        fullWidth
        title={item?.reference ?? t('detail.title')}
        subtitle={
          item &&
          `${t(`direction.${item.direction}`)} · ${t(`channel.${item.channel}`)}`
        }
        onBack={onBack}
        actions={headerActions}
        footer={actionBar}
      >
        {record && cachedAt !== null && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message={t('detail.readOnly', { time: formatDateTime(cachedAt) })}
            action={{ label: t('common:actions.retry'), onPress: retry }}
          />
        )}
        {record ? (
          <MailDetailContent record={record} />
        ) : (
          <MissingRecord result={result} hasMoved={hasMoved} />
        )}
      </Screen>
      {sheet}
    </>
  );
}

/** Mail Detail as a screen or as a SplitView pane. Another `mailId` resets its state. */
export function MailDetailPane(props: MailDetailPaneProps) {
  return <MailDetail key={props.mailId} {...props} />;
}
