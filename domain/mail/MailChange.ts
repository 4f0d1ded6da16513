import type { User } from '../organisation/User';
import { buildReaders } from './access';
import type { MailItem } from './MailItem';
import { EVENT_TYPES_BY_ACTION, type RoutingEvent } from './RoutingEvent';

/** Who makes a change, and when. `caller` is null for a job. */
export interface ChangeOrigin {
  caller: Pick<User, 'id' | 'displayName'> | null;
  now: number;
}

/** One atomic change of one item. `before` is null when the item is new. */
export interface MailChange {
  before: MailItem | null;
  after: MailItem;
  events: RoutingEvent[];
}

type OptionalEventField =
  | 'onBehalfOfName'
  | 'toUserId'
  | 'toUserName'
  | 'toUnitId'
  | 'toUnitName'
  | 'relatedMailId'
  | 'relatedReference'
  | 'comment'
  | 'changes';

export type EventDraft = Pick<RoutingEvent, 'action'> &
  Partial<Pick<RoutingEvent, OptionalEventField>>;

export function buildEvent(
  origin: ChangeOrigin,
  item: Pick<MailItem, 'id' | 'version'>,
  eventId: string,
  draft: EventDraft,
): RoutingEvent {
  return {
    id: eventId,
    mailId: item.id,
    type: EVENT_TYPES_BY_ACTION[draft.action],
    isView: draft.action === 'view',
    fromUserId: origin.caller?.id ?? null,
    fromUserName: origin.caller?.displayName ?? null,
    onBehalfOfName: null,
    toUserId: null,
    toUserName: null,
    toUnitId: null,
    toUnitName: null,
    relatedMailId: null,
    relatedReference: null,
    comment: null,
    changes: [],
    version: item.version,
    at: origin.now,
    ...draft,
  };
}

/** Applies `patch`, raises the version by one and records the events. Version 0 marks an unsaved item. */
export function changeMail(
  origin: ChangeOrigin,
  item: MailItem,
  patch: Partial<MailItem>,
  ...drafts: [EventDraft, ...EventDraft[]]
): MailChange {
  const patched = {
    ...item,
    ...patch,
    version: item.version + 1,
    updatedAt: origin.now,
  };
  const after = { ...patched, readers: buildReaders(patched) };
  const events = drafts.map((draft, index) =>
    buildEvent(origin, after, `${after.id}-${after.version}-${index}`, draft),
  );
  return { before: item.version === 0 ? null : item, after, events };
}
