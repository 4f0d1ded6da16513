import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Screen,
  SplitView,
  type ScreenProps,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import type { ResultPages } from '../../hooks/useResultPages';
import { MailDetailPane } from '../mail/MailDetailPane';
import { ResultList, type ResultListProps } from './ResultList';

interface ResultSplitViewProps
  extends
    Pick<ScreenProps, 'title' | 'subtitle' | 'onBack' | 'actions'>,
    Pick<ResultListProps, 'empty' | 'highlightTokens'> {
  results: ResultPages;
  /** Stays above the list. */
  controls?: ReactNode;
}

/** A list of results, with the chosen item beside it in a wide window. */
export function ResultSplitView({
  results,
  controls,
  empty,
  highlightTokens,
  ...screenProps
}: ResultSplitViewProps) {
  const { t } = useTranslation('mail');
  const navigation = useAppNavigation();
  const pane = useDetailPane<string>(mailId =>
    navigation.navigate('MailDetail', { mailId }),
  );
  const handleDeleted = () => {
    pane.closePane();
    results.refresh();
  };
  return (
    <SplitView
      keepSecondary={pane.coversList}
      primary={
        <Screen {...screenProps} scroll={false}>
          {controls}
          <ResultList
            results={results}
            empty={empty}
            highlightTokens={highlightTokens}
            openMailId={pane.selectedItem}
            onOpenMail={pane.openItem}
          />
        </Screen>
      }
      secondary={
        pane.selectedItem ? (
          <MailDetailPane
            mailId={pane.selectedItem}
            onBack={pane.coversList ? pane.closePane : undefined}
            onDeleted={handleDeleted}
          />
        ) : (
          <EmptyState
            icon="email-open-outline"
            tone="neutral"
            title={t('inbox.noSelection')}
            message={t('inbox.noSelectionHint')}
          />
        )
      }
    />
  );
}
