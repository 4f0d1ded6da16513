import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toText } from '../../../../domain/forms/FormInput';
import { parseOrNull } from '../../../../domain/forms/IssueCollector';
import {
  MAX_NUMBER_TEXT_LENGTH,
  parseNumber,
} from '../../../../domain/forms/numbers';
import { useLanguage } from '../../../i18n/useLanguage';
import { TextField } from '../../ui';
import { useFormText } from '../useFormText';
import { useFieldInput, type FieldInputProps } from './useFieldInput';

/** The numeric keypads of iOS have no minus sign. */
export const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberInput(props: FieldInputProps) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { formatDecimal } = useFormText();
  const { ref, value, onChange, onBlur, fieldProps } = useFieldInput(props);
  const { min, max } = props.field;
  const text = toText(value);

  function getHint(): string | undefined {
    const parsedValue = parseOrNull(() => parseNumber(text, language));
    if (parsedValue !== null && /[.,]/.test(text)) {
      return t('editor.readAs', { value: formatDecimal(parsedValue) });
    }
    if (min === null) {
      return max === null
        ? undefined
        : t('editor.atMost', { max: formatDecimal(max) });
    }
    return max === null
      ? t('editor.atLeast', { min: formatDecimal(min) })
      : t('editor.between', {
          min: formatDecimal(min),
          max: formatDecimal(max),
        });
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      hint={getHint()}
      keyboardType={
        min !== null && min >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE
      }
      maxLength={MAX_NUMBER_TEXT_LENGTH}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
