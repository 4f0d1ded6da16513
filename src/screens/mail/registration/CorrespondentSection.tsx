import { useWatch, type SetValueConfig } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContactField } from '../../../../domain/correspondents/Correspondent';
import type { Channel } from '../../../../domain/mail/MailItem';
import { Columns, FormTextField, Section } from '../../../components/ui';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';
import { CorrespondentNameFields } from '../../correspondents/CorrespondentNameFields';

const ORIGIN_FIELDS: Partial<Record<Channel, ContactField>> = {
  email: 'correspondentEmail',
  fax: 'correspondentFax',
};

export function CorrespondentSection({ form }: { form: RegistrationForm }) {
  const { t } = useTranslation('mail');
  const { control } = form;
  const [direction, channel, fax] = useWatch({
    control,
    name: ['direction', 'channel', 'correspondentFax'],
  });
  function setContactValue(
    field: ContactField,
    value: string,
    options: SetValueConfig,
  ): void {
    // The address that a message came from stays, whatever the directory holds.
    const isOriginAddress =
      field === ORIGIN_FIELDS[channel] &&
      Boolean(form.formState.defaultValues?.[field]);
    if (!isOriginAddress) {
      form.setValue(field, value, options);
    }
  }

  return (
    <Section
      title={t(
        direction === 'out'
          ? 'register.recipientSection'
          : 'register.senderSection',
      )}
    >
      <CorrespondentNameFields
        control={control}
        setValue={setContactValue}
        nameProps={{
          label: t('fields.correspondentName'),
          optional: direction === 'internal',
          enterKeyHint: 'next',
        }}
      />
      <Columns>
        <FormTextField
          control={control}
          name="correspondentEmail"
          label={t('fields.correspondentEmail')}
          optional={channel !== 'email'}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {(channel === 'fax' || Boolean(fax)) && (
          <FormTextField
            optional
            control={control}
            name="correspondentFax"
            label={t('fields.correspondentFax')}
            inputMode="tel"
          />
        )}
      </Columns>
      <FormTextField
        optional
        multiline
        minLineCount={2}
        control={control}
        name="correspondentAddress"
        label={t('fields.correspondentAddress')}
        autoCapitalize="words"
      />
    </Section>
  );
}
