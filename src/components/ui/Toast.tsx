import { AccessibilityInfo } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const DURATIONS_MS = { success: 3_000, danger: 6_000 } as const;
type ToastType = keyof typeof DURATIONS_MS;

/** A toast is drawn below an open Sheet. Inside a sheet, show a Notice. */
export function showToast(message: string, type: ToastType = 'success'): void {
  showMessage({ message, type, duration: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({
  message,
}: {
  message: { message: string; type: ToastType };
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFailure = message.type === 'danger';
  const color = isFailure ? 'onBrand' : 'onInverse';
  return (
    <Row
      role="status"
      style={[styles.toast, isFailure && styles.failure, { top: insets.top }]}
    >
      <Icon name={isFailure ? 'alert-circle' : 'check-circle'} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {message.message}
      </Text>
    </Row>
  );
}

/** Ignores touches, so that a toast never blocks the header below it. */
export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack style={useStyles().host}>
      <FlashMessage
        position="top"
        animated={!isMotionReduced}
        hideOnPress={false}
        MessageComponent={ToastMessage}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadow, sizes, spacing }) => ({
    host: {
      position: 'absolute',
      top: 0,
      start: 0,
      end: 0,
      pointerEvents: 'none',
    },
    toast: {
      alignSelf: 'center',
      maxWidth: '92%',
      minHeight: sizes.touchTarget,
      marginTop: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.lg,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadow,
    },
    failure: { backgroundColor: colors.danger },
    text: { flexShrink: 1 },
  }),
);
