import { defineCollection } from '../common/collection';
import {
  getPendingStep,
  type Approval,
  type ApprovalScope,
  type Approver,
} from './Approval';

interface ApprovalSubject extends ApprovalScope {
  /** The id of the mail item or form. */
  id: string;
  subjectType: 'letter' | 'signOff' | 'form';
  reference: string;
  /** The mail subject or form name. Null in the row of restricted mail. */
  title: string | null;
  isUrgent: boolean;
}

/** A row of the Approvals list. It exists only while a decision is pending. */
export interface PendingApproval extends ApprovalSubject, Approver {
  requesterId: string;
  requesterName: string;
  requestedAt: number;
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export const PENDING_APPROVALS = defineCollection<PendingApproval>('approvals');

export function buildPendingApproval(
  subject: ApprovalSubject,
  approval: Approval | null,
): PendingApproval | null {
  const step = getPendingStep(approval);
  if (!approval || !step) {
    return null;
  }
  return {
    ...subject,
    title: subject.isRestricted ? null : subject.title,
    approverKey: step.approverKey,
    approverName: step.approverName,
    requesterId: approval.requesterId,
    requesterName: approval.requesterName,
    requestedAt: approval.requestedAt,
    stepNumber: approval.steps.indexOf(step) + 1,
    stepCount: approval.steps.length,
  };
}
