import { randomUUID } from 'node:crypto';
import { DomainError } from '../../../domain/common/DomainError';
import { canReadMail } from '../../../domain/mail/access';
import { buildEvent } from '../../../domain/mail/MailChange';
import {
  isRestricted,
  MAIL_ITEMS,
  type MailItem,
} from '../../../domain/mail/MailItem';
import {
  ROUTING_EVENTS,
  VIEWED_COMMENT,
} from '../../../domain/mail/RoutingEvent';
import { getDocumentRef } from '../runtime/collections';
import type { CallContext } from '../runtime/Services';

type ViewContext = Pick<CallContext, 'firestore' | 'caller' | 'now'>;

/** Commits a "viewed" event for each restricted item. Await it before returning their content. */
export async function logRestrictedViews(
  context: ViewContext,
  items: Pick<MailItem, 'id' | 'version' | 'confidentiality'>[],
): Promise<void> {
  const restrictedItems = items.filter(isRestricted);
  if (restrictedItems.length === 0) {
    return;
  }
  const batch = context.firestore.batch();
  for (const item of restrictedItems) {
    const event = buildEvent(context, item, randomUUID(), {
      action: 'view',
      comment: VIEWED_COMMENT,
    });
    batch.create(
      getDocumentRef(context.firestore, ROUTING_EVENTS, event.id),
      event,
    );
  }
  await batch.commit();
}

/** Returns the item if the caller may read it, after logging the view if it is restricted. */
export async function loadReadableMail(
  context: CallContext,
  mailId: string,
): Promise<MailItem> {
  const item = await context.reader.get(MAIL_ITEMS, mailId);
  if (!canReadMail(context.caller, item, context.now)) {
    throw new DomainError('common.forbidden');
  }
  await logRestrictedViews(context, [item]);
  return item;
}
