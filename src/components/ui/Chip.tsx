import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={styles.frame}>
      <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  // Keeps the chip as wide as its label inside a column.
  frame: { alignItems: 'flex-start', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
}));
