import { defineCollection } from '../common/collection';
import type { MailDetails } from './MailItem';

/** Each action, with the coarser event type under which it is filed. */
export const EVENT_TYPES_BY_ACTION = {
  register: 'registered',
  assign: 'assigned',
  handOver: 'assigned',
  forwardToPerson: 'forwarded',
  forwardToUnit: 'forwarded',
  sendBack: 'forwarded',
  reorganise: 'forwarded',
  start: 'annotated',
  annotate: 'annotated',
  copy: 'annotated',
  correct: 'annotated',
  view: 'annotated',
  acknowledge: 'annotated',
  recall: 'annotated',
  attachLetterPdf: 'annotated',
  changeChannel: 'annotated',
  cancelDispatch: 'annotated',
  sendFailed: 'annotated',
  sendUnknown: 'annotated',
  bounce: 'annotated',
  requestApproval: 'approval_requested',
  submitLetter: 'approval_requested',
  sendWithoutApproval: 'approved',
  approve: 'approved',
  reject: 'rejected',
  dispatch: 'dispatched',
  close: 'closed',
  abandonReply: 'closed',
  unlinkReply: 'annotated',
  archive: 'archived',
  reopen: 'reopened',
} as const;

export type EventAction = keyof typeof EVENT_TYPES_BY_ACTION;
export type EventType = (typeof EVENT_TYPES_BY_ACTION)[EventAction];

export const VIEWED_COMMENT = 'viewed';

export interface FieldChange {
  /** For `attachment`, `after` is the name of the added file. */
  field: keyof MailDetails | 'attachment';
  before: string | number | null;
  after: string | number | null;
}

export interface RoutingEvent {
  id: string;
  mailId: string;
  type: EventType;
  action: EventAction;
  /** True only for a logged read of restricted mail, never for a typed comment. */
  isView: boolean;
  /** Null when a job made the change. */
  fromUserId: string | null;
  fromUserName: string | null;
  onBehalfOfName: string | null;
  toUserId: string | null;
  toUserName: string | null;
  toUnitId: string | null;
  toUnitName: string | null;
  /** On an original's timeline, the reply that the event concerns. */
  relatedMailId: string | null;
  relatedReference: string | null;
  comment: string | null;
  changes: FieldChange[];
  /** The item's version after the event. */
  version: number;
  at: number;
}

export const ROUTING_EVENTS = defineCollection<RoutingEvent>('routingEvents');

/** Oldest first. Versions order events even when server clocks differ. */
export function compareEvents(
  first: RoutingEvent,
  second: RoutingEvent,
): number {
  return (
    first.version - second.version ||
    first.at - second.at ||
    (first.id < second.id ? -1 : 1)
  );
}
