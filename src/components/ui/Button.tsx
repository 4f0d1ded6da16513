import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { color: 'onBrand', feedback: 'fade' },
  danger: { color: 'onBrand', feedback: 'fade' },
  outline: { color: 'primary', feedback: 'highlight' },
  dangerOutline: { color: 'danger', feedback: 'highlight' },
  text: { color: 'brand', feedback: 'highlight' },
  dangerText: { color: 'danger', feedback: 'highlight' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  disabled = false,
  grow = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { color, feedback } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={feedback}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  filled: { backgroundColor: colors.brand },
  danger: { backgroundColor: colors.danger },
  outline: { borderColor: colors.borderStrong },
  dangerOutline: { borderColor: colors.dangerText },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.smd },
  dangerText: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.smd },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
