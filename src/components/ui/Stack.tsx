import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import type { SpacingName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

/** Lays children out from top to bottom. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps) {
  const { spacing } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** Lays children out from start to end. */
export function Row({
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...stackProps}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
