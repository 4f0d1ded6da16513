import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ErrorNotice } from './Notice';
import { SkeletonList } from './Skeleton';

export interface PagedItems<Item> {
  items: readonly Item[];
  /** True until the first page has arrived. */
  isLoading: boolean;
  error?: unknown;
  hasMore?: boolean;
  isLoadingMore?: boolean;
  loadMore?: () => void;
  isRefreshing?: boolean;
  /** Pull to refresh, and Retry after an error. */
  refresh?: () => void;
}

interface PagedListProps<Item> {
  list: PagedItems<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement | null;
  /** For rows that have their own padding, such as ListRow. */
  flush?: boolean;
  hasFloatingButton?: boolean;
  /** Centres the rows at a readable width, for a list that has a tablet screen to itself. */
  readable?: boolean;
}

function ListPlaceholder({
  list,
  empty,
  flush,
}: Pick<PagedListProps<unknown>, 'list' | 'empty' | 'flush'>) {
  const styles = useStyles();
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  if (list.isLoading) {
    return (
      <View style={[styles.card, flush && styles.top]}>
        <SkeletonList />
      </View>
    );
  }
  return list.hasMore ? null : <EmptyState {...empty} />;
}

function ListFooter({ list }: { list: PagedItems<unknown> }) {
  const { t } = useTranslation();
  if (list.error) {
    return (
      list.items.length > 0 && (
        <ErrorNotice error={list.error} onRetry={list.refresh} />
      )
    );
  }
  return (
    list.hasMore &&
    list.loadMore && (
      <Button
        variant="text"
        label={t('list.loadMore')}
        busy={list.isLoadingMore}
        onPress={list.loadMore}
      />
    )
  );
}

export function PagedList<Item>({
  list,
  renderItem,
  getKey,
  empty,
  header,
  flush = false,
  hasFloatingButton = false,
  readable = false,
}: PagedListProps<Item>) {
  const styles = useStyles();
  const { colors, sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const marginBottom =
    insets.bottom + (hasFloatingButton ? sizes.floatingButton + spacing.md : 0);
  const canLoadMore = list.hasMore && !list.isLoadingMore && !list.error;
  return (
    <FlashList
      data={list.items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={!flush && styles.card}>{renderItem(item, index)}</View>
      )}
      // Otherwise a row that arrives at the top of a live list stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={readable ? styles.readable : undefined}
      onEndReached={canLoadMore ? list.loadMore : undefined}
      refreshControl={
        list.refresh && (
          <RefreshControl
            refreshing={list.isRefreshing ?? false}
            onRefresh={list.refresh}
            colors={[colors.brand]}
            tintColor={colors.brandText}
          />
        )
      }
      ListHeaderComponent={
        <View style={!flush && styles.top}>
          {header && <View style={!flush && styles.card}>{header}</View>}
        </View>
      }
      ListEmptyComponent={
        <ListPlaceholder list={list} empty={empty} flush={flush} />
      }
      ListFooterComponent={
        <View style={[styles.card, { marginBottom }]}>
          <ListFooter list={list} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  readable: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
  },
  top: { paddingTop: spacing.smd },
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
