import { memo, type ComponentType } from 'react';
import type { Control } from 'react-hook-form';
import type { FormInput } from '../../../../domain/forms/FormInput';
import {
  findPeriodField,
  type FieldType,
  type FormLayout,
} from '../../../../domain/forms/FormTemplate';
import type { Site } from '../../../../domain/organisation/Site';
import { DateRangeInput } from '../../../components/forms/fields/DateRangeInput';
import { FieldAnchor } from '../../../components/forms/fields/FieldAnchor';
import { NumberInput } from '../../../components/forms/fields/NumberInput';
import { PurchaseLinesInput } from '../../../components/forms/fields/PurchaseLinesInput';
import {
  ChoiceInput,
  DateInput,
  TextInput,
} from '../../../components/forms/fields/simpleInputs';
import type { FieldInputProps } from '../../../components/forms/fields/useFieldInput';
import { Stack } from '../../../components/ui';
import { AttachmentInput } from './AttachmentInput';
import { LeavePeriodInput } from './LeavePeriodInput';

const INPUTS_BY_TYPE: Record<FieldType, ComponentType<FieldInputProps>> = {
  text: TextInput,
  number: NumberInput,
  date: DateInput,
  daterange: DateRangeInput,
  choice: ChoiceInput,
  attachment: AttachmentInput,
};

interface FormFieldsProps {
  control: Control<FormInput>;
  layout: FormLayout;
  site: Site;
}

/** Memoised, so that a save renders no field. It needs a DraftFilesProvider. */
export const FormFields = memo(function FormFieldList({
  control,
  layout: { kind, fields },
  site,
}: FormFieldsProps) {
  const leaveField = kind === 'leave' ? findPeriodField(fields) : undefined;
  return (
    <Stack gap="lg">
      {kind === 'purchase' && (
        <PurchaseLinesInput control={control} currency={site.currency} />
      )}
      {fields.map(field => {
        const Input = INPUTS_BY_TYPE[field.type];
        return (
          <FieldAnchor key={field.key} path={`values.${field.key}`}>
            {field === leaveField ? (
              <LeavePeriodInput control={control} field={field} site={site} />
            ) : (
              <Input control={control} field={field} />
            )}
          </FieldAnchor>
        );
      })}
    </Stack>
  );
});
