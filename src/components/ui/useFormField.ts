import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useErrorText } from '../../i18n/useErrorText';

export interface FormBinding<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Binds a control to react-hook-form. The field's error message is an error code, which this translates. */
export function useFormField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(binding: FormBinding<Values, Output, Name>) {
  const { describeCode } = useErrorText();
  const { field, fieldState } = useController(binding);
  return {
    ...field,
    error: fieldState.error && describeCode(fieldState.error.message ?? ''),
  };
}
