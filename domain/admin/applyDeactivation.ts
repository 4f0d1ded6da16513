import { DomainError } from '../common/DomainError';
import type { User } from '../organisation/User';
import { canManageAtSite, canSucceed } from './adminScope';
import { applyUser } from './applyUser';
import { getUserFields } from './editableFields';
import type { OrganisationDraft } from './OrganisationDraft';
import { setManager } from './unitTree';

/** Deactivates `leaver`. Each managed unit passes to `successor` if they can manage it, and else has no manager. */
export async function applyDeactivation(
  draft: OrganisationDraft,
  leaver: User,
  successor: User | null,
): Promise<User> {
  if (successor && !canSucceed(successor, leaver)) {
    throw new DomainError('admin.invalidSuccessor', {
      field: 'successorUserId',
      name: successor.displayName,
    });
  }
  const deactivated = await applyUser(draft, leaver, {
    ...getUserFields(leaver),
    active: false,
  });
  for (const unitId of leaver.managedUnitIds) {
    const { siteId } = await draft.units.getById(unitId);
    if (successor && canManageAtSite(successor, siteId)) {
      await setManager(draft, unitId, successor);
    }
  }
  return deactivated;
}
