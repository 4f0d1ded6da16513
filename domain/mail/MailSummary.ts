import { ADMINS_KEY, getPendingStep } from '../approvals/Approval';
import { defineCollection } from '../common/collection';
import { getCopyKey, isAdminKey, REGISTRY_KEY } from './access';
import { getEffectiveDueDate } from './deadlines';
import {
  isOpen,
  isRestricted,
  type Dispatch,
  type DispatchState,
  type MailItem,
} from './MailItem';

type SharedField =
  | 'id'
  | 'reference'
  | 'direction'
  | 'channel'
  | 'priority'
  | 'confidentiality'
  | 'status'
  | 'dueDate'
  | 'siteId'
  | 'timeZone'
  | 'ownerUnitId'
  | 'unitPath'
  | 'assigneeId'
  | 'assigneeName'
  | 'paperLabel'
  | 'readers'
  | 'routedBy'
  | 'receivedAt'
  | 'closedAt'
  | 'createdAt'
  | 'updatedAt'
  | 'version';

/** The list row of an item. For restricted mail it is an envelope, with no content. */
export interface MailSummary extends Pick<MailItem, SharedField> {
  /** Null when restricted. */
  subject: string | null;
  /** The correspondent, or the sending unit. Null when restricted. */
  correspondentLabel: string | null;
  dispatchState: DispatchState | null;
  /** The item's own due date while it is open, so that one range query finds overdue items. */
  openDueDate: MailItem['dueDate'];
  /** Access keys of those who must act next, and of those with a pending copy. */
  waitingFor: string[];
}

export const MAIL_SUMMARIES = defineCollection<MailSummary>('mailSummaries');

function listUnitHandlerKeys(item: MailItem): string[] {
  if (item.responsibleUnitId) {
    return [item.responsibleUnitId];
  }
  return isRestricted(item) ? [ADMINS_KEY] : [ADMINS_KEY, REGISTRY_KEY];
}

function listHandlerKeys(item: MailItem): string[] {
  return item.assigneeId ? [item.assigneeId] : listUnitHandlerKeys(item);
}

function listDispatcherKeys(item: MailItem, dispatch: Dispatch): string[] {
  if (dispatch.state === 'sending') {
    return [];
  }
  if (item.channel === 'email') {
    return isRestricted(item)
      ? listHandlerKeys(item)
      : [...listHandlerKeys(item), REGISTRY_KEY];
  }
  // A clerk can't read a restricted letter, so its author prints it first.
  const needsAuthorToPrint = isRestricted(item) && !dispatch.letterAttachmentId;
  return needsAuthorToPrint ? listHandlerKeys(item) : [REGISTRY_KEY];
}

export function listWaitingFor(item: MailItem): string[] {
  switch (item.status) {
    case 'registered':
      if (item.isWithRegistry) {
        return [isRestricted(item) ? ADMINS_KEY : REGISTRY_KEY];
      }
      return listUnitHandlerKeys(item);
    case 'assigned':
    case 'in_progress':
      return listHandlerKeys(item);
    case 'awaiting_approval': {
      const pendingStep = getPendingStep(item.approval);
      if (pendingStep) {
        return [pendingStep.approverKey];
      }
      // An original has neither: its paired reply is what waits.
      return item.dispatch ? listDispatcherKeys(item, item.dispatch) : [];
    }
    default:
      return [];
  }
}

function listCopyKeys(item: MailItem): string[] {
  return isRestricted(item) || item.status === 'archived'
    ? []
    : item.pendingCopyUserIds.map(getCopyKey);
}

function listVisibleRouters(item: MailItem): string[] {
  if (!isOpen(item)) {
    return [];
  }
  return isRestricted(item)
    ? item.routedBy.filter(key => key === item.ownerUnitId || isAdminKey(key))
    : item.routedBy;
}

export function getCorrespondentLabel(item: MailItem): string {
  const names = [
    item.correspondentName,
    item.correspondentOrg ?? item.sendingUnitName,
  ];
  return names.filter(Boolean).join(', ');
}

export function buildMailSummary(item: MailItem): MailSummary {
  return {
    id: item.id,
    reference: item.reference,
    direction: item.direction,
    channel: item.channel,
    priority: item.priority,
    confidentiality: item.confidentiality,
    status: item.status,
    dueDate: getEffectiveDueDate(item),
    openDueDate: isOpen(item) ? item.dueDate : null,
    siteId: item.siteId,
    timeZone: item.timeZone,
    ownerUnitId: item.ownerUnitId,
    unitPath: item.unitPath,
    assigneeId: item.assigneeId,
    assigneeName: item.assigneeName,
    paperLabel: item.paperLabel,
    subject: isRestricted(item) ? null : item.subject,
    correspondentLabel: isRestricted(item) ? null : getCorrespondentLabel(item),
    dispatchState: item.dispatch?.state ?? null,
    readers: item.readers,
    waitingFor: [...listWaitingFor(item), ...listCopyKeys(item)],
    routedBy: listVisibleRouters(item),
    receivedAt: item.receivedAt,
    closedAt: item.closedAt,
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
    version: item.version,
  };
}
