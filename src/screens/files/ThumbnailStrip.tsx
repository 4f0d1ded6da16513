import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text, Touchable } from '../../components/ui';
import { listPageIndexes, useThumbnail } from '../../hooks/usePageImages';
import type { ViewableFile } from '../../hooks/useViewableFiles';
import { createThemedStyles } from '../../theme/createThemedStyles';

const ITEM_WIDTH = 56;

interface PageButtonProps {
  file: ViewableFile;
  pageIndex: number;
  isSelected: boolean;
  onSelect(pageIndex: number): void;
}

function PageButton({
  file,
  pageIndex,
  isSelected,
  onSelect,
}: PageButtonProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const url = useThumbnail(file, pageIndex);
  const pageNumber = pageIndex + 1;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('viewer.page', { pageNumber })}
      feedback="fade"
      style={styles.item}
      onPress={() => onSelect(pageIndex)}
    >
      <Thumbnail url={url} style={isSelected && styles.selected} />
      <Text
        variant="captionStrong"
        align="center"
        color={isSelected ? 'brand' : 'muted'}
      >
        {pageNumber}
      </Text>
    </Touchable>
  );
}

interface ThumbnailStripProps extends Pick<
  PageButtonProps,
  'file' | 'onSelect'
> {
  pageCount: number;
  selectedIndex: number;
}

export function ThumbnailStrip({
  pageCount,
  selectedIndex,
  ...buttonProps
}: ThumbnailStripProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<number>>(null);
  const pageIndexes = useMemo(() => listPageIndexes(0, pageCount), [pageCount]);

  useEffect(() => {
    listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: selectedIndex === 0 ? 0 : 0.5,
    });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pageIndexes}
      extraData={selectedIndex}
      windowSize={2}
      keyExtractor={String}
      getItemLayout={(_, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: index * ITEM_WIDTH,
      })}
      renderItem={({ item }) => (
        <PageButton
          pageIndex={item}
          isSelected={item === selectedIndex}
          {...buttonProps}
        />
      )}
      style={styles.strip}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  strip: { flexGrow: 0, marginHorizontal: spacing.smd, marginTop: spacing.sm },
  item: { width: ITEM_WIDTH, paddingHorizontal: spacing.xs, gap: spacing.xxs },
  selected: { borderWidth: sizes.focusRing, borderColor: colors.brandText },
}));
