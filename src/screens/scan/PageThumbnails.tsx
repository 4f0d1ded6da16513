import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import type { ScanPage } from '../../repositories/ScanRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useLayout } from '../../theme/useLayout';
import { RotatedImage } from './RotatedImage';

const STRIP_TILE_SIZE = { width: 56, height: 72 };
const GRID_TILE_SIZE = { width: 112, height: 144 };

interface PageThumbnailsProps {
  pages: readonly ScanPage[];
  selectedPage?: ScanPage;
  onSelect(page: ScanPage): void;
  onAdd(): void;
}

/** A grid beside the viewfinder on a tablet, and a strip elsewhere. */
export function PageThumbnails({
  pages,
  selectedPage,
  onSelect,
  onAdd,
}: PageThumbnailsProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { isWide, width, height } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const isGrid = isWide && width > height;
  const tileStyle = [styles.tile, isGrid ? GRID_TILE_SIZE : STRIP_TILE_SIZE];

  if (pages.length === 0) {
    return (
      <View style={[styles.hint, isGrid && styles.grid]}>
        <Text variant="bodySmall" color="muted" align="center">
          {t('hint')}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!isGrid}
      nestedScrollEnabled
      style={isGrid ? styles.grid : styles.strip}
      contentContainerStyle={[styles.tiles, isGrid && styles.wrap]}
      onContentSizeChange={() => {
        if (!selectedPage) {
          scrollRef.current?.scrollToEnd();
        }
      }}
    >
      {pages.map((page, index) => (
        <Touchable
          key={page.id}
          aria-label={t('page', { number: index + 1 })}
          feedback="fade"
          style={[tileStyle, page === selectedPage && styles.selected]}
          onPress={() => onSelect(page)}
        >
          <RotatedImage uri={page.thumbnailUri} rotation={page.rotation} />
          <View style={styles.pageNumber}>
            <Text variant="captionStrong">{index + 1}</Text>
          </View>
        </Touchable>
      ))}
      {selectedPage && (
        <Touchable
          aria-label={t('addPage')}
          style={[tileStyle, styles.addTile]}
          onPress={onAdd}
        >
          <Icon name="camera-plus-outline" size="lg" />
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  hint: { minHeight: STRIP_TILE_SIZE.height, justifyContent: 'center' },
  grid: { flexGrow: 1, height: 0 },
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  wrap: { flexWrap: 'wrap', gap: spacing.md },
  tile: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: sizes.focusRing,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brandText },
  addTile: { alignItems: 'center', justifyContent: 'center' },
  pageNumber: {
    position: 'absolute',
    start: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderTopEndRadius: radii.sm,
    backgroundColor: colors.surface,
  },
}));
