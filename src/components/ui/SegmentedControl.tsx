import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this font scale on, three labels no longer fit across a phone. */
const WRAPPING_FONT_SCALE = 1.3;

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views. For a form value, use ChoiceField. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const canWrap = useWindowDimensions().fontScale >= WRAPPING_FONT_SCALE;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, canWrap && styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'brand' : 'secondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
            <Badge
              count={option.count ?? 0}
              tone={isSelected ? 'brand' : 'neutral'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceAlt,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg - spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.page, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
