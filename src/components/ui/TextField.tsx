import { useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Field, type FieldProps } from './Field';
import { useFocusNext } from './FocusGroup';
import { FramedTextInput, type FramedTextInputProps } from './FramedTextInput';

export type TextFieldProps = FieldProps & Omit<FramedTextInputProps, 'invalid'>;

/** Enter in a single-line field moves to the next text field, unless `onSubmitEditing` is given. */
export function TextField({
  ref,
  label,
  error,
  hint,
  optional,
  onSubmitEditing,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );
  const focusNext = useFocusNext(inputRef, !inputProps.disabled);
  return (
    <Field label={label} error={error} hint={hint} optional={optional}>
      <FramedTextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        submitBehavior={inputProps.multiline ? 'newline' : 'submit'}
        onSubmitEditing={
          onSubmitEditing ?? (inputProps.multiline ? undefined : focusNext)
        }
        {...inputProps}
      />
    </Field>
  );
}
