import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '../../components/mail/HighlightedText';
import { MailRow } from '../../components/mail/MailRow';
import {
  Notice,
  PagedList,
  Stack,
  Text,
  type EmptyStateProps,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { ResultPages } from '../../hooks/useResultPages';

export interface ResultListProps {
  results: ResultPages;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and also shows when there are none. */
  header?: ReactNode;
  /** Replaces the count of results. */
  caption?: string;
  highlightTokens?: string[];
  openMailId: string | null;
  onOpenMail: (mailId: string) => void;
}

export function ResultList({
  results,
  empty,
  header,
  caption,
  highlightTokens = [],
  openMailId,
  onOpenMail,
}: ResultListProps) {
  const { t } = useTranslation('search');
  const now = useNow();
  const { items, hasMore, isBudgetExhausted } = results;
  const pausedState = {
    title: t('paused.title'),
    message: t('paused.message'),
    action: {
      label: t('paused.continue'),
      busy: results.isLoadingMore,
      onPress: results.loadMore,
    },
  };
  const status = isBudgetExhausted ? (
    <Notice {...pausedState} />
  ) : (
    <Text role="status" variant="label" color="muted">
      {caption ??
        t(hasMore ? 'firstResults' : 'results', { count: items.length })}
    </Text>
  );
  return (
    <PagedList
      list={{ ...results, hasMore: hasMore && !isBudgetExhausted }}
      getKey={hit => hit.summary.id}
      header={
        <Stack>
          {header}
          {items.length > 0 && status}
        </Stack>
      }
      empty={
        isBudgetExhausted
          ? { icon: 'pause-circle-outline', ...pausedState }
          : empty
      }
      renderItem={({ summary, snippet }) => (
        <MailRow
          mail={summary}
          now={now}
          assigneeName={summary.assigneeName}
          highlightTokens={highlightTokens}
          active={summary.id === openMailId}
          onPress={() => onOpenMail(summary.id)}
        >
          {snippet ? (
            <Text variant="bodySmall" color="muted" numberOfLines={3}>
              <HighlightedText text={snippet} tokens={highlightTokens} />
            </Text>
          ) : null}
        </MailRow>
      )}
    />
  );
}
