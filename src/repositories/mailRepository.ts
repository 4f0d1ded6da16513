import { ATTACHMENTS, type Attachment } from '../../domain/files/Attachment';
import {
  listInboxKeys,
  listReaderKeys,
  listRouterKeys,
} from '../../domain/mail/access';
import type { Channel, Direction, Priority } from '../../domain/mail/MailItem';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../domain/mail/MailSummary';
import {
  ROUTING_EVENTS,
  type RoutingEvent,
} from '../../domain/mail/RoutingEvent';
import type { User } from '../../domain/organisation/User';
import type { Filter, ListQuery } from './ListQuery';

export const MAX_EVENT_COUNT = 1_000;
/** Above the limit for documents, because each printed letter adds a PDF. */
export const MAX_FILE_COUNT = 100;

export const INBOX_TABS = ['ToProcess', 'AssignedByMe', 'Closed'] as const;
export type InboxTab = (typeof INBOX_TABS)[number];

export interface InboxFilters {
  direction: Direction | null;
  channel: Channel | null;
  priority: Priority | null;
  siteId: string | null;
}

export const NO_INBOX_FILTERS: InboxFilters = {
  direction: null,
  channel: null,
  priority: null,
  siteId: null,
};

export function countActiveFilters(filters: InboxFilters): number {
  return Object.values(filters).filter(value => value !== null).length;
}

function getTabQuery(
  user: User,
  tab: InboxTab,
): Pick<ListQuery<MailSummary>, 'filters' | 'orderBy'> {
  switch (tab) {
    case 'ToProcess':
      return {
        filters: [['waitingFor', 'array-contains-any', listInboxKeys(user)]],
        orderBy: [['dueDate', 'asc']],
      };
    case 'AssignedByMe':
      return {
        filters: [['routedBy', 'array-contains-any', listRouterKeys(user)]],
        orderBy: [['updatedAt', 'desc']],
      };
    case 'Closed':
      return {
        filters: [
          ['readers', 'array-contains-any', listReaderKeys(user)],
          ['status', '==', 'closed'],
        ],
        orderBy: [['updatedAt', 'desc']],
      };
  }
}

export function buildInboxQuery(
  user: User,
  tab: InboxTab,
  inboxFilters = NO_INBOX_FILTERS,
): ListQuery<MailSummary> {
  const { filters, orderBy } = getTabQuery(user, tab);
  const siteIds = inboxFilters.siteId ? [inboxFilters.siteId] : user.siteIds;
  const chosenFilters = (['direction', 'channel', 'priority'] as const)
    .filter(field => inboxFilters[field] !== null)
    .map((field): Filter<MailSummary> => [field, '==', inboxFilters[field]]);
  return {
    collection: MAIL_SUMMARIES,
    filters: [['siteId', 'in', siteIds], ...filters, ...chosenFilters],
    orderBy,
  };
}

/** Newest first, so that a limit drops the oldest events. */
export function buildMailEventsQuery(mailId: string): ListQuery<RoutingEvent> {
  return {
    collection: ROUTING_EVENTS,
    filters: [['mailId', '==', mailId]],
    orderBy: [['version', 'desc']],
  };
}

export function buildMailAttachmentsQuery(
  mailId: string,
): ListQuery<Attachment> {
  return {
    collection: ATTACHMENTS,
    filters: [
      ['parentType', '==', 'mail'],
      ['parentId', '==', mailId],
    ],
    orderBy: [['uploadedAt', 'asc']],
  };
}
