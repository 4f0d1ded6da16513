import { useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';

type ConsumedInsetsProps = Partial<Record<Edge, boolean>> & {
  children: ReactNode;
};

/** Tells descendants that the named edges are already padded, so that they don't pad them again. */
export function ConsumedInsets({
  top,
  right,
  bottom,
  left,
  children,
}: ConsumedInsetsProps) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => ({
      top: top ? 0 : insets.top,
      right: right ? 0 : insets.right,
      bottom: bottom ? 0 : insets.bottom,
      left: left ? 0 : insets.left,
    }),
    [insets, top, right, bottom, left],
  );
  return (
    <SafeAreaInsetsContext value={remainingInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
}
