import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface InputFrameProps {
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

export function InputFrame({
  focused,
  invalid,
  disabled,
  children,
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.brandText,
    outlineColor: colors.brandText,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
  invalid: { borderColor: colors.dangerText, outlineColor: colors.dangerText },
  disabled: { backgroundColor: colors.surfaceAlt, borderColor: colors.border },
}));
