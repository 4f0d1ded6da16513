import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { Button } from './Button';
import { DismissArea } from './DismissArea';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface FilterSheetProps {
  visible: boolean;
  onClose: () => void;
  onReset: () => void;
  /** Fields that apply their filter as soon as they change. */
  children: ReactNode;
}

// The library's own background and handle have untranslated screen-reader labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function DraggablePanel({
  onClose,
  children,
}: Pick<FilterSheetProps, 'onClose' | 'children'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView
      onAccessibilityEscape={onClose}
      style={styles.scrim}
    >
      <DismissArea onClose={onClose} />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <Stack style={[styles.content, { marginBottom: insets.bottom }]}>
            {children}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** A draggable bottom sheet on a phone and a dialog on a tablet. */
export function FilterSheet({
  visible,
  onClose,
  onReset,
  children,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const isDialog = useLayout().width >= sizes.readableWidth;
  const title = t('filters.title');
  const buttons = (
    <Row>
      <Button variant="outline" label={t('filters.reset')} onPress={onReset} />
      <Button grow label={t('actions.done')} onPress={onClose} />
    </Row>
  );
  if (isDialog) {
    return (
      <Sheet visible={visible} title={title} onClose={onClose} footer={buttons}>
        {children}
      </Sheet>
    );
  }
  return (
    <Overlay visible={visible} title={title} onClose={onClose}>
      <DraggablePanel onClose={onClose}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
        {buttons}
      </DraggablePanel>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderTopStartRadius: radii.xl,
    borderTopEndRadius: radii.xl,
  },
  handleArea: { alignItems: 'center', padding: spacing.smd },
  handle: {
    width: spacing.xl,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
