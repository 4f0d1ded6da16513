import { isRestricted } from '../../../../domain/mail/MailItem';
import { getCorrespondentLabel } from '../../../../domain/mail/MailSummary';
import {
  ErrorState,
  ScrollArea,
  SkeletonList,
  Stack,
  Text,
} from '../../../components/ui';
import { useMailRecord } from '../../../hooks/useMailRecord';
import { AttachmentGallery } from '../../files/AttachmentGallery';
import { FileViewer } from '../../files/FileViewer';

/** The mail that a reply answers: its scans, or its text where it has one. */
export function OriginalPane({ mailId }: { mailId: string }) {
  const { record, error, retry } = useMailRecord(mailId);
  if (!record) {
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <SkeletonList />
    );
  }
  const { item, attachments } = record;
  const filesProps = {
    files: attachments.filter(({ purpose }) => purpose === 'document'),
    isRestricted: isRestricted(item),
  };
  if (!item.body && filesProps.files.length > 0) {
    return <FileViewer {...filesProps} />;
  }
  return (
    <ScrollArea>
      <Stack gap="xs">
        <Text variant="eyebrow" color="muted">
          {item.reference}
        </Text>
        <Text variant="title">{item.subject}</Text>
        <Text color="secondary">{getCorrespondentLabel(item)}</Text>
      </Stack>
      <Text selectable>{item.body}</Text>
      <AttachmentGallery {...filesProps} />
    </ScrollArea>
  );
}
