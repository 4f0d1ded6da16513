import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { ConsumedInsets } from './ConsumedInsets';
import { DismissArea } from './DismissArea';

interface SheetPanelProps {
  /** Centres the panel on a phone too. */
  centered?: boolean;
  /** Takes a fixed height in place of the height of its content. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel of an Overlay: at the bottom on a phone, centred on a tablet. */
export function SheetPanel({
  centered = false,
  tall = false,
  onClose,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const isDialog = useLayout().width >= sizes.readableWidth || centered;
  const bottomPadding = { paddingBottom: insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[
          styles.area,
          { paddingTop: insets.top },
          isDialog && [styles.dialogArea, bottomPadding],
        ]}
      >
        <DismissArea onClose={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            tall && styles.tall,
            isDialog ? styles.dialog : bottomPadding,
          ]}
        >
          <ConsumedInsets top right bottom left>
            {children}
          </ConsumedInsets>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadow, sizes, spacing }) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    dialogArea: { justifyContent: 'center', paddingHorizontal: spacing.lg },
    panel: {
      flexShrink: 1,
      width: '100%',
      marginTop: spacing.md,
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderTopStartRadius: radii.xl,
      borderTopEndRadius: radii.xl,
      boxShadow: shadow,
    },
    dialog: {
      maxWidth: sizes.dialog,
      marginBottom: spacing.md,
      borderRadius: radii.xl,
    },
    tall: { height: sizes.tallSheet },
  }),
);
