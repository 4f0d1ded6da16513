import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** Floats in its parent's bottom end corner. Set `hasFloatingButton` on the list below it. */
export function FloatingButton({
  label,
  onPress,
  icon = 'plus',
}: FloatingButtonProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={() => onPress()}
      style={[styles.button, { marginBottom: insets.bottom }]}
    >
      <Icon name={icon} size="lg" color="onBrand" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadow, sizes, spacing }) => ({
    button: {
      position: 'absolute',
      end: spacing.md,
      bottom: spacing.md,
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.xl,
      backgroundColor: colors.brand,
      boxShadow: shadow,
    },
  }),
);
