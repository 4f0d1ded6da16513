import {
  getApprovalOutcome,
  getPendingStep,
  recordDecision,
  type Approval,
  type DecisionOutcome,
} from '../approvals/Approval';
import {
  buildPendingApproval,
  type PendingApproval,
} from '../approvals/PendingApproval';
import { refreshApprovers, type Handover } from '../approvals/resolveApprovers';
import { isPresent, removeDuplicates } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import {
  resolveCurrentUnitId,
  type Directory,
} from '../organisation/Directory';
import type { User } from '../organisation/User';
import { getFormScope } from './access';
import type { SubmittedForm } from './FormRequest';

export interface FormMoveContext {
  caller: User;
  directory: Directory;
  now: number;
}

interface FormDecision {
  /** The step that the caller saw as pending. Starts at 1. */
  stepNumber: number;
  outcome: DecisionOutcome;
  comment: string | null;
}

export function getApprovalFields(approval: Approval) {
  const keys = approval.steps.flatMap(step => [
    step.approverKey,
    step.decision?.userId,
  ]);
  return {
    approval,
    approverKey: getPendingStep(approval)?.approverKey ?? null,
    approverKeys: removeDuplicates(keys.filter(isPresent)),
  };
}

/** Null unless the form waits for a decision. */
export function buildFormApprovalRow(
  form: SubmittedForm,
): PendingApproval | null {
  return buildPendingApproval(
    {
      id: form.id,
      subjectType: 'form',
      reference: form.reference,
      title: form.templateName,
      isUrgent: false,
      ...getFormScope(form),
    },
    form.status === 'submitted' ? form.approval : null,
  );
}

function assertPending({ status }: SubmittedForm): void {
  if (status !== 'submitted') {
    throw new DomainError(
      status === 'withdrawn'
        ? 'forms.alreadyWithdrawn'
        : 'forms.alreadyDecided',
    );
  }
}

export function applyDecision(
  { caller, now }: FormMoveContext,
  form: SubmittedForm,
  { stepNumber, outcome, comment }: FormDecision,
): SubmittedForm {
  assertPending(form);
  if (form.approval.steps[stepNumber - 1] !== getPendingStep(form.approval)) {
    throw new DomainError('approvals.alreadyDecided');
  }
  const { approval } = recordDecision(form.approval, getFormScope(form), {
    user: caller,
    outcome,
    comment,
    now,
  });
  const status = getApprovalOutcome(approval);
  const advanced = { ...form, ...getApprovalFields(approval), updatedAt: now };
  if (status === 'pending') {
    return advanced;
  }
  const decided = {
    ...advanced,
    status,
    decidedBy: caller.id,
    decisionComment: comment,
    decidedAt: now,
  };
  return status === 'approved'
    ? { ...decided, fulfillingUnitId: form.template.fulfillingUnitId }
    : { ...decided, leaveEndDate: null };
}

export function applyWithdrawal(
  { caller, now }: FormMoveContext,
  form: SubmittedForm,
): SubmittedForm {
  if (form.requesterId !== caller.id) {
    throw new DomainError('common.forbidden');
  }
  assertPending(form);
  return {
    ...form,
    status: 'withdrawn',
    approverKey: null,
    leaveEndDate: null,
    withdrawnAt: now,
    updatedAt: now,
  };
}

/** Brings a form's unit, fulfilling unit and undecided steps in line with `directory`. */
export async function applyReorganisation(
  directory: Directory,
  form: SubmittedForm,
  handover: Handover | null,
): Promise<SubmittedForm> {
  const [unitId, fulfillingUnitId] = await Promise.all([
    resolveCurrentUnitId(directory, form.unitId),
    form.fulfillingUnitId &&
      resolveCurrentUnitId(directory, form.fulfillingUnitId),
  ]);
  if (form.status !== 'submitted') {
    return { ...form, unitId, fulfillingUnitId };
  }
  const { name: unitName, siteId } = await directory.getUnit(unitId);
  const approval = await refreshApprovers(
    { directory, unitId, siteId },
    form.approval,
    handover,
  );
  return { ...form, unitId, unitName, siteId, ...getApprovalFields(approval) };
}
