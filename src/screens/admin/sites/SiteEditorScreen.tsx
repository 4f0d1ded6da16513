import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSiteContract } from '../../../../domain/admin/contracts';
import { getSiteFields } from '../../../../domain/admin/editableFields';
import { SITES, type Site } from '../../../../domain/organisation/Site';
import {
  Columns,
  FormChoiceField,
  FormSwitchRow,
  FormTextField,
  Section,
} from '../../../components/ui';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLanguageOptions } from '../../letters/useLanguageOptions';
import { EditorFrame } from '../EditorFrame';
import { EditorLoader, type EditorProps } from '../EditorLoader';
import { useEditor } from '../useEditor';
import { CalendarSection } from './CalendarSection';
import { SiteIdentityFields } from './SiteIdentityFields';
import { useSiteForm, type SiteControl } from './useSiteForm';

function LetterheadSection({ control }: { control: SiteControl }) {
  const { t } = useTranslation('admin');
  return (
    <Section
      title={t('sites.letterhead')}
      description={t('sites.letterheadDescription')}
    >
      <FormTextField
        optional
        control={control}
        name="letterhead.organisationName"
        label={t('fields.organisationName')}
      />
      <FormTextField
        optional
        multiline
        control={control}
        name="letterhead.address"
        label={t('fields.address')}
      />
      <FormTextField
        optional
        control={control}
        name="letterhead.contactLine"
        label={t('fields.contactLine')}
        hint={t('sites.contactHint')}
      />
      <FormTextField
        optional
        multiline
        control={control}
        name="letterhead.footer"
        label={t('fields.footer')}
      />
    </Section>
  );
}

function SiteEditor({ stored, onReload }: EditorProps<Site>) {
  const { t } = useTranslation(['admin', 'common']);
  const [expectedFields] = useState(stored && getSiteFields(stored));
  const form = useSiteForm(expectedFields);
  const editor = useEditor(form, {
    contract: saveSiteContract,
    buildInput: site => ({ siteId: stored?.id ?? null, site, expectedFields }),
    savedMessage: t('sites.saved'),
  });
  const { control } = form;
  const languages = useLanguageOptions();
  return (
    <EditorFrame
      title={stored?.name ?? t('sites.new')}
      editor={editor}
      onReload={onReload}
    >
      <Section title={t('fields.site')}>
        <SiteIdentityFields control={control} />
        <Columns>
          <FormTextField
            control={control}
            name="currency"
            label={t('fields.currency')}
            hint={t('sites.currencyHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormChoiceField
            control={control}
            name="language"
            label={t('fields.language')}
            options={languages}
          />
        </Columns>
        {stored && (
          <FormSwitchRow
            control={control}
            name="active"
            label={t('fields.active')}
            description={t('sites.activeDescription')}
          />
        )}
      </Section>
      <CalendarSection control={control} />
      <LetterheadSection control={control} />
    </EditorFrame>
  );
}

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>) {
  const { t } = useTranslation('admin');
  const source = useLiveDocument(SITES, route.params?.siteId ?? null);
  return (
    <EditorLoader
      title={t('fields.site')}
      source={source}
      renderEditor={props => <SiteEditor {...props} />}
    />
  );
}
