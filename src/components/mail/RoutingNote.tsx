import { useTranslation } from 'react-i18next';
import type { MailRecord } from '../../../domain/mail/contracts';
import type {
  EventType,
  RoutingEvent,
} from '../../../domain/mail/RoutingEvent';
import { Notice } from '../ui';

const HANDOFF_EVENT_TYPES: EventType[] = [
  'assigned',
  'forwarded',
  'approval_requested',
  'rejected',
  'reopened',
];

interface RoutingNoteProps {
  record: MailRecord;
  readerId: string;
}

/** The comment that came with the latest hand-off or with the reader's copy, which they should read first. */
export function RoutingNote({ record, readerId }: RoutingNoteProps) {
  const { t } = useTranslation('mail');
  const isOwnCopy = (event: RoutingEvent) =>
    event.action === 'copy' && event.toUserId === readerId;
  const lastMove = record.events
    .filter(event => event.type !== 'annotated' || isOwnCopy(event))
    .pop();
  if (
    !lastMove?.comment ||
    !lastMove.fromUserName ||
    !(HANDOFF_EVENT_TYPES.includes(lastMove.type) || isOwnCopy(lastMove))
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
