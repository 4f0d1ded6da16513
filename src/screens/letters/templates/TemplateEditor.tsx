import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DomainError } from '../../../../domain/common/DomainError';
import {
  deleteLetterTemplateContract,
  saveLetterTemplateContract,
} from '../../../../domain/letters/contracts';
import {
  letterTemplateSchema,
  type LetterTemplate,
} from '../../../../domain/letters/LetterTemplate';
import {
  Button,
  Columns,
  ErrorNotice,
  FormChoiceField,
  FormTextField,
  IconButton,
  Notice,
  Screen,
  showToast,
  useConfirm,
} from '../../../components/ui';
import { useTemplateLockMessage } from '../../../hooks/admin/useTemplateLockMessage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useLanguage } from '../../../i18n/useLanguage';
import { useLanguageOptions } from '../useLanguageOptions';
import { TemplateBodyField } from './TemplateBodyField';

interface TemplateEditorProps {
  /** Null for a new template. */
  template: LetterTemplate | null;
  onConflict(): void;
}

export function TemplateEditor({ template, onConflict }: TemplateEditorProps) {
  const { t } = useTranslation(['letters', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const language = useLanguage();
  const languages = useLanguageOptions();
  const lockMessage = useTemplateLockMessage();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: template ?? { name: '', language, subject: '', body: '' },
    resolver: zodResolver(letterTemplateSchema),
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const getCallbacks = (successText: string) => ({
    onSuccess() {
      showToast(successText);
      allowLeaving();
      navigation.goBack();
    },
    onError(error: DomainError) {
      if (error.kind === 'conflict') {
        onConflict();
      }
    },
  });
  const saving = useCommand(
    saveLetterTemplateContract,
    getCallbacks(t('templates.saved')),
  );
  const deletion = useCommand(
    deleteLetterTemplateContract,
    getCallbacks(t('templates.deleted')),
  );
  const target = template && { id: template.id, version: template.version };

  async function deleteTemplate(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('templates.deleteTitle'),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed && target) {
      deletion.mutate({ target });
    }
  }

  return (
    <Screen
      title={t(template ? 'templates.edit' : 'templates.new')}
      onBack={navigation.goBack}
      actions={
        template &&
        !lockMessage && (
          <IconButton
            icon="trash-can-outline"
            label={t('common:actions.delete')}
            busy={deletion.isPending}
            onPress={deleteTemplate}
          />
        )
      }
      footer={
        lockMessage ? (
          <Notice icon="lock-outline" message={lockMessage} />
        ) : (
          <>
            <ErrorNotice error={saving.error ?? deletion.error} />
            <Button
              label={t('common:actions.save')}
              busy={saving.isPending}
              onPress={handleSubmit(fields =>
                saving.mutate({ target, fields }),
              )}
            />
          </>
        )
      }
    >
      <Columns>
        <FormTextField
          control={control}
          name="name"
          label={t('templates.name')}
        />
        <FormChoiceField
          control={control}
          name="language"
          label={t('fields.language')}
          options={languages}
        />
      </Columns>
      <FormTextField
        optional
        control={control}
        name="subject"
        label={t('fields.subject')}
        hint={t('templates.subjectHint')}
      />
      <TemplateBodyField control={control} />
    </Screen>
  );
}
