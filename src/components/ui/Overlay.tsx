import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FocusGroup } from './FocusGroup';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has left the screen. Until then iOS refuses to present another modal. */
  onClosed?: () => void;
  children: ReactNode;
}

/** A transparent native modal. iOS stacks modals only if the upper one is rendered inside the lower one. */
export function Overlay({
  visible,
  title,
  onClose,
  onClosed,
  children,
}: OverlayProps) {
  const isMotionReduced = useReducedMotion();
  const hasDismissEvent = Platform.OS === 'ios';
  const wasVisible = useRef(visible);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (wasVisible.current && !visible && !hasDismissEvent) {
      notifyClosed();
    }
    wasVisible.current = visible;
  }, [visible, hasDismissEvent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={hasDismissEvent ? onClosed : undefined}
    >
      <SafeAreaProvider>
        <FocusGroup>{children}</FocusGroup>
      </SafeAreaProvider>
    </Modal>
  );
}
