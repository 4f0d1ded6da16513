import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegistrationReceipt } from '../../../domain/mail/contracts';
import {
  Button,
  ErrorNotice,
  Screen,
  showToast,
  SplitView,
} from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRegisterMail } from '../../hooks/useRegisterMail';
import { useRegistrationForm } from '../../hooks/useRegistrationForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { LocalFile } from '../../services/LocalFile';
import { AttachmentField } from '../files/AttachmentField';
import { LocalFilesPreview } from '../files/LocalFilesPreview';
import { InvalidFieldsNotice } from './registration/InvalidFieldsNotice';
import { RegistrationFields } from './registration/RegistrationFields';
import { RegistrationReceiptView } from './registration/RegistrationReceiptView';

export function RegisterMailScreen({
  navigation,
}: ScreenProps<'RegisterMail'>) {
  const { t } = useTranslation(['mail', 'common']);
  const form = useRegistrationForm();
  const [files, setFiles] = useState<LocalFile[]>([]);
  const {
    mutate: registerMail,
    data: receipt,
    error,
    isPending,
  } = useRegisterMail();
  const { allowLeaving } = useUnsavedChangesGuard(
    form.hasInput || files.length > 0,
  );

  const handleRegistered = ({
    mailId,
    reference,
    canRead,
  }: RegistrationReceipt) => {
    allowLeaving();
    if (canRead) {
      showToast(t('register.done', { reference }));
      navigation.replace('MailDetail', { mailId });
    }
  };
  const submitForm = form.handleSubmit(registration =>
    registerMail({ registration, files }, { onSuccess: handleRegistered }),
  );

  if (receipt && !receipt.canRead) {
    return (
      <RegistrationReceiptView
        receipt={receipt}
        onRegisterAnother={() => navigation.replace('RegisterMail')}
        onDone={navigation.goBack}
      />
    );
  }

  const footer = (
    <>
      <InvalidFieldsNotice form={form} />
      <ErrorNotice error={error} />
      <Button
        label={t(
          error?.kind === 'unavailable'
            ? 'common:actions.retry'
            : 'common:actions.save',
        )}
        busy={isPending}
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
