import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ConsumedInsets } from './ConsumedInsets';
import { FocusGroup } from './FocusGroup';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Set to false for content that fills the screen and scrolls by itself, such as a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Lifts the readable width from the scrolling content and the footer. */
  fullWidth?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of a screen or of a SplitView pane. It has a header if it has a `title`. */
export function Screen({
  title,
  scroll = true,
  scrollRef,
  fullWidth = false,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const hasHeader = title !== undefined;
  return (
    <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
      {hasHeader && <ScreenHeader title={title} {...headerProps} />}
      <KeyboardSafeView>
        <View style={[styles.body, sidePadding]}>
          <ConsumedInsets top left right bottom={Boolean(footer)}>
            <FocusGroup>
              {scroll ? (
                <ScrollArea ref={scrollRef} fullWidth={fullWidth}>
                  {children}
                </ScrollArea>
              ) : (
                children
              )}
            </FocusGroup>
          </ConsumedInsets>
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              sidePadding,
              { paddingBottom: insets.bottom },
            ]}
          >
            <View style={[styles.footerContent, !fullWidth && styles.readable]}>
              {footer}
            </View>
          </View>
        ) : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  footerContent: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
  },
  readable: { maxWidth: sizes.readableWidth },
}));
