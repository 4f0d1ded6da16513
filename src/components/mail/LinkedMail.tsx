import { useTranslation } from 'react-i18next';
import type { MailRecord } from '../../../domain/mail/contracts';
import { ListRow, Notice, Section } from '../ui';
import { DIRECTION_ICONS } from './mailAppearance';

interface LinkedMailProps {
  record: MailRecord;
  onOpenMail: (mailId: string) => void;
}

/** On an original whose reply has not left: points to the reply, where the next move is made. */
export function PendingReplyNotice({
  record: { item },
  onOpenMail,
}: LinkedMailProps) {
  const { t } = useTranslation('mail');
  const replyId = item.letter ? null : item.pairedMailId;
  return (
    replyId !== null && (
      <Notice
        tone="review"
        icon="reply-outline"
        message={t(
          item.status === 'awaiting_approval'
            ? 'linked.replyPending'
            : 'linked.replyReturned',
        )}
        action={{
          label: t('linked.openReply'),
          onPress: () => onOpenMail(replyId),
        }}
      />
    )
  );
}

/** The item that this one answers, and the replies to this one. */
export function LinkedMail({
  record: { item, events },
  onOpenMail,
}: LinkedMailProps) {
  const { t } = useTranslation('mail');
  const referencesById = new Map<string, string>();
  if (item.linkedMailId && item.linkedReference) {
    referencesById.set(item.linkedMailId, item.linkedReference);
  }
  for (const { relatedMailId, relatedReference } of events) {
    if (relatedMailId && relatedReference) {
      referencesById.set(relatedMailId, relatedReference);
    }
  }
  if (referencesById.size === 0) {
    return null;
  }
  return (
    <Section flush title={t('linked.title')}>
      {[...referencesById].map(([mailId, reference]) => {
        const isOriginal = mailId === item.linkedMailId;
        return (
          <ListRow
            key={mailId}
            icon={DIRECTION_ICONS[isOriginal ? 'in' : 'out']}
            title={reference}
            subtitle={t(isOriginal ? 'linked.original' : 'linked.reply')}
            onPress={() => onOpenMail(mailId)}
          />
        );
      })}
    </Section>
  );
}
