import { useTranslation } from 'react-i18next';
import { isRestricted } from '../../../../domain/mail/MailItem';
import { getCorrespondentLabel } from '../../../../domain/mail/MailSummary';
import {
  ErrorNotice,
  Section,
  SkeletonList,
  Stack,
  Text,
} from '../../../components/ui';
import { useMailRecord } from '../../../hooks/useMailRecord';
import { AttachmentGallery } from '../../files/AttachmentGallery';

/** The item that a reply answers, for the approver to read beside the reply. */
export function OriginalMail({ mailId }: { mailId: string }) {
  const { t } = useTranslation('mail');
  const { record, error, retry } = useMailRecord(mailId);
  if (!record) {
    return error ? (
      <ErrorNotice error={error} onRetry={retry} />
    ) : (
      <SkeletonList rowCount={1} />
    );
  }
  const { item, attachments } = record;
  return (
    <Section title={t('detail.original')} description={item.reference}>
      <Stack gap="xxs">
        <Text variant="label">{item.subject}</Text>
        <Text variant="bodySmall" color="secondary">
          {getCorrespondentLabel(item)}
        </Text>
      </Stack>
      {item.body ? (
        <Text selectable variant="bodySmall">
          {item.body}
        </Text>
      ) : null}
      {attachments.length > 0 && (
        <AttachmentGallery
          files={attachments}
          isRestricted={isRestricted(item)}
        />
      )}
    </Section>
  );
}
