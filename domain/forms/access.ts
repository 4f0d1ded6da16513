import {
  canDecide,
  isApprover,
  listOwnApproverKeys,
  type ApprovalScope,
} from '../approvals/Approval';
import { isPresent, removeDuplicates } from '../common/arrays';
import { listManagedUnitIds } from '../mail/access';
import { hasAnyRole, MAIL_ROLES, type User } from '../organisation/User';
import type { FormRequest, SubmittedForm } from './FormRequest';

export function getFormScope({ siteId }: SubmittedForm): ApprovalScope {
  return { siteId, isRestricted: false };
}

/** The units whose approved forms `user` fulfils. An employee has none, and sees only their own forms. */
export function listFulfillingUnitIds(user: User): string[] {
  return hasAnyRole(user, MAIL_ROLES)
    ? removeDuplicates(
        [user.unitId, ...listManagedUnitIds(user)].filter(isPresent),
      )
    : [];
}

/** True for the approver of any step, and for a deputy while the step is pending or if they decided it. */
export function isFormApprover(
  user: User,
  form: SubmittedForm,
  now: number,
): boolean {
  const ownKeys = listOwnApproverKeys(user).filter(key =>
    form.approverKeys.includes(key),
  );
  return [...ownKeys, form.approverKey]
    .filter(isPresent)
    .some(key => isApprover(user, key, getFormScope(form), now));
}

/** Mirrors `canReadForm` in firestore.rules. */
export function canReadForm(
  user: User,
  form: FormRequest,
  now: number,
): boolean {
  if (form.requesterId === user.id) {
    return true;
  }
  return (
    form.status !== 'draft' &&
    (isFormApprover(user, form, now) ||
      listFulfillingUnitIds(user).some(
        unitId => unitId === form.fulfillingUnitId,
      ))
  );
}

export function canDecideForm(
  user: User,
  form: SubmittedForm,
  now: number,
): boolean {
  return (
    form.status === 'submitted' &&
    canDecide(user, form.approval, getFormScope(form), now)
  );
}
