import { useController, type Control } from 'react-hook-form';
import type { FormInput } from '../../../../domain/forms/FormInput';
import type { FieldDef } from '../../../../domain/forms/FormTemplate';

export interface FieldInputProps {
  control: Control<FormInput>;
  field: FieldDef;
}

/** Subscribes to one field only, so that a keystroke renders no other. */
export function useFieldInput({ control, field }: FieldInputProps) {
  const { field: binding, fieldState } = useController({
    control,
    name: `values.${field.key}`,
  });
  return {
    ...binding,
    fieldProps: {
      label: field.label,
      optional: !field.required,
      error: fieldState.error?.message,
    },
  };
}
