import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDateInTimeZone } from '../../../../domain/common/calendar';
import { getReceivedInstant } from '../../../../domain/mail/getReceivedInstant';
import {
  Columns,
  DateField,
  FormDateField,
  FormTextField,
  Section,
  useFormField,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';

function ReceivedDateField({
  form: { control, timeZone },
}: {
  form: RegistrationForm;
}) {
  const { t } = useTranslation('mail');
  const now = useNow();
  const direction = useWatch({ control, name: 'direction' });
  const { value, onChange, error } = useFormField({
    control,
    name: 'receivedAt',
  });
  return (
    <DateField
      label={t(direction === 'out' ? 'fields.sentDate' : 'fields.receivedAt')}
      value={getDateInTimeZone(value, timeZone)}
      maximumDate={getDateInTimeZone(now, timeZone)}
      error={error}
      onChange={date =>
        date && onChange(getReceivedInstant(date, timeZone, Date.now()))
      }
    />
  );
}

interface LetterSectionProps {
  form: RegistrationForm;
  /** Fields above the subject. */
  children?: ReactNode;
}

export function LetterSection({ form, children }: LetterSectionProps) {
  const { t } = useTranslation('mail');
  const { control } = form;
  return (
    <Section title={t('register.letterSection')}>
      {children}
      <FormTextField
        control={control}
        name="subject"
        label={t('fields.subject')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('correspondentName')}
      />
      <Columns>
        <ReceivedDateField form={form} />
        <FormDateField
          optional
          control={control}
          name="letterDate"
          label={t('fields.letterDate')}
        />
      </Columns>
      <FormTextField
        optional
        control={control}
        name="externalRef"
        label={t('fields.externalRef')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Section>
  );
}
