import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterPillProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `button` for a pill that opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  disabled?: boolean;
}

export function FilterPill({
  label,
  selected = false,
  onPress,
  icon,
  role = 'checkbox',
  disabled,
}: FilterPillProps) {
  const styles = useStyles();
  const color = selected ? 'onBrand' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      feedback={selected ? 'fade' : 'highlight'}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: sizes.pill,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceAlt,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
