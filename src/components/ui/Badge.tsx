import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Text } from './Text';

export const MAX_BADGE_COUNT = 99;

interface BadgeProps {
  count: number;
  tone?: 'brand' | 'danger' | 'neutral';
}

/** Renders nothing for a count of zero. */
export function Badge({ count, tone = 'brand' }: BadgeProps) {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text
        variant="captionStrong"
        color={tone === 'neutral' ? 'secondary' : 'onBrand'}
        maxFontSizeMultiplier={1.4}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, iconSizes, radii, spacing }) => ({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: iconSizes.md,
      minHeight: iconSizes.md,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
    },
    brand: { backgroundColor: colors.brand },
    danger: { backgroundColor: colors.danger },
    neutral: { backgroundColor: colors.border },
  }),
);
