import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ConfirmOutlet } from './ConfirmProvider';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';

interface SheetProps extends OverlayProps {
  subtitle?: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false for content that scrolls by itself, such as a list. The sheet then has a fixed height. */
  scroll?: boolean;
}

/** A bottom sheet on a phone and a dialog on a tablet. Render a second sheet among the children of the first. */
export function Sheet({
  subtitle,
  footer,
  scroll = true,
  children,
  ...overlayProps
}: SheetProps) {
  const styles = useStyles();
  const { visible, title, onClose } = overlayProps;
  return (
    <Overlay {...overlayProps}>
      <SheetPanel tall={!scroll} onClose={onClose}>
        <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetPanel>
      {visible && <ConfirmOutlet />}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
