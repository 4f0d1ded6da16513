import { DomainError } from '../common/DomainError';
import {
  hasAnyRole,
  hasRole,
  isActiveAtSite,
  listPrincipalIds,
  MAIL_ROLES,
  type User,
} from '../organisation/User';
import type { ApprovalStep } from './ApprovalStep';

/** The access key that every admin holds. */
export const ADMINS_KEY = 'admins';

export type DecisionOutcome = 'approved' | 'rejected';

interface Decision {
  outcome: DecisionOutcome;
  userId: string;
  userName: string;
  /** The approver's name when a deputy decided. */
  onBehalfOfName: string | null;
  comment: string | null;
  at: number;
}

export interface Approver {
  /** A user id, or ADMINS_KEY when any admin of the site may decide. */
  approverKey: string;
  /** Null for ADMINS_KEY. */
  approverName: string | null;
}

export interface ResolvedStep extends ApprovalStep, Approver {
  /** True when an admin gave the step to this approver, who then keeps it through later reorganisations. */
  wasHandedOver: boolean;
  decision: Decision | null;
}

/** One request for approval, stored on the letter or form that it concerns. */
export interface Approval {
  requesterId: string;
  requesterName: string;
  requestedAt: number;
  steps: ResolvedStep[];
}

/** What limits who may decide. */
export interface ApprovalScope {
  siteId: string;
  isRestricted: boolean;
}

export function getApprovalOutcome(
  approval: Approval,
): DecisionOutcome | 'pending' {
  if (approval.steps.some(step => step.decision?.outcome === 'rejected')) {
    return 'rejected';
  }
  return approval.steps.every(step => step.decision) ? 'approved' : 'pending';
}

/** The step that waits for a decision, or null if none does. */
export function getPendingStep(approval: Approval | null): ResolvedStep | null {
  if (!approval || getApprovalOutcome(approval) !== 'pending') {
    return null;
  }
  return approval.steps.find(step => !step.decision) ?? null;
}

export function hasAnyDecision(approval: Approval): boolean {
  return approval.steps.some(step => step.decision);
}

/** The values of `approverKey` that `user` decides in their own right. */
export function listOwnApproverKeys(user: User): string[] {
  return hasRole(user, 'admin') ? [user.id, ADMINS_KEY] : [user.id];
}

/** Mirrors `isApprover` in firestore.rules. */
export function isApprover(
  user: User,
  approverKey: string,
  scope: ApprovalScope,
  now: number,
): boolean {
  if (!isActiveAtSite(user, scope.siteId) || !hasAnyRole(user, MAIL_ROLES)) {
    return false;
  }
  const isDeputy =
    !scope.isRestricted && listPrincipalIds(user, now).includes(approverKey);
  return isDeputy || listOwnApproverKeys(user).includes(approverKey);
}

export function canDecide(
  user: User,
  approval: Approval | null,
  scope: ApprovalScope,
  now: number,
): boolean {
  const step = getPendingStep(approval);
  return (
    step !== null &&
    approval?.requesterId !== user.id &&
    isApprover(user, step.approverKey, scope, now)
  );
}

interface DecisionRequest {
  user: User;
  outcome: DecisionOutcome;
  comment: string | null;
  now: number;
}

/** Decides the pending step, or throws if `request.user` may not. */
export function recordDecision(
  approval: Approval,
  scope: ApprovalScope,
  { user, outcome, comment, now }: DecisionRequest,
): { approval: Approval; decision: Decision } {
  const pendingStep = getPendingStep(approval);
  if (!pendingStep) {
    throw new DomainError('approvals.alreadyDecided');
  }
  if (!canDecide(user, approval, scope, now)) {
    throw new DomainError(
      approval.requesterId === user.id
        ? 'approvals.ownRequest'
        : 'approvals.notApprover',
    );
  }
  const isOwnStep = listOwnApproverKeys(user).includes(pendingStep.approverKey);
  const decision: Decision = {
    outcome,
    userId: user.id,
    userName: user.displayName,
    onBehalfOfName: isOwnStep ? null : pendingStep.approverName,
    comment,
    at: now,
  };
  const steps = approval.steps.map(step =>
    step === pendingStep ? { ...step, decision } : step,
  );
  return { approval: { ...approval, steps }, decision };
}
