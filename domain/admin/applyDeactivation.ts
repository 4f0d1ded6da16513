import { DomainError } from '../common/DomainError';
import type { User } from '../organisation/User';
import { canManageAtSite, canSucceed } from './adminScope';
import { applyUser } from './applyUser';
import { getUserFields } from './editableFields';
import type { OrganisationDraft } from './OrganisationDraft';
import { setManager } from './unitTree';

/** Deactivates `leaver`. Each managed unit passes to `successor` if they can manage it, and else has no manager. */
export async function applyDeactivation(draft: OrganisationDraft, leaver: User, successor: User | null): Promise<User> {
  if (successor && !canSucceed(successor, leaver)) {
    throw new DomainError('admin.invalidSuccessor', { field: 'successorUserId', name: successor.displayName });
  }
  await applyUser(draft, leaver, { ...getUserFields(leaver), active: false });
  const units = await Promise.all(leaver.managedUnitIds.map(id => draft.units.getById(id)));
  const caller = await draft.getCaller();
  for (const { id, siteId } of units) {
    const takesOver = successor && canManageAtSite(successor, siteId) && caller.siteIds.includes(siteId);
    await setManager(draft, id, takesOver ? successor : null);
  }
  return draft.users.getById(leaver.id);
}
