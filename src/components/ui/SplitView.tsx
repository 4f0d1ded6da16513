import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { ConsumedInsets } from './ConsumedInsets';

interface SplitViewProps {
  /** Always shown. It stays mounted when the device rotates. */
  primary: ReactNode;
  /** Shown beside `primary` in a wide window only. */
  secondary: ReactNode;
  primaryWidth?: DimensionValue;
  /** In a narrow window, shows `secondary` in place of `primary`, so that rotating loses nothing typed in it. */
  keepSecondary?: boolean;
}

export function SplitView({
  primary,
  secondary,
  primaryWidth,
  keepSecondary = false,
}: SplitViewProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { isWide } = useLayout();
  return (
    <View style={styles.split}>
      <View
        style={
          isWide
            ? [styles.dividedPane, { width: primaryWidth ?? sizes.listPane }]
            : [styles.pane, keepSecondary && styles.hidden]
        }
      >
        <ConsumedInsets right={isWide}>{primary}</ConsumedInsets>
      </View>
      {(isWide || keepSecondary) && (
        <View style={styles.pane}>
          <ConsumedInsets left={isWide}>{secondary}</ConsumedInsets>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  pane: { flex: 1 },
  hidden: { display: 'none' },
  dividedPane: { borderEndWidth: sizes.border, borderColor: colors.border },
}));
