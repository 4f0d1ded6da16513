import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Badge } from './Badge';
import type { ForegroundColor } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  badgeCount?: number;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  busy = false,
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={color === 'onMedia' ? 'fade' : 'highlight'}
      onPress={() => onPress()}
      style={styles.button}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size="lg" color={color} />
      )}
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: { position: 'absolute', top: 0, end: 0 },
}));
