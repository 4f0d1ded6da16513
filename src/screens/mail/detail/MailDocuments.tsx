import { useTranslation } from 'react-i18next';
import type { MailRecord } from '../../../../domain/mail/contracts';
import { LetterPreview } from '../../../components/letters/LetterPreview';
import { Section, Text } from '../../../components/ui';
import { OriginalMessageParts } from '../../intake/OtherPartsSection';
import { MailFiles } from './MailFiles';

/** The letter as it will leave, or the text of a message, then the item's files. */
export function MailDocuments({ record }: { record: MailRecord }) {
  const { t } = useTranslation('mail');
  const { item, attachments } = record;
  return (
    <>
      <LetterPreview item={item} attachments={attachments} />
      {!item.letter && item.body ? (
        <Section title={t('detail.message')}>
          <Text selectable>{item.body}</Text>
        </Section>
      ) : null}
      <MailFiles record={record} />
      <OriginalMessageParts attachments={attachments} />
    </>
  );
}
