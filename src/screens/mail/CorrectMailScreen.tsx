import { useTranslation } from 'react-i18next';
import { MAX_ATTACHMENT_COUNT } from '../../../domain/files/StagedUpload';
import type { MailRecord } from '../../../domain/mail/contracts';
import { MissedEvents } from '../../components/mail/MissedEvents';
import { Button, ErrorNotice, Screen, showToast } from '../../components/ui';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../hooks/useAppNavigation';
import { useLocalFiles } from '../../hooks/useLocalFiles';
import { useMailMove } from '../../hooks/useMailMove';
import { useMailRecord } from '../../hooks/useMailRecord';
import { useRegistrationForm } from '../../hooks/useRegistrationForm';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { AttachmentField } from '../files/AttachmentField';
import { PendingScreen } from '../PendingScreen';
import { InvalidFieldsNotice } from './registration/InvalidFieldsNotice';
import { RegistrationFields } from './registration/RegistrationFields';

function CorrectionForm({ record }: { record: MailRecord }) {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useAppNavigation();
  const { item } = record;
  const form = useRegistrationForm(item);
  const [files, setFiles] = useLocalFiles();
  const { allowLeaving } = useUnsavedChangesGuard(
    form.hasInput || files.length > 0,
  );
  const { sendMove, isPending, error, missedEvents } = useMailMove(
    record,
    () => {
      showToast(t('actions.correct.done'));
      allowLeaving();
      navigation.goBack();
    },
  );
  const submitForm = form.handleSubmit(details =>
    sendMove({ move: { action: 'correct', details }, files }),
  );
  const freeFileCount = MAX_ATTACHMENT_COUNT - item.attachmentCount;

  const footer = (
    <>
      <InvalidFieldsNotice form={form} />
      <ErrorNotice error={error} />
      <Button
        label={t('common:actions.save')}
        busy={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen
      title={t('actions.correct.label')}
      subtitle={item.reference}
      onBack={navigation.goBack}
      footer={footer}
    >
      <MissedEvents events={missedEvents} timeZone={item.timeZone} />
      <RegistrationFields isCorrection form={form} />
      {freeFileCount > 0 && (
        <AttachmentField
          label={t('correct.addFiles')}
          maxCount={freeFileCount}
          files={files}
          onChange={setFiles}
        />
      )}
    </Screen>
  );
}

export function CorrectMailScreen({ route }: ScreenProps<'CorrectMail'>) {
  const { t } = useTranslation('mail');
  const source = useMailRecord(route.params.mailId);
  // Restricting the item can end the user's access before the response arrives.
  const record = useRetainedValue(source.record);
  return record ? (
    <CorrectionForm record={record} />
  ) : (
    <PendingScreen title={t('actions.correct.label')} source={source} />
  );
}
