import { Text, type TextStyle } from 'react-native';
import type {
  PrintText,
  PrintTextStyle,
} from '../../../../domain/letters/PrintDocument';
import {
  containsArabic,
  getTextDirection,
} from '../../../../domain/letters/textDirection';
import { fonts } from '../../../theme/theme';
import { usePrintScale } from './printStyles';

interface PrintedTextProps extends Omit<PrintText, 'style'> {
  variant?: PrintTextStyle | 'title' | 'small';
}

/** The Arabic family also has Latin letters, so a mixed line needs no fallback font. */
function getFontFamily(text: string, isBold: boolean): string {
  if (containsArabic(text)) {
    return isBold ? fonts.arabicSemibold : fonts.arabicRegular;
  }
  return isBold ? fonts.semibold : fonts.regular;
}

export function PrintedText({
  text,
  variant = 'body',
  align,
}: PrintedTextProps) {
  const { styles, mode } = usePrintScale();
  const writingDirection = getTextDirection(text);
  const scriptStyle: TextStyle = {
    fontFamily: getFontFamily(
      text,
      variant === 'strong' || variant === 'title',
    ),
    writingDirection,
    textAlign: align ?? (writingDirection === 'rtl' ? 'right' : 'left'),
  };
  return (
    <Text
      allowFontScaling={mode !== 'capture'}
      style={[styles[variant], scriptStyle]}
    >
      {text}
    </Text>
  );
}
