import { useTranslation } from 'react-i18next';
import type { MailRecord } from '../../../domain/mail/contracts';
import type { EventType } from '../../../domain/mail/RoutingEvent';
import { Notice } from '../ui';

const HANDOFF_EVENT_TYPES: EventType[] = [
  'assigned',
  'forwarded',
  'approval_requested',
  'rejected',
  'reopened',
];

/** The comment that came with the latest hand-off, which its recipient should read first. */
export function RoutingNote({ record }: { record: MailRecord }) {
  const { t } = useTranslation('mail');
  const lastMove = record.events
    .filter(event => event.type !== 'annotated')
    .pop();
  if (
    !lastMove?.comment ||
    !lastMove.fromUserName ||
    !HANDOFF_EVENT_TYPES.includes(lastMove.type)
  ) {
    return null;
  }
  const { action, comment, fromUserName: name } = lastMove;
  const isReturned = action === 'reject' || action === 'sendBack';
  return (
    <Notice
      tone={isReturned ? 'warning' : 'info'}
      icon="comment-text-outline"
      title={t(`routingNote.${isReturned ? action : 'default'}`, { name })}
      message={comment}
    />
  );
}
