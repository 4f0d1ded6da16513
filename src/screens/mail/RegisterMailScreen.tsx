import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '../../../domain/common/DomainError';
import type { Registration } from '../../../domain/mail/schemas';
import {
  Button,
  ErrorNotice,
  Screen,
  showToast,
  SplitView,
} from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLocalFiles } from '../../hooks/useLocalFiles';
import { useRegistrationForm } from '../../hooks/useRegistrationForm';
import { useRegistrationQueue } from '../../hooks/useRegistrationQueue';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RegistrationOutcome } from '../../usecases/queue/saveRegistration';
import { AttachmentField } from '../files/AttachmentField';
import { LocalFilesPreview } from '../files/LocalFilesPreview';
import { InvalidFieldsNotice } from './registration/InvalidFieldsNotice';
import { RegistrationFields } from './registration/RegistrationFields';
import { RegistrationReadText } from './registration/RegistrationReadText';
import { RegistrationReceiptView } from './registration/RegistrationReceiptView';

export function RegisterMailScreen({
  navigation,
  route,
}: ScreenProps<'RegisterMail'>) {
  const { t } = useTranslation(['mail', 'common']);
  const queue = useRegistrationQueue(route.params?.queueEntryId);
  // A copy, because the queue withdraws its draft while that is being sent again.
  const [draft] = useState(queue.draft);
  const form = useRegistrationForm(draft?.registration);
  const [files, setFiles] = useLocalFiles(draft?.files);
  const { allowLeaving } = useUnsavedChangesGuard(
    form.hasInput || (files.length > 0 && files !== draft?.files),
  );
  const saving = useMutation({
    mutationFn: (registration: Registration) =>
      queue.saveRegistration(registration, files),
  });

  const handleSaved = (outcome: RegistrationOutcome) => {
    allowLeaving();
    if (outcome.status === 'queued') {
      navigation.replace('QueuedMail', { entryId: outcome.entryId });
    } else if (outcome.receipt.canRead) {
      showToast(t('register.done', { reference: outcome.receipt.reference }));
      navigation.replace('MailDetail', {
        mailId: outcome.receipt.mailId,
        followsRegistration: true,
      });
    }
  };
  const submitForm = form.handleSubmit(registration =>
    saving.mutate(registration, { onSuccess: handleSaved }),
  );

  if (saving.data?.status === 'registered' && !saving.data.receipt.canRead) {
    return (
      <RegistrationReceiptView
        receipt={saving.data.receipt}
        onRegisterAnother={() => navigation.replace('RegisterMail')}
        onDone={navigation.goBack}
      />
    );
  }

  const draftError =
    draft?.error && new DomainError(draft.error.code, draft.error.params);
  const footer = (
    <>
      <InvalidFieldsNotice form={form} />
      <ErrorNotice error={saving.isIdle ? draftError : saving.error} />
      <Button
        label={t('common:actions.save')}
        busy={saving.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <SplitView
      primaryWidth="50%"
      primary={
        <Screen
          title={t('register.title')}
          onBack={navigation.goBack}
          footer={footer}
        >
          <AttachmentField files={files} onChange={setFiles} />
          <RegistrationReadText
            form={form}
            files={files}
            onFilesChange={setFiles}
          />
          <RegistrationFields form={form} />
        </Screen>
      }
      secondary={
        <Screen compact scroll={false} title={t('register.preview')}>
          <LocalFilesPreview files={files} />
        </Screen>
      }
    />
  );
}
