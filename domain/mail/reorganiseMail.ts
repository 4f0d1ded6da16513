import isEqual from 'fast-deep-equal';
import { getPendingStep } from '../approvals/Approval';
import { refreshApprovers, type Handover } from '../approvals/resolveApprovers';
import type { Directory } from '../organisation/Directory';
import type { User } from '../organisation/User';
import { canReceiveMail } from './access';
import {
  changeMail,
  type ChangeOrigin,
  type EventDraft,
  type MailChange,
} from './MailChange';
import { isOpen, type MailItem } from './MailItem';
import {
  getApproverQuery,
  getPendingApprovalFields,
} from './moves/approvalMoves';
import type { MailPair } from './moves/MoveContext';
import { changeAndUnpair } from './moves/pairing';
import { getToUnitFields } from './moves/routingMoves';
import {
  addParticipants,
  getAssigneeFields,
  resolveOwnership,
} from './ownership';

export interface Reorganisation extends ChangeOrigin {
  /** Must already show the organisation after the change. */
  directory: Directory;
  /** The unit that takes over from a merged or retired owner unit. */
  successorUnitId: string | null;
  handover: Handover | null;
}

/** The successor if there is one, else the present assignee, else null if neither can hold the item. */
async function findAssignee(
  { directory, handover }: Reorganisation,
  item: MailItem,
  assigneeId: string,
): Promise<User | null> {
  if (
    handover?.fromUserId === assigneeId &&
    canReceiveMail(handover.toUser, item)
  ) {
    return handover.toUser;
  }
  const assignee = await directory.getUser(assigneeId);
  return canReceiveMail(assignee, item) ? assignee : null;
}

async function refreshAssignee(
  reorganisation: Reorganisation,
  item: MailItem,
): Promise<MailItem> {
  if (!item.assigneeId || !isOpen(item)) {
    return item;
  }
  const assignee = await findAssignee(reorganisation, item, item.assigneeId);
  if (assignee) {
    return {
      ...item,
      ...getAssigneeFields(assignee),
      participantIds: addParticipants(item, [assignee.id]),
    };
  }
  const needsAssignee =
    item.status === 'assigned' || item.status === 'in_progress';
  return {
    ...item,
    ...getAssigneeFields(null),
    status: needsAssignee ? 'registered' : item.status,
  };
}

async function refreshItem(
  reorganisation: Reorganisation,
  item: MailItem,
): Promise<MailItem> {
  const { directory, successorUnitId, handover } = reorganisation;
  const ownership = await resolveOwnership(
    directory,
    successorUnitId ?? item.ownerUnitId,
    item.confidentiality,
  );
  const refreshed = await refreshAssignee(reorganisation, {
    ...item,
    ...ownership,
  });
  if (!refreshed.approval || !getPendingStep(refreshed.approval)) {
    return refreshed;
  }
  const approval = await refreshApprovers(
    getApproverQuery(directory, refreshed),
    refreshed.approval,
    handover,
  );
  return { ...refreshed, ...getPendingApprovalFields(refreshed, approval) };
}

function describeRefresh(item: MailItem, refreshed: MailItem): EventDraft {
  return refreshed.assigneeId && refreshed.assigneeId !== item.assigneeId
    ? {
        action: 'handOver',
        toUserId: refreshed.assigneeId,
        toUserName: refreshed.assigneeName,
      }
    : { action: 'reorganise', ...getToUnitFields(refreshed) };
}

function listRefreshChanges(
  origin: ChangeOrigin,
  item: MailItem,
  refreshed: MailItem,
): MailChange[] {
  return isEqual(item, refreshed)
    ? []
    : [changeMail(origin, item, refreshed, describeRefresh(item, refreshed))];
}

/**
 * Brings an item, and its paired item, in line with the organisation: owner unit,
 * readers, assignee and approvers. Returns no change if they already are.
 */
export async function reorganiseMail(
  reorganisation: Reorganisation,
  { item, paired }: MailPair,
): Promise<MailChange[]> {
  if (!paired) {
    return listRefreshChanges(
      reorganisation,
      item,
      await refreshItem(reorganisation, item),
    );
  }
  const [reply, original] = item.letter ? [item, paired] : [paired, item];
  const [newReply, newOriginal] = await Promise.all([
    refreshItem(reorganisation, reply),
    refreshItem(reorganisation, original),
  ]);
  if (newOriginal.status === 'registered') {
    return changeAndUnpair(
      { ...reorganisation, item: original, paired: reply },
      newOriginal,
      describeRefresh(original, newOriginal),
    );
  }
  const approverFields = {
    approverKey: newReply.approverKey,
    participantIds: addParticipants(newOriginal, newReply.participantIds),
  };
  return [
    ...listRefreshChanges(reorganisation, reply, newReply),
    ...listRefreshChanges(reorganisation, original, {
      ...newOriginal,
      ...approverFields,
    }),
  ];
}
