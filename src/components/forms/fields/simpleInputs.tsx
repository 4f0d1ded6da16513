import { useTranslation } from 'react-i18next';
import { toText } from '../../../../domain/forms/FormInput';
import { MAX_TEXT_LENGTH } from '../../../../domain/forms/validateForm';
import { ChoiceField, DateField, SelectField, TextField } from '../../ui';
import { useFieldInput, type FieldInputProps } from './useFieldInput';

const MAX_PILL_COUNT = 6;

export function TextInput(props: FieldInputProps) {
  const { ref, value, onChange, onBlur, fieldProps } = useFieldInput(props);
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      multiline
      minLineCount={1}
      scrollEnabled={false}
      maxLength={MAX_TEXT_LENGTH}
      value={toText(value)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function DateInput(props: FieldInputProps) {
  const { value, onChange, fieldProps } = useFieldInput(props);
  return (
    <DateField
      {...fieldProps}
      value={toText(value) || null}
      onChange={date => onChange(date ?? '')}
    />
  );
}

/** An optional choice is cleared by a second tap on its pill, or by the list's first entry. */
export function ChoiceInput(props: FieldInputProps) {
  const { t } = useTranslation('forms');
  const { value, onChange, fieldProps } = useFieldInput(props);
  const { optional } = fieldProps;
  const options = (props.field.options ?? []).map(option => ({
    value: option,
    label: option,
  }));
  if (options.length <= MAX_PILL_COUNT) {
    return (
      <ChoiceField
        {...fieldProps}
        options={options}
        value={toText(value)}
        onChange={option =>
          onChange(optional && option === value ? '' : option)
        }
      />
    );
  }
  return (
    <SelectField
      {...fieldProps}
      options={
        optional
          ? [{ value: '', label: t('editor.noChoice') }, ...options]
          : options
      }
      value={optional ? toText(value) : toText(value) || null}
      onChange={onChange}
    />
  );
}
