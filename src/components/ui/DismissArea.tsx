import { Pressable, StyleSheet } from 'react-native';

/** Closes an overlay on a tap outside its panel. Screen readers use the panel's own button. */
export function DismissArea({ onClose }: { onClose: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onClose()}
      style={StyleSheet.absoluteFill}
    />
  );
}
