import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, FormTextField, Section } from '../../../components/ui';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';

export function CorrespondentSection({ form }: { form: RegistrationForm }) {
  const { t } = useTranslation('mail');
  const { control } = form;
  const [direction, channel, fax] = useWatch({
    control,
    name: ['direction', 'channel', 'correspondentFax'],
  });
  return (
    <Section
      title={t(
        direction === 'out'
          ? 'register.recipientSection'
          : 'register.senderSection',
      )}
    >
      <Columns>
        <FormTextField
          control={control}
          name="correspondentName"
          label={t('fields.correspondentName')}
          optional={direction === 'internal'}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
        />
        <FormTextField
          optional
          control={control}
          name="correspondentOrg"
          label={t('fields.correspondentOrg')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Columns>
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
