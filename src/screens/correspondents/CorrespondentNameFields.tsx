import { useState } from 'react';
import {
  useWatch,
  type Control,
  type FieldPath,
  type SetValueConfig,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CONTACT_FIELDS,
  type Contact,
  type ContactField,
} from '../../../domain/correspondents/Correspondent';
import {
  Columns,
  FormTextField,
  Stack,
  type TextFieldProps,
} from '../../components/ui';
import { ContactSuggestions } from './ContactSuggestions';

interface CorrespondentNameFieldsProps<
  Values extends Partial<Contact>,
  Output,
> {
  control: Control<Values, unknown, Output>;
  nameProps: Pick<TextFieldProps, 'label' | 'optional' | 'enterKeyHint'>;
  /** Called for every contact field when a suggestion is chosen, with '' for one that the contact lacks. */
  setValue(field: ContactField, value: string, options: SetValueConfig): void;
}

/** The name and organisation fields. The one last focused shows its matches in the directory. */
export function CorrespondentNameFields<
  Values extends Partial<Contact>,
  Output,
>({
  control,
  nameProps,
  setValue,
}: CorrespondentNameFieldsProps<Values, Output>) {
  const { t } = useTranslation('mail');
  const nameField = 'correspondentName' as FieldPath<Values>;
  const organisationField = 'correspondentOrg' as FieldPath<Values>;
  const [activeField, setActiveField] = useState<FieldPath<Values> | null>(
    null,
  );
  const typedText = useWatch({ control, name: activeField ?? nameField });

  function fillContact(contact: Contact): void {
    setActiveField(null);
    for (const field of CONTACT_FIELDS) {
      setValue(field, contact[field] ?? '', {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const renderField = (name: FieldPath<Values>, props: typeof nameProps) => (
    <Stack gap="xs">
      <FormTextField
        {...props}
        control={control}
        name={name}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => setActiveField(name)}
      />
      {activeField === name && (
        <ContactSuggestions
          typedText={typedText ?? ''}
          onSelect={fillContact}
          onDismiss={() => setActiveField(null)}
        />
      )}
    </Stack>
  );

  return (
    <Columns>
      {renderField(nameField, nameProps)}
      {renderField(organisationField, {
        label: t('fields.correspondentOrg'),
        optional: true,
      })}
    </Columns>
  );
}
