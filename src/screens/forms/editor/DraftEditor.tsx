import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Site } from '../../../../domain/organisation/Site';
import {
  FieldAnchorsContext,
  useFieldAnchors,
} from '../../../components/forms/fields/FieldAnchor';
import {
  ActionMenu,
  Screen,
  showToast,
  useConfirm,
  type MenuAction,
} from '../../../components/ui';
import {
  useDraftActions,
  type DraftSetup,
} from '../../../hooks/forms/useDraftActions';
import { useFormInput } from '../../../hooks/forms/useFormInput';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { DraftFilesProvider } from './DraftFilesProvider';
import { DraftFooter } from './DraftFooter';
import { FormFields } from './FormFields';

export function DraftEditor({ site, ...setup }: DraftSetup & { site: Site }) {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { formId, template, source } = setup;
  const { form, layout, listIssues } = useFormInput(
    template,
    site,
    source.input,
  );
  const { writer, status, saveDraft, submission, deletion } = useDraftActions(
    form,
    setup,
  );
  const { anchorsByPath, scrollRef, contentRef, scrollToInput } =
    useFieldAnchors();
  const { allowLeaving } = useUnsavedChangesGuard(status === 'failed');

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  function openSubmittedForm(): void {
    allowLeaving();
    navigation.dispatch(StackActions.replace('FormDetail', { formId }));
  }

  function submitDraft(): void {
    Keyboard.dismiss();
    submission.mutate(undefined, { onSuccess: openSubmittedForm });
  }

  function showFirstIssue(): void {
    const [issue] = listIssues(form.getValues());
    if (issue) {
      scrollToInput(issue.path);
      form.setFocus(issue.path);
    }
  }

  async function saveAndClose(): Promise<void> {
    if (await saveDraft()) {
      showToast(t('editor.status.saved'));
      closeEditor();
    }
  }

  async function copyDraft(): Promise<void> {
    if (await saveDraft()) {
      navigation.dispatch(
        StackActions.replace('FormEditor', { copyOfId: formId }),
      );
    }
  }

  async function deleteDraft(): Promise<void> {
    if (
      await confirm({
        title: t('editor.deleteQuestion'),
        message: t('editor.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        destructive: true,
      })
    ) {
      deletion.mutate(undefined, { onSuccess: closeEditor });
    }
  }

  const menuActions: MenuAction[] = [
    { icon: 'content-copy', label: t('detail.copy'), onPress: copyDraft },
    {
      icon: 'delete-outline',
      label: t('editor.delete'),
      destructive: true,
      onPress: deleteDraft,
    },
  ];
  return (
    <Screen
      title={template.name}
      subtitle={t(`editor.status.${status}`)}
      onBack={navigation.goBack}
      actions={!submission.isPending && <ActionMenu actions={menuActions} />}
      scrollRef={scrollRef}
      footer={
        <DraftFooter
          control={form.control}
          isRetired={!template.active}
          isSubmitting={submission.isPending}
          error={submission.error ?? deletion.error}
          onSave={saveAndClose}
          onSubmit={form.handleSubmit(submitDraft, showFirstIssue)}
        />
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={submission.isPending && styles.locked}
      >
        <FieldAnchorsContext value={anchorsByPath}>
          <DraftFilesProvider writer={writer} storedFiles={setup.storedFiles}>
            <FormFields control={form.control} layout={layout} site={site} />
          </DraftFilesProvider>
        </FieldAnchorsContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
