import { Field, type FieldProps } from './Field';
import { FilterPill } from './FilterPill';
import type { IconName } from './Icon';
import { Row } from './Stack';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice among a few, as pills. For a long list, use SelectField. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <FilterPill
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
