import { useTranslation } from 'react-i18next';
import { getCorrespondentLabel } from '../../../../domain/mail/MailSummary';
import {
  ErrorNotice,
  Section,
  SkeletonList,
  Stack,
  Text,
} from '../../../components/ui';
import { useMailRecord } from '../../../hooks/useMailRecord';
import { MailFiles } from './MailFiles';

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
  const { item } = record;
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
      <MailFiles record={record} />
    </Section>
  );
}
