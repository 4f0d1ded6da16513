import type { ChoiceOption } from './ChoiceField';
import { Field, type FieldProps } from './Field';
import { FilterPill } from './FilterPill';
import { Row } from './Stack';

export interface MultiChoiceFieldProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  disabled?: boolean;
}

export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: MultiChoiceFieldProps<Value>) {
  const toggleChoice = (choice: Value) =>
    onChange(
      value.includes(choice)
        ? value.filter(other => other !== choice)
        : [...value, choice],
    );
  return (
    <Field {...fieldProps}>
      <Row wrap role="group" aria-label={fieldProps.label}>
        {options.map(({ value: choice, ...pillProps }) => (
          <FilterPill
            key={String(choice)}
            {...pillProps}
            selected={value.includes(choice)}
            disabled={disabled}
            onPress={() => toggleChoice(choice)}
          />
        ))}
      </Row>
    </Field>
  );
}
