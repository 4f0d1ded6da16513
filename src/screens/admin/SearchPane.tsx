import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FloatingButton,
  PagedList,
  Screen,
  SearchField,
  Stack,
  type EmptyStateProps,
} from '../../components/ui';
import { useNameSearch } from '../../hooks/admin/useNameSearch';
import type {
  NamedRow,
  NameSearch,
} from '../../repositories/organisation/nameSearch';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useSearchText } from './useSearchText';
import { UnfinishedJobs } from './UnfinishedJobs';

export interface PaneProps {
  /** Set when the pane is a stacked screen. */
  onBack?(): void;
}

interface SearchPaneProps extends PaneProps {
  title: string;
  searchLabel: string;
  addLabel: string;
  onAdd(): void;
  renderList(searchText: string): ReactNode;
}

/** The frame of an admin list: a search field, the list and an add button. */
export function SearchPane({
  title,
  searchLabel,
  addLabel,
  onAdd,
  onBack,
  renderList,
}: SearchPaneProps) {
  const styles = useStyles();
  const { searchText, fieldProps } = useSearchText();
  return (
    <Screen compact title={title} onBack={onBack} scroll={false}>
      <Stack gap="sm" style={styles.header}>
        <SearchField label={searchLabel} {...fieldProps} />
        <UnfinishedJobs />
      </Stack>
      {renderList(searchText)}
      <FloatingButton label={addLabel} onPress={onAdd} />
    </Screen>
  );
}

interface SearchResultsProps<Row extends NamedRow> {
  search: NameSearch<Row>;
  renderRow(row: Row): ReactElement;
  /** Replaces "No matches". */
  empty?: EmptyStateProps;
}

export function SearchResults<Row extends NamedRow>({
  search,
  renderRow,
  empty,
}: SearchResultsProps<Row>) {
  const { t } = useTranslation();
  return (
    <PagedList
      flush
      hasFloatingButton
      list={useNameSearch(search)}
      getKey={row => row.id}
      renderItem={renderRow}
      empty={
        empty ?? {
          icon: 'magnify',
          tone: 'neutral',
          title: t('list.noMatches'),
          message: t('list.noMatchesHint'),
        }
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
}));
