import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DEFAULT_PORTS,
  SECURITY_MODES,
  SOURCE_KINDS,
  type SecurityMode,
} from '../../../../domain/intake/MailSource';
import { SOURCE_ICONS } from '../../../components/intake/SourceRow';
import {
  ChoiceField,
  Columns,
  FormChoiceField,
  FormDateField,
  FormSwitchRow,
  FormTextField,
  Section,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { FormSiteField } from '../../organisation/SitePicker';
import type { SourceForm } from './useSourceForm';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

function PurposeSection({ form: { control } }: { form: SourceForm }) {
  const { t } = useTranslation('intake');
  const { user } = useSession();
  const kind = useWatch({ control, name: 'settings.kind' });
  return (
    <Section title={t('sources.mailbox')}>
      <FormTextField
        control={control}
        name="settings.name"
        label={t('sources.fields.name')}
      />
      <FormChoiceField
        control={control}
        name="settings.kind"
        label={t('sources.fields.kind')}
        hint={t(`sources.kindHint.${kind}`)}
        options={SOURCE_KINDS.map(value => ({
          value,
          label: t(`sources.kind.${value}`),
          icon: SOURCE_ICONS[value],
        }))}
      />
      <FormSiteField
        control={control}
        name="settings.siteId"
        label={t('site')}
        siteIds={user.siteIds}
      />
    </Section>
  );
}

function ServerSection({ form }: { form: SourceForm }) {
  const { t } = useTranslation('intake');
  const { control, getValues, setValue } = form;
  const security = useWatch({ control, name: 'settings.security' });

  /** The port follows the mode, unless the admin has typed another. */
  function changeSecurity(mode: SecurityMode): void {
    if (getValues('settings.port') === String(DEFAULT_PORTS[security])) {
      setValue('settings.port', String(DEFAULT_PORTS[mode]));
    }
    setValue('settings.security', mode, { shouldDirty: true });
  }

  return (
    <Section title={t('sources.server')}>
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="settings.host"
        inputMode="url"
        label={t('sources.fields.host')}
      />
      <Columns>
        <ChoiceField
          label={t('sources.fields.security')}
          options={SECURITY_MODES.map(value => ({
            value,
            label: t(`sources.security.${value}`),
          }))}
          value={security}
          onChange={changeSecurity}
        />
        <FormTextField
          control={control}
          name="settings.port"
          inputMode="numeric"
          label={t('sources.fields.port')}
        />
      </Columns>
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="settings.username"
        inputMode="email"
        label={t('sources.fields.username')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        secureTextEntry
        control={control}
        name="password"
        label={t('sources.fields.password')}
        hint={t(
          getValues('sourceId')
            ? 'sources.keepPasswordHint'
            : 'sources.passwordHint',
        )}
      />
    </Section>
  );
}

export function SourceFields({ form }: { form: SourceForm }) {
  const { t } = useTranslation('intake');
  const { control } = form;
  return (
    <>
      <PurposeSection form={form} />
      <ServerSection form={form} />
      <Section
        title={t('sources.collection')}
        description={t('sources.collectionHint')}
      >
        <Columns>
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="settings.mailboxPath"
            label={t('sources.fields.mailboxPath')}
          />
          <FormDateField
            optional
            control={control}
            name="settings.startDate"
            label={t('sources.fields.startDate')}
            hint={t('sources.startDateHint')}
          />
        </Columns>
        <FormSwitchRow
          control={control}
          name="settings.active"
          label={t('sources.fields.active')}
        />
      </Section>
    </>
  );
}
