import { DomainError } from '../common/DomainError';
import {
  findNearestManager,
  resolveCurrentUnitId,
  type Directory,
} from '../organisation/Directory';
import {
  hasAnyRole,
  isActiveAtSite,
  MAIL_ROLES,
  type User,
} from '../organisation/User';
import {
  ADMINS_KEY,
  type Approval,
  type Approver,
  type ResolvedStep,
} from './Approval';
import type { ApprovalStep } from './ApprovalStep';

export interface ApproverQuery {
  directory: Directory;
  /** The unit whose manager a `manager` step names. */
  unitId: string;
  siteId: string;
  /** A further condition on approvers, such as access to restricted mail. */
  isAllowed?: (user: User) => boolean;
}

type UserPredicate = (user: User) => boolean;

const ANY_ADMIN: Approver = { approverKey: ADMINS_KEY, approverName: null };

function toApprover(user: User): Approver {
  return { approverKey: user.id, approverName: user.displayName };
}

function isEligibleApprover(
  user: User,
  requesterId: string,
  query: ApproverQuery,
): boolean {
  return (
    user.id !== requesterId &&
    isActiveAtSite(user, query.siteId) &&
    hasAnyRole(user, MAIL_ROLES) &&
    (query.isAllowed?.(user) ?? true)
  );
}

/** The nearest eligible manager, else the alternate approver, else an admin. */
async function findApproverFromUnit(
  directory: Directory,
  unitId: string,
  isEligible: UserPredicate,
): Promise<Approver | null> {
  const nearest = await findNearestManager(directory, unitId, isEligible);
  if (nearest) {
    return toApprover(nearest.manager);
  }
  const { alternateApproverId } = await directory.getSettings();
  const alternate = alternateApproverId
    ? await directory.getUser(alternateApproverId)
    : null;
  if (alternate && isEligible(alternate)) {
    return toApprover(alternate);
  }
  const admin = (await directory.listActiveAdmins()).find(isEligible);
  return admin ? toApprover(admin) : null;
}

/** All admins, unless the requester is one: then one other admin, so the request stays out of the requester's own list. */
async function findAdminApprover(
  directory: Directory,
  requesterId: string,
  isEligible: UserPredicate,
): Promise<Approver | null> {
  const admins = await directory.listActiveAdmins();
  const eligibleAdmin = admins.find(isEligible);
  if (!eligibleAdmin) {
    return null;
  }
  const isRequesterAdmin = admins.some(admin => admin.id === requesterId);
  return isRequesterAdmin ? toApprover(eligibleAdmin) : ANY_ADMIN;
}

async function findStepApprover(
  query: ApproverQuery,
  requesterId: string,
  step: ApprovalStep,
  earlierSteps: ResolvedStep[],
): Promise<Approver | null> {
  const { directory } = query;
  const namedUnitId = step.kind === 'unitManager' ? step.unitId : null;
  const unitId = await resolveCurrentUnitId(
    directory,
    namedUnitId ?? query.unitId,
  );
  const isEligible = (user: User) =>
    isEligibleApprover(user, requesterId, query);
  switch (step.kind) {
    case 'manager':
    case 'unitManager':
      return findApproverFromUnit(directory, unitId, isEligible);
    case 'admin':
      return (
        (await findAdminApprover(directory, requesterId, isEligible)) ??
        findApproverFromUnit(directory, unitId, isEligible)
      );
    case 'nextManager': {
      const firstApprover = await findApproverFromUnit(
        directory,
        unitId,
        isEligible,
      );
      const lowerApprovers = [
        firstApprover,
        ...earlierSteps.filter(({ kind }) => kind === 'nextManager'),
      ];
      const isHigher = (user: User) =>
        isEligible(user) &&
        !lowerApprovers.some(lower => lower?.approverKey === user.id);
      return (
        (await findApproverFromUnit(directory, unitId, isHigher)) ??
        firstApprover
      );
    }
  }
}

/**
 * Names an approver for each step. A person named by several steps decides once.
 * Throws `approvals.noApprover` if a step has nobody.
 */
export async function startApproval(
  query: ApproverQuery,
  requester: User,
  steps: ApprovalStep[],
  now: number,
): Promise<Approval> {
  const resolvedSteps: ResolvedStep[] = [];
  for (const step of steps) {
    const approver = await findStepApprover(
      query,
      requester.id,
      step,
      resolvedSteps,
    );
    if (!approver) {
      throw new DomainError('approvals.noApprover');
    }
    if (
      !resolvedSteps.some(
        ({ approverKey }) => approverKey === approver.approverKey,
      )
    ) {
      resolvedSteps.push({
        ...step,
        ...approver,
        wasHandedOver: false,
        decision: null,
      });
    }
  }
  return {
    requesterId: requester.id,
    requesterName: requester.displayName,
    requestedAt: now,
    steps: resolvedSteps,
  };
}

export interface Handover {
  fromUserId: string;
  toUser: User;
}

/** The person to whom `step` is being, or once was, handed over. */
async function findSuccessor(
  directory: Directory,
  step: ResolvedStep,
  handover: Handover | null,
): Promise<User | null> {
  if (handover?.fromUserId === step.approverKey) {
    return handover.toUser;
  }
  return step.wasHandedOver ? directory.getUser(step.approverKey) : null;
}

/**
 * Names the approvers of undecided steps again after the organisation changed.
 * A step for which nobody is left goes to whoever is or becomes an admin.
 */
export async function refreshApprovers(
  query: ApproverQuery,
  approval: Approval,
  handover: Handover | null,
): Promise<Approval> {
  const { requesterId } = approval;
  const steps: ResolvedStep[] = [];

  async function refreshStep(step: ResolvedStep): Promise<ResolvedStep> {
    const successor = await findSuccessor(query.directory, step, handover);
    if (successor && isEligibleApprover(successor, requesterId, query)) {
      return { ...step, ...toApprover(successor), wasHandedOver: true };
    }
    const approver = await findStepApprover(query, requesterId, step, steps);
    return { ...step, ...(approver ?? ANY_ADMIN), wasHandedOver: false };
  }

  for (const step of approval.steps) {
    steps.push(step.decision ? step : await refreshStep(step));
  }
  return { ...approval, steps };
}
