import {
  useWatch,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, FormChoiceField } from '../ui';
import { useMailOptions } from './useMailOptions';

interface HandlingFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  priorityName: FieldPath<Values>;
  /** Omitted when the confidentiality is fixed, as on a reply. */
  confidentialityName?: FieldPath<Values>;
}

function ConfidentialityField<Values extends FieldValues, Output>(binding: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
  const { t } = useTranslation('mail');
  const { confidentialities } = useMailOptions();
  const isRestricted = useWatch(binding) === 'restricted';
  return (
    <FormChoiceField
      {...binding}
      label={t('fields.confidentiality')}
      hint={isRestricted ? t('restricted.notice') : undefined}
      options={confidentialities}
    />
  );
}

/** The priority and confidentiality of a registration or a letter. */
export function HandlingFields<Values extends FieldValues, Output>({
  control,
  priorityName,
  confidentialityName,
}: HandlingFieldsProps<Values, Output>) {
  const { t } = useTranslation('mail');
  const { priorities } = useMailOptions();
  return (
    <Columns>
      <FormChoiceField
        control={control}
        name={priorityName}
        label={t('fields.priority')}
        options={priorities}
      />
      {confidentialityName && (
        <ConfidentialityField control={control} name={confidentialityName} />
      )}
    </Columns>
  );
}
