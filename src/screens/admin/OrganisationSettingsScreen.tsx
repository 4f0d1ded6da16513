import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canHandleMail } from '../../../domain/admin/adminScope';
import { saveSettingsContract } from '../../../domain/admin/contracts';
import { settingsSchema } from '../../../domain/admin/schemas';
import { normalizeText } from '../../../domain/common/text';
import {
  DEFAULT_ORGANISATION_SETTINGS,
  type OrganisationSettings,
} from '../../../domain/organisation/OrganisationSettings';
import {
  Columns,
  FormSwitchRow,
  Section,
  TextField,
  useFormField,
  type FieldProps,
  type FormBinding,
} from '../../components/ui';
import { useOrganisationSettings } from '../../hooks/organisation/useOrganisationSettings';
import { FormUserField } from '../organisation/UserPicker';
import { EditorFrame } from './EditorFrame';
import { EditorLoader, type EditorProps } from './EditorLoader';
import { useEditor } from './useEditor';

type DayCountName =
  'normalDeadlineDays' | 'urgentDeadlineDays' | 'archiveDelayDays';

function DayCountField({
  control,
  name,
  ...fieldProps
}: FieldProps &
  FormBinding<OrganisationSettings, OrganisationSettings, DayCountName>) {
  const { ref, value, onChange, error } = useFormField({ control, name });
  const [text, setText] = useState(String(value));
  const changeText = (typedText: string) => {
    setText(typedText);
    onChange(Number(normalizeText(typedText)));
  };
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      error={error}
    />
  );
}

function SettingsEditor({
  stored,
  onReload,
}: EditorProps<OrganisationSettings>) {
  const { t } = useTranslation('admin');
  const [expectedFields] = useState({
    ...(stored ?? DEFAULT_ORGANISATION_SETTINGS),
  });
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: expectedFields,
  });
  const editor = useEditor(form, {
    contract: saveSettingsContract,
    buildInput: settings => ({ settings, expectedFields }),
    savedMessage: t('settings.saved'),
  });
  const { control } = form;
  return (
    <EditorFrame
      title={t('menu.OrganisationSettings.title')}
      editor={editor}
      onReload={onReload}
    >
      <Section
        title={t('settings.deadlines')}
        description={t('settings.deadlinesDescription')}
      >
        <Columns>
          <DayCountField
            control={control}
            name="normalDeadlineDays"
            label={t('fields.normalDeadlineDays')}
          />
          <DayCountField
            control={control}
            name="urgentDeadlineDays"
            label={t('fields.urgentDeadlineDays')}
          />
        </Columns>
        <FormSwitchRow
          control={control}
          name="countsWorkingDays"
          label={t('fields.countsWorkingDays')}
          description={t('settings.workingDaysDescription')}
        />
      </Section>
      <Section title={t('settings.archiving')}>
        <DayCountField
          control={control}
          name="archiveDelayDays"
          label={t('fields.archiveDelayDays')}
          hint={t('settings.archiveHint')}
        />
      </Section>
      <Section title={t('settings.approvals')}>
        <FormUserField
          optional
          control={control}
          name="alternateApproverId"
          label={t('fields.alternateApprover')}
          hint={t('settings.alternateHint')}
          isSelectable={canHandleMail}
        />
      </Section>
    </EditorFrame>
  );
}

export function OrganisationSettingsScreen() {
  const { t } = useTranslation('admin');
  const source = useOrganisationSettings({ isCached: false });
  return (
    <EditorLoader
      title={t('menu.OrganisationSettings.title')}
      source={source}
      renderEditor={props => <SettingsEditor {...props} />}
    />
  );
}
