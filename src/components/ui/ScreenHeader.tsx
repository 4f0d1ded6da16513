import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** A smaller title, for a detail. It is the default with `onBack`. */
  compact?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  compact = Boolean(onBack),
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        <View style={[styles.titles, !onBack && styles.leadingTitles]}>
          <Text
            role="heading"
            variant={compact ? 'bodyStrong' : 'screenTitle'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  leadingTitles: { paddingStart: spacing.sm },
}));
