import type { ReactNode } from 'react';
import { Screen, SplitView, type ScreenProps } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import { useRefreshOnMailChange } from '../../hooks/useRefreshOnMailChange';
import type { ResultPages } from '../../hooks/useResultPages';
import { SelectedMailPane } from '../mail/SelectedMailPane';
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
  const navigation = useAppNavigation();
  const pane = useDetailPane<string>(mailId =>
    navigation.navigate('MailDetail', { mailId }),
  );
  const openHit = results.items.find(
    hit => hit.summary.id === pane.selectedItem,
  );
  useRefreshOnMailChange(openHit?.summary, results.refresh);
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
      secondary={<SelectedMailPane pane={pane} onDeleted={handleDeleted} />}
    />
  );
}
