import { DomainError } from '../common/DomainError';
import type { Unit } from '../organisation/Unit';
import type { OrganisationDraft } from './OrganisationDraft';
import {
  assertDepth,
  assertMembersCanMove,
  countLevelsBelow,
  setManager,
  setMembership,
  setParent,
} from './unitTree';

export async function assertUnitIsEmpty(
  draft: OrganisationDraft,
  unit: Unit,
): Promise<void> {
  const [members, descendants, hasOpenMail] = await Promise.all([
    draft.listMembers(unit.id),
    draft.listDescendants(unit),
    draft.source.hasOpenMail(unit.id),
  ]);
  if (
    hasOpenMail ||
    [...members, ...descendants].some(({ active }) => active)
  ) {
    throw new DomainError('admin.unitNotEmpty', {
      field: 'successorUnitId',
      name: unit.name,
    });
  }
}

async function moveToSuccessor(
  draft: OrganisationDraft,
  unit: Unit,
  successor: Unit,
): Promise<void> {
  const descendants = await draft.listDescendants(unit);
  const children = descendants.filter(
    ({ parentUnitId }) => parentUnitId === unit.id,
  );
  await draft.assertAdminOf(
    [successor, ...children].map(({ siteId }) => siteId),
  );
  if (!successor.active || successor.path.includes(unit.id)) {
    throw new DomainError('admin.invalidSuccessorUnit', {
      field: 'successorUnitId',
    });
  }
  assertDepth(successor, await countLevelsBelow(draft, unit));
  const members = await draft.listMembers(unit.id);
  assertMembersCanMove(members);

  for (const child of children) {
    await setParent(draft, child.id, successor);
  }
  await setMembership(draft, members, successor);
}

/** Retires `unit`. Its members and the units below it pass to `successor`; a job moves the mail. */
export async function applyRetirement(
  draft: OrganisationDraft,
  unit: Unit,
  successor: Unit | null,
): Promise<Unit> {
  await draft.assertAdminOf([unit.siteId]);
  await (successor
    ? moveToSuccessor(draft, unit, successor)
    : assertUnitIsEmpty(draft, unit));
  await setManager(draft, unit.id, null);
  await draft.units.updateById(unit.id, () => ({
    active: false,
    successorUnitId: successor?.id ?? unit.successorUnitId,
  }));
  return draft.units.getById(unit.id);
}
