import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMailOptions } from '../../../components/mail/useMailOptions';
import { FormChoiceField, FormTextField } from '../../../components/ui';
import { CorrespondentNameFields } from '../../correspondents/CorrespondentNameFields';
import type { LetterFormState } from './useLetterForm';

/** Shows the address that the channel uses, and any other that has an error. */
export function RecipientFields({
  control,
  setValue,
}: Pick<LetterFormState, 'control' | 'setValue'>) {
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
      <CorrespondentNameFields
        control={control}
        setValue={setValue}
        nameProps={{ label: t('fields.recipient') }}
      />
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
