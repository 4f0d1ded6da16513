import type { FieldValues } from 'react-hook-form';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { DateField, type DateFieldProps } from './DateField';
import {
  MultiChoiceField,
  type MultiChoiceFieldProps,
} from './MultiChoiceField';
import { SelectField } from './SelectField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField, type FormBinding } from './useFormField';

type BoundProps<Props, Values extends FieldValues, Output> = FormBinding<
  Values,
  Output
> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useFormField({
    control,
    name,
  });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChoiceFieldProps<unknown>, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <ChoiceField value={value} onChange={onChange} error={error} {...props} />
  );
}

export function FormMultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<MultiChoiceFieldProps<unknown>, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <MultiChoiceField
      value={value ?? []}
      onChange={onChange}
      error={error}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChoiceFieldProps<unknown>, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <SelectField value={value} onChange={onChange} error={error} {...props} />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <DateField
      value={value || null}
      onChange={onChange}
      error={error}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { value, onChange } = useFormField({ control, name });
  return <SwitchRow value={Boolean(value)} onChange={onChange} {...props} />;
}
