import { Field, type FieldProps } from './Field';
import { FramedTextInput, type FramedTextInputProps } from './FramedTextInput';

export type TextFieldProps = FieldProps & Omit<FramedTextInputProps, 'invalid'>;

export function TextField({
  label,
  error,
  hint,
  optional,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} optional={optional}>
      <FramedTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
