import { DomainError } from '../../../domain/common/DomainError';
import {
  readDispatchLabelContract,
  readMailContract,
  type MailRecord,
} from '../../../domain/mail/contracts';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { listAllowedActions } from '../../../domain/mail/permissions';
import {
  compareEvents,
  ROUTING_EVENTS,
  type RoutingEvent,
} from '../../../domain/mail/RoutingEvent';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import type { CallContext, Services } from '../runtime/Services';
import { loadReadableMail, logRestrictedViews } from './loadReadableMail';
import { listMailAttachments } from './mailAttachments';
import { prefetchMailItem } from './mailStore';

/** The timeline shows this many of the latest views. An item's export has them all. */
const MAX_VIEW_EVENT_COUNT = 100;

async function listTimelineEvents(
  { firestore }: Services,
  mailId: string,
): Promise<RoutingEvent[]> {
  const events = getCollection(firestore, ROUTING_EVENTS).where(
    'mailId',
    '==',
    mailId,
  );
  const [changes, views] = await Promise.all([
    listDocuments(events.where('isView', '==', false)),
    listDocuments(
      events
        .where('isView', '==', true)
        .orderBy('at', 'desc')
        .limit(MAX_VIEW_EVENT_COUNT),
    ),
  ]);
  return [...changes, ...views].sort(compareEvents);
}

async function readMailRecord(
  context: CallContext,
  { mailId }: { mailId: string },
): Promise<MailRecord> {
  const item = await loadReadableMail(context, mailId);
  const [events, attachments] = await Promise.all([
    listTimelineEvents(context, mailId),
    listMailAttachments(context, item),
  ]);
  return { item, events, attachments };
}

export const readMail = defineCallable(
  readMailContract,
  { roles: MAIL_ROLES, prefetch: prefetchMailItem },
  readMailRecord,
);

export const readDispatchLabel = defineCallable(
  readDispatchLabelContract,
  { roles: ['clerk', 'admin'], prefetch: prefetchMailItem },
  async (context, { mailId }) => {
    const item = await context.reader.get(MAIL_ITEMS, mailId);
    if (
      !listAllowedActions(context.caller, item, context.now).includes(
        'confirmDispatch',
      )
    ) {
      throw new DomainError('common.forbidden');
    }
    await logRestrictedViews(context, [item]);
    const {
      reference,
      version,
      channel,
      correspondentName,
      correspondentOrg,
      correspondentAddress,
      correspondentFax,
    } = item;
    return {
      reference,
      version,
      channel,
      correspondentName,
      correspondentOrg,
      correspondentAddress,
      correspondentFax,
    };
  },
);
