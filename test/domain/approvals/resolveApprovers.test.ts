import { beforeEach, expect, test } from 'vitest';
import { createMemoryDirectory } from '../../../dev/backend/createMemoryDirectory';
import { buildOrganisation } from '../../../dev/backend/standardOrganisation';
import {
  createApprovalStep,
  selectApplicableSteps,
  type ApprovalStep,
} from '../../../domain/approvals/ApprovalStep';
import {
  refreshApprovers,
  startApproval,
} from '../../../domain/approvals/resolveApprovers';
import type { User } from '../../../domain/organisation/User';

const MANAGER = createApprovalStep('manager');
const NEXT_MANAGER = createApprovalStep('nextManager');
const ADMIN = createApprovalStep('admin');

let { users, units, sites } = buildOrganisation();
beforeEach(() => {
  ({ users, units, sites } = buildOrganisation());
});

async function listApproverKeys(
  requester: User,
  steps: ApprovalStep[],
  alternateApproverId: string | null = null,
) {
  const directory = createMemoryDirectory(
    { users, units, sites },
    { alternateApproverId },
  );
  const approval = await startApproval(
    { directory, unitId: String(requester.unitId), siteId: sites.hq.id },
    requester,
    steps,
    0,
  );
  return approval.steps.map(step => step.approverKey);
}

test('steps name the manager, the next manager up, a given unit’s manager and the admins', async () => {
  const legalStep = {
    ...createApprovalStep('unitManager'),
    unitId: units.legal.id,
  };
  expect(
    await listApproverKeys(users.employee, [
      MANAGER,
      NEXT_MANAGER,
      legalStep,
      ADMIN,
    ]),
  ).toEqual([
    users.manager.id,
    users.director.id,
    users.legalManager.id,
    'admins',
  ]);
});

test('a manager’s own request goes up the tree', async () => {
  expect(await listApproverKeys(users.manager, [MANAGER])).toEqual([
    users.director.id,
  ]);
});

test('an inactive manager is skipped', async () => {
  users.manager.active = false;
  expect(await listApproverKeys(users.employee, [MANAGER])).toEqual([
    users.director.id,
  ]);
});

test('the top manager’s request goes to the alternate approver', async () => {
  expect(
    await listApproverKeys(users.director, [MANAGER], users.legalManager.id),
  ).toEqual([users.legalManager.id]);
});

test('with no alternate approver, it goes to an admin', async () => {
  expect(await listApproverKeys(users.director, [MANAGER])).toEqual([
    users.admin.id,
  ]);
});

test('the only admin’s request for an admin’s approval goes to a manager', async () => {
  expect(await listApproverKeys(users.admin, [ADMIN])).toEqual([
    users.director.id,
  ]);
});

test('with nobody left, the request is refused', async () => {
  users.admin.active = false;
  await expect(
    listApproverKeys(users.director, [MANAGER]),
  ).rejects.toMatchObject({ code: 'approvals.noApprover' });
});

test.each([
  [100_000, 1],
  [100_001, 2],
])(
  'an amount of %i against a threshold of 100000 takes %i steps',
  (amountMinor, expectedStepCount) => {
    expect(
      selectApplicableSteps(
        [MANAGER, { ...NEXT_MANAGER, aboveAmountMinor: 100_000 }],
        'manager',
        amountMinor,
      ),
    ).toHaveLength(expectedStepCount);
  },
);

test('a handed-over step stays with the successor through a later reorganisation', async () => {
  const query = {
    directory: createMemoryDirectory({ users, units, sites }),
    unitId: units.finance.id,
    siteId: sites.hq.id,
  };
  const approval = await startApproval(query, users.employee, [MANAGER], 0);
  users.manager.active = false;
  const handedOver = await refreshApprovers(query, approval, {
    fromUserId: users.manager.id,
    toUser: users.legalManager,
  });

  const refreshed = await refreshApprovers(query, handedOver, null);

  expect(refreshed.steps[0]?.approverKey).toBe(users.legalManager.id);
});
