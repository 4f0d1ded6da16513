import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LetterForm } from '../../../../domain/letters/LetterForm';
import { useMailOptions } from '../../../components/mail/useMailOptions';
import {
  Columns,
  FormChoiceField,
  FormTextField,
} from '../../../components/ui';

/** Shows the address that the channel uses, and any other that has an error. */
export function RecipientFields({ control }: { control: Control<LetterForm> }) {
  const { t } = useTranslation('letters');
  const { channels } = useMailOptions();
  const channel = useWatch({ control, name: 'channel' });
  const { errors } = useFormState({ control });
  return (
    <>
      <FormChoiceField
        control={control}
        name="channel"
        label={t('fields.channel')}
        options={channels}
      />
      <Columns>
        <FormTextField
          control={control}
          name="correspondentName"
          label={t('fields.recipient')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          optional
          control={control}
          name="correspondentOrg"
          label={t('fields.organisation')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Columns>
      {(channel === 'email' || errors.correspondentEmail) && (
        <FormTextField
          control={control}
          name="correspondentEmail"
          label={t('fields.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {(channel === 'fax' || errors.correspondentFax) && (
        <FormTextField
          control={control}
          name="correspondentFax"
          label={t('fields.fax')}
          inputMode="tel"
        />
      )}
      {(channel !== 'email' || errors.correspondentAddress) && (
        <FormTextField
          multiline
          minLineCount={2}
          control={control}
          name="correspondentAddress"
          label={t('fields.address')}
          autoCorrect={false}
        />
      )}
    </>
  );
}
