import { useTranslation } from 'react-i18next';
import type { MailRecord } from '../../../../domain/mail/contracts';
import { isRestricted } from '../../../../domain/mail/MailItem';
import { Section, Text } from '../../../components/ui';
import { AttachmentGallery } from '../../files/AttachmentGallery';

/** The letter as it will leave, or the text of a message, then the item's files. */
export function MailDocuments({
  record: { item, attachments },
}: {
  record: MailRecord;
}) {
  const { t } = useTranslation('mail');
  return (
    <>
      {!item.letter && item.body ? (
        <Section title={t('detail.message')}>
          <Text selectable>{item.body}</Text>
        </Section>
      ) : null}
      {attachments.length > 0 && (
        <Section title={t('detail.files')}>
          <AttachmentGallery
            files={attachments}
            isRestricted={isRestricted(item)}
          />
        </Section>
      )}
    </>
  );
}
