import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

/** The props of a TextField in a form whose resolver translates its error messages. */
export function useTextBinding<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
