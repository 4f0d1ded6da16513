import {
  ADMINS_KEY,
  getApprovalOutcome,
  getPendingStep,
  recordDecision,
  type Approval,
} from '../../approvals/Approval';
import { selectApplicableSteps } from '../../approvals/ApprovalStep';
import {
  startApproval,
  type ApproverQuery,
} from '../../approvals/resolveApprovers';
import type { Directory } from '../../organisation/Directory';
import { hasRole } from '../../organisation/User';
import { getApprovalScope } from '../access';
import type { EventDraft } from '../MailChange';
import { isRestricted, type MailItem } from '../MailItem';
import type { MoveOf } from '../Move';
import { addParticipants } from '../ownership';
import { managesAnyUnit } from '../permissions';
import { createReadyDispatch } from './dispatchMoves';
import type { CommandContext, MailChanges, MoveContext } from './MoveContext';
import { changeWithOriginal } from './pairing';

const IN_PROGRESS_FIELDS = {
  status: 'in_progress',
  approval: null,
  approverKey: null,
  dispatch: null,
} as const;

type ApprovalTarget = Pick<
  MailItem,
  'ownerUnitId' | 'siteId' | 'confidentiality'
>;

export function getApproverQuery(
  directory: Directory,
  item: ApprovalTarget,
): ApproverQuery {
  return {
    directory,
    unitId: item.ownerUnitId,
    siteId: item.siteId,
    isAllowed: user =>
      !isRestricted(item) ||
      hasRole(user, 'admin') ||
      managesAnyUnit(user, [item.ownerUnitId]),
  };
}

export async function startMailApproval(
  { directory, caller, now }: CommandContext,
  item: ApprovalTarget,
): Promise<Approval> {
  const unit = await directory.getUnit(item.ownerUnitId);
  const steps = selectApplicableSteps(unit.approvalSteps, 'manager', null);
  return startApproval(getApproverQuery(directory, item), caller, steps, now);
}

/** The item's fields while `approval` is pending. The approver becomes a participant, and so a reader. */
export function getPendingApprovalFields(
  item: MailItem,
  approval: Approval,
): Partial<MailItem> {
  const approverKey = getPendingStep(approval)?.approverKey ?? null;
  const approverIds =
    approverKey && approverKey !== ADMINS_KEY ? [approverKey] : [];
  return {
    status: 'awaiting_approval',
    approval,
    approverKey,
    participantIds: addParticipants(item, approverIds),
  };
}

export function getToApproverFields(
  approval: Approval,
): Pick<EventDraft, 'toUserId' | 'toUserName'> {
  const step = getPendingStep(approval);
  return step?.approverName
    ? { toUserId: step.approverKey, toUserName: step.approverName }
    : {};
}

export async function requestSignOff(
  context: MoveContext,
  move: MoveOf<'requestApproval'>,
): Promise<MailChanges> {
  const approval = await startMailApproval(context, context.item);
  return changeWithOriginal(
    context,
    getPendingApprovalFields(context.item, approval),
    {
      action: 'requestApproval',
      comment: move.comment,
      ...getToApproverFields(approval),
    },
  );
}

function getDecidedFields(
  item: MailItem,
  approval: Approval,
  now: number,
): Partial<MailItem> {
  const outcome = getApprovalOutcome(approval);
  if (outcome === 'pending') {
    return getPendingApprovalFields(item, approval);
  }
  if (outcome === 'approved' && item.letter) {
    return { approval, approverKey: null, dispatch: createReadyDispatch(now) };
  }
  return IN_PROGRESS_FIELDS;
}

export function decideMail(
  context: MoveContext,
  move: MoveOf<'approve' | 'reject'>,
): MailChanges {
  const { caller, item, now } = context;
  if (!item.approval) {
    throw new Error(`item.approval is null for mailId=${item.id}`);
  }
  const { approval, decision } = recordDecision(
    item.approval,
    getApprovalScope(item),
    {
      user: caller,
      outcome: move.action === 'approve' ? 'approved' : 'rejected',
      comment: move.comment,
      now,
    },
  );
  return changeWithOriginal(context, getDecidedFields(item, approval, now), {
    action: move.action,
    comment: move.comment,
    onBehalfOfName: decision.onBehalfOfName,
    ...getToApproverFields(approval),
  });
}

/** Drops the request, or the approval already given, so that the letter can be revised. */
export function withdrawApproval(
  context: MoveContext,
  move: MoveOf<'recall' | 'cancelDispatch'>,
): MailChanges {
  return changeWithOriginal(context, IN_PROGRESS_FIELDS, {
    action: move.action,
    comment: move.comment,
  });
}
