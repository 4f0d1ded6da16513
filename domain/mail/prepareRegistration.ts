import { getDateInTimeZone } from '../common/calendar';
import { DomainError } from '../common/DomainError';
import {
  getReferenceSeries,
  type IssuedReference,
  type ReferenceSeries,
} from '../common/reference';
import { isActiveAtSite } from '../organisation/User';
import { createUnsavedItem } from './createUnsavedItem';
import { assertValidDates, getDefaultDueDate } from './deadlines';
import { changeMail, type EventDraft, type MailChange } from './MailChange';
import type { EmailThread, MailItem } from './MailItem';
import { updateDispatch } from './moves/dispatchMoves';
import type { CommandContext } from './moves/MoveContext';
import { getToUnitFields } from './moves/routingMoves';
import { addRouter, resolveActiveOwnership } from './ownership';
import type { Registration } from './schemas';

interface RegistrationRequest {
  mailId: string;
  registration: Registration;
  /** The item named by `registration.linkedMailId`. */
  linkedItem: MailItem | null;
  attachmentCount: number;
  emailThread: EmailThread | null;
}

interface PreparedRegistration {
  series: ReferenceSeries;
  buildChange(issued: IssuedReference): MailChange;
}

function registerItem(context: CommandContext, item: MailItem): MailChange {
  const routedBy = addRouter(item, context.caller);
  const registered: EventDraft = {
    action: 'register',
    ...getToUnitFields(item),
  };
  if (item.direction !== 'out') {
    return changeMail(context, item, { routedBy }, registered);
  }
  const sentDate = getDateInTimeZone(item.receivedAt, item.timeZone);
  const dispatch = updateDispatch(item, context.now, {
    state: 'sent',
    sentDate,
  });
  return changeMail(
    context,
    item,
    { routedBy, status: 'dispatched', dispatch },
    registered,
    { action: 'dispatch' },
  );
}

/** Runs every check of a registration, so that `buildChange` can't fail once a number is drawn. */
export async function prepareRegistration(
  context: CommandContext,
  request: RegistrationRequest,
): Promise<PreparedRegistration> {
  const { caller, directory, now } = context;
  const { registration, linkedItem } = request;
  const [ownership, settings, sendingUnit] = await Promise.all([
    resolveActiveOwnership(
      directory,
      registration.ownerUnitId,
      registration.confidentiality,
    ),
    directory.getSettings(),
    registration.direction === 'internal' && registration.sendingUnitId
      ? directory.getUnit(registration.sendingUnitId)
      : null,
  ]);
  if (
    !isActiveAtSite(caller, ownership.siteId) ||
    (linkedItem && !isActiveAtSite(caller, linkedItem.siteId))
  ) {
    throw new DomainError('common.forbidden');
  }
  const site = await directory.getSite(ownership.siteId);
  assertValidDates(registration, site.timeZone, now);

  const fields = {
    id: request.mailId,
    ...registration,
    ...ownership,
    dueDate:
      registration.dueDate ?? getDefaultDueDate(registration, site, settings),
    sendingUnitId: sendingUnit?.id ?? null,
    sendingUnitName: sendingUnit?.name ?? null,
    linkedReference: linkedItem?.reference ?? null,
    attachmentCount: request.attachmentCount,
    emailThread: request.emailThread,
  };
  return {
    series: getReferenceSeries(registration.direction, site, now),
    buildChange: issued =>
      registerItem(
        context,
        createUnsavedItem(context, { ...fields, ...issued }),
      ),
  };
}
