import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ScrollAreaProps {
  ref?: Ref<ScrollView>;
  fullWidth?: boolean;
  children: ReactNode;
}

/** A padded, scrolling column of readable width. */
export function ScrollArea({
  ref,
  fullWidth = false,
  children,
}: ScrollAreaProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View style={[styles.content, !fullWidth && styles.readable]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  readable: { maxWidth: sizes.readableWidth },
}));
