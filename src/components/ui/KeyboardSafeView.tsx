import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent and shrinks its content above the keyboard. */
export function KeyboardSafeView({ children }: { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  // KeyboardAvoidingView measures from its parent, so it needs the parent's offset in the window.
  const [windowOffset, setWindowOffset] = useState(0);
  const measureOffset = () =>
    viewRef.current?.measureInWindow((_x, y) => setWindowOffset(y));
  return (
    <View ref={viewRef} onLayout={measureOffset} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
