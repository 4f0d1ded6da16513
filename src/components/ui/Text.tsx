import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { TextVariant } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { getForegroundColor, type ForegroundProps } from './foregroundColor';

interface TextProps extends NativeTextProps, ForegroundProps {
  variant?: TextVariant;
  align?: 'auto' | 'center';
}

export function Text({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const appearance = {
    color: getForegroundColor(theme, { color, tone }),
    textAlign: align,
  };
  return (
    <NativeText
      {...textProps}
      style={[theme.typography[variant], appearance, style]}
    />
  );
}
