import { useTranslation } from 'react-i18next';
import { MAX_ATTACHMENT_COUNT } from '../../../../domain/files/StagedUpload';
import { isRestricted } from '../../../../domain/mail/MailItem';
import { canWriteForUnit } from '../../../../domain/mail/permissions';
import { HandlingFields } from '../../../components/mail/HandlingFields';
import {
  Columns,
  Divider,
  FormChoiceField,
  FormSwitchRow,
  FormTextField,
  Stack,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { AttachmentField } from '../../files/AttachmentField';
import { AttachmentGallery } from '../../files/AttachmentGallery';
import { FormUnitField } from '../../organisation/UnitPicker';
import { useLanguageOptions } from '../useLanguageOptions';
import { RecipientFields } from './RecipientFields';
import { TemplateButton } from './TemplateButton';
import type { LetterFormState } from './useLetterForm';

interface ComposerFieldsProps {
  state: LetterFormState;
  isNewLetter: boolean;
  hasOriginal: boolean;
}

export function ComposerFields({
  state,
  isNewLetter,
  hasOriginal,
}: ComposerFieldsProps) {
  const { t } = useTranslation('letters');
  const { user } = useSession();
  const languages = useLanguageOptions();
  const { control, draft, keptAttachments } = state;
  return (
    <>
      <RecipientFields control={control} setValue={state.setValue} />
      <FormTextField
        control={control}
        name="subject"
        label={t('fields.subject')}
      />
      <Stack gap="xxs">
        <FormTextField
          multiline
          minLineCount={8}
          control={control}
          name="body"
          label={t('fields.body')}
        />
        <TemplateButton onSelect={state.applyTemplate} />
      </Stack>
      <AttachmentField
        optional
        files={draft.files}
        maxCount={MAX_ATTACHMENT_COUNT - keptAttachments.length}
        onChange={state.setFiles}
      >
        <AttachmentGallery
          files={keptAttachments}
          isRestricted={isRestricted(draft.form)}
          onRemove={state.removeAttachment}
        />
      </AttachmentField>
      <Divider />
      {isNewLetter && (
        <FormUnitField
          control={control}
          name="ownerUnitId"
          label={t('fields.unit')}
          siteIds={user.siteIds}
          isSelectable={unit => canWriteForUnit(user, unit)}
        />
      )}
      <Columns>
        <FormTextField
          optional
          control={control}
          name="externalRef"
          label={t('fields.externalRef')}
          autoCorrect={false}
        />
        <FormChoiceField
          control={control}
          name="language"
          label={t('fields.language')}
          options={languages}
        />
      </Columns>
      <HandlingFields
        control={control}
        priorityName="priority"
        confidentialityName={isNewLetter ? 'confidentiality' : undefined}
      />
      {hasOriginal && (
        <FormSwitchRow
          control={control}
          name="isInterim"
          label={t('fields.interim')}
          description={t('fields.interimHint')}
        />
      )}
    </>
  );
}
