import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HandlingFields } from '../../../components/mail/HandlingFields';
import { DateField, Section, useFormField } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';
import { FormUnitField } from '../../organisation/UnitPicker';

/** Shows the organisation's deadline until the user chooses a date. */
function DueDateField({
  form: { control, defaultDueDate },
  isCorrection,
}: RoutingSectionProps) {
  const { t } = useTranslation('mail');
  const { value, onChange, error } = useFormField({ control, name: 'dueDate' });
  return (
    <DateField
      label={t('fields.dueDate')}
      value={value || defaultDueDate}
      hint={value ? undefined : t('register.defaultDueHint')}
      clearable={Boolean(value) && !isCorrection}
      error={error}
      onChange={onChange}
    />
  );
}

interface RoutingSectionProps {
  form: RegistrationForm;
  isCorrection: boolean;
}

export function RoutingSection({ form, isCorrection }: RoutingSectionProps) {
  const { t } = useTranslation('mail');
  const { user } = useSession();
  const { control } = form;
  const direction = useWatch({ control, name: 'direction' });
  return (
    <Section title={t('register.routingSection')}>
      {!isCorrection && direction === 'internal' && (
        <FormUnitField
          control={control}
          name="sendingUnitId"
          label={t('fields.sendingUnit')}
        />
      )}
      {!isCorrection && (
        <FormUnitField
          control={control}
          name="ownerUnitId"
          label={t(
            direction === 'out' ? 'fields.sendingUnit' : 'fields.targetUnit',
          )}
          siteIds={user.siteIds}
        />
      )}
      <HandlingFields
        control={control}
        priorityName="priority"
        confidentialityName="confidentiality"
      />
      <DueDateField form={form} isCorrection={isCorrection} />
    </Section>
  );
}
