import { useTranslation } from 'react-i18next';
import { useMailOptions } from '../../../components/mail/useMailOptions';
import { FormChoiceField } from '../../../components/ui';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';

interface MailTypeFieldsProps {
  form: RegistrationForm;
  isCorrection: boolean;
}

/** The direction and the channel. */
export function MailTypeFields({
  form: { control },
  isCorrection,
}: MailTypeFieldsProps) {
  const { t } = useTranslation('mail');
  const { directions, channels } = useMailOptions();
  return (
    <>
      {!isCorrection && (
        <FormChoiceField
          control={control}
          name="direction"
          label={t('fields.direction')}
          options={directions}
        />
      )}
      <FormChoiceField
        control={control}
        name="channel"
        label={t('fields.channel')}
        options={channels}
      />
    </>
  );
}
