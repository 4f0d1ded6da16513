import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveFormTemplateContract } from '../../../../domain/forms/contracts';
import {
  FORM_KINDS,
  MAX_LABEL_LENGTH,
  type FormKind,
  type FormTemplate,
} from '../../../../domain/forms/FormTemplate';
import {
  parseTemplateForm,
  toTemplateForm,
  type TemplateForm,
} from '../../../../domain/forms/TemplateForm';
import type { Site } from '../../../../domain/organisation/Site';
import { useTextBinding } from '../../../components/forms/fields/useTextBinding';
import {
  Button,
  FormChoiceField,
  FormSwitchRow,
  Screen,
  Section,
  Sheet,
  SplitView,
  TextField,
} from '../../../components/ui';
import { useTemplateLockMessage } from '../../../hooks/admin/useTemplateLockMessage';
import { useIssueResolver } from '../../../hooks/forms/useIssueResolver';
import { useLanguage } from '../../../i18n/useLanguage';
import { useLayout } from '../../../theme/useLayout';
import { EditorFrame } from '../../admin/EditorFrame';
import type { EditorProps } from '../../admin/EditorLoader';
import { useEditor } from '../../admin/useEditor';
import { FormUnitField } from '../../organisation/UnitPicker';
import { ApprovalSection } from './ApprovalSection';
import { buildStartingLayout } from './buildStartingLayout';
import { FieldListSection } from './FieldListSection';
import { TemplatePreview } from './TemplatePreview';

interface TemplateEditorProps extends EditorProps<FormTemplate> {
  title: string;
  /** Gives the preview its calendar, and a new template its currency. */
  site: Site;
  startingKind: FormKind;
}

export function TemplateEditor({
  title,
  stored,
  site,
  startingKind,
  onReload,
}: TemplateEditorProps) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { isWide } = useLayout();
  const lockMessage = useTemplateLockMessage();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [target] = useState(
    stored && { id: stored.id, version: stored.version },
  );
  const form = useForm<TemplateForm>({
    defaultValues: toTemplateForm(
      stored ?? buildStartingLayout(startingKind, site.currency, t),
      language,
    ),
    resolver: useIssueResolver<TemplateForm>(
      values => parseTemplateForm(values, language).issues,
    ),
  });
  const editor = useEditor(form, {
    contract: saveFormTemplateContract,
    buildInput: values => ({
      target,
      definition: parseTemplateForm(values, language).definition,
    }),
    savedMessage: t('templates.saved'),
  });
  const { control } = form;
  const name = useTextBinding(control, 'name');
  const kind = useWatch({ control, name: 'kind' });
  const previewTitles = {
    title: t('templates.preview'),
    subtitle: t('templates.previewHint'),
  };
  const preview = <TemplatePreview control={control} site={site} />;

  const editorPane = (
    <EditorFrame
      title={title}
      editor={editor}
      onReload={onReload}
      lockMessage={lockMessage}
    >
      <TextField
        label={t('templates.name')}
        maxLength={MAX_LABEL_LENGTH}
        {...name}
      />
      <FormChoiceField
        control={control}
        name="kind"
        label={t('templates.kind')}
        hint={t(`kindHints.${kind}`)}
        options={FORM_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
      />
      <FieldListSection control={control} />
      {!isWide && (
        <Button
          variant="outline"
          icon="eye-outline"
          label={t('templates.preview')}
          onPress={() => setIsPreviewOpen(true)}
        />
      )}
      <ApprovalSection control={control} />
      <Section title={t('templates.afterApproval')}>
        <FormUnitField
          optional
          alwaysVisible
          control={control}
          name="fulfillingUnitId"
          label={t('templates.fulfillingUnit')}
          hint={t('templates.fulfillingUnitHint')}
        />
      </Section>
      <FormSwitchRow
        control={control}
        name="active"
        label={t('templates.active')}
        description={t('templates.activeHint')}
      />
    </EditorFrame>
  );
  return (
    <>
      <SplitView
        primaryWidth="55%"
        primary={editorPane}
        secondary={
          <Screen compact {...previewTitles}>
            {preview}
          </Screen>
        }
      />
      {isPreviewOpen && !isWide && (
        <Sheet
          visible
          {...previewTitles}
          onClose={() => setIsPreviewOpen(false)}
        >
          {preview}
        </Sheet>
      )}
    </>
  );
}
