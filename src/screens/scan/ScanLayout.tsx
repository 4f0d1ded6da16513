import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useLayout } from '../../theme/useLayout';

interface ScanLayoutProps {
  viewfinder: ReactNode;
  /** The controls: below the viewfinder in portrait, and beside it in landscape. */
  children: ReactNode;
}

export function ScanLayout({ viewfinder, children }: ScanLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useLayout();
  const isLandscape = width > height;
  return (
    <View style={[styles.container, isLandscape && styles.row]}>
      <View style={styles.viewfinder}>{viewfinder}</View>
      <View
        style={[
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.controls}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  sidePanel: { width: sizes.listPane, maxWidth: '50%' },
  bottomPanel: { maxHeight: '60%' },
  controls: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
  },
}));
