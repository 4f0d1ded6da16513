import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';

export interface FramedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Shown inside the frame, after the text. */
  trailing?: ReactNode;
  /** The least height of a multiline input. */
  minLineCount?: number;
  invalid?: boolean;
  disabled?: boolean;
}

export function FramedTextInput({
  icon,
  trailing,
  minLineCount = 3,
  invalid,
  disabled,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FramedTextInputProps) {
  const styles = useStyles();
  const { colors, isDark, spacing, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = minLineCount * typography.body.lineHeight + 2 * spacing.smd;
  return (
    <InputFrame focused={isFocused} invalid={invalid} disabled={disabled}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        readOnly={disabled}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brandText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // The input grows instead, so that iOS scrolls the form to keep the caret above the keyboard.
        scrollEnabled={false}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, { minHeight }],
          style,
        ]}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    paddingVertical: spacing.smd,
    textAlignVertical: 'top',
  },
  icon: { paddingStart: spacing.smd },
}));
