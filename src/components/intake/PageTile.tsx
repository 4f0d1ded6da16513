import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BatchPage } from '../../../domain/intake/ScanBatch';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Thumbnail } from '../media/Thumbnail';
import { CheckboxMark, Text, Touchable } from '../ui';

export interface PageTileProps {
  role: 'radio' | 'checkbox';
  page: BatchPage;
  pageIndex: number;
  thumbnailUrl: string | undefined;
  isSelected: boolean;
  onPress(): void;
}

function getPageState({ kind, isDropped }: BatchPage) {
  if (isDropped) {
    return kind === 'separator' ? 'separator' : 'dropped';
  }
  return kind === 'blank' ? 'blank' : null;
}

export function PageTile({
  role,
  page,
  pageIndex,
  thumbnailUrl,
  isSelected,
  onPress,
}: PageTileProps) {
  const { t } = useTranslation('intake');
  const styles = useStyles();
  const state = getPageState(page);
  const transform = [
    { rotate: `${page.quarterTurns * 90}deg` },
    { scale: page.quarterTurns % 2 === 0 ? 1 : Math.SQRT1_2 },
  ];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Thumbnail
        url={thumbnailUrl}
        style={[{ transform }, page.isDropped && styles.dropped]}
      />
      <Text
        variant="captionStrong"
        align="center"
        color="secondary"
        style={page.isDropped && styles.struck}
      >
        {t('batch.page', { pageNumber: pageIndex + 1 })}
      </Text>
      {state && (
        <Text
          variant="caption"
          align="center"
          tone={state === 'blank' ? 'warning' : 'neutral'}
        >
          {t(`batch.pageState.${state}`)}
        </Text>
      )}
      {role === 'checkbox' && (
        <View style={styles.mark}>
          <CheckboxMark checked={isSelected} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, opacity, radii, sizes, spacing, tones }) => ({
    tile: {
      flexGrow: 1,
      gap: spacing.xxs,
      margin: spacing.xxs,
      padding: spacing.sm,
      borderRadius: radii.lg,
      borderWidth: sizes.focusRing,
      borderColor: colors.transparent,
    },
    selected: {
      borderColor: colors.brandText,
      backgroundColor: tones.brand.tint,
    },
    mark: { position: 'absolute', top: spacing.md, start: spacing.md },
    dropped: { opacity: opacity.disabled },
    struck: { textDecorationLine: 'line-through' },
  }),
);
