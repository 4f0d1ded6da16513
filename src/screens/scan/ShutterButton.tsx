import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner, Touchable } from '../../components/ui';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ShutterButtonProps {
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

export function ShutterButton({ busy, disabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('takePhoto')}
      aria-busy={busy}
      disabled={disabled}
      feedback="fade"
      style={styles.ring}
      onPress={onPress}
    >
      <View style={[styles.disc, !busy && styles.filled]}>
        {busy && <Spinner color="onMedia" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  ring: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.stripe,
    borderColor: colors.onMedia,
  },
  disc: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.onMedia },
}));
