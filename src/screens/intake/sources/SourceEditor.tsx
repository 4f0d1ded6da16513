import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteMailSourceContract,
  saveMailSourceContract,
  testMailSourceContract,
  type MailSourceInput,
} from '../../../../domain/intake/contracts';
import type { MailSource } from '../../../../domain/intake/MailSource';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import {
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  Row,
  Screen,
  showToast,
  useConfirm,
} from '../../../components/ui';
import { useApi } from '../../../context/ApiContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { SourceFields } from './SourceFields';
import { useSourceForm, type SourceForm } from './useSourceForm';

/** Its result is dropped as soon as a field changes. */
function useConnectionTest({ subscribe }: SourceForm) {
  const api = useApi();
  const test = useMutation({
    mutationFn: (input: MailSourceInput) =>
      api.call(testMailSourceContract, input, {
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
  });
  const { reset } = test;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: reset }),
    [subscribe, reset],
  );
  return test;
}

export function SourceEditor({ source }: { source: MailSource | null }) {
  const { t } = useTranslation(['intake', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const form = useSourceForm(source);
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const test = useConnectionTest(form);
  const save = useCommand(saveMailSourceContract);
  const removal = useCommand(deleteMailSourceContract);

  function leaveEditor(message: string): void {
    allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  async function removeSource({ id, name }: MailSource): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sources.removeTitle', { name }),
      message: t('sources.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      removal.mutate(
        { sourceId: id },
        { onSuccess: () => leaveEditor(t('sources.removed')) },
      );
    }
  }

  const footer = (
    <>
      {test.data && (
        <Notice
          tone="success"
          message={t('sources.testPassed', { count: test.data.messageCount })}
        />
      )}
      <ErrorNotice error={test.error ?? save.error ?? removal.error} />
      <Row wrap>
        <Button
          variant="outline"
          label={t('sources.test')}
          busy={test.isPending}
          onPress={form.handleSubmit(input => test.mutate(input))}
        />
        <Button
          grow
          label={t('common:actions.save')}
          busy={save.isPending}
          onPress={form.handleSubmit(input =>
            save.mutate(input, {
              onSuccess: () => leaveEditor(t('sources.saved')),
            }),
          )}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={source?.name ?? t('sources.add')}
      onBack={navigation.goBack}
      actions={
        source && (
          <IconButton
            icon="delete-outline"
            label={t('sources.remove')}
            busy={removal.isPending}
            onPress={() => removeSource(source)}
          />
        )
      }
      footer={footer}
    >
      <SourceFields form={form} />
    </Screen>
  );
}
