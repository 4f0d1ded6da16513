import { expect, test } from 'vitest';
import {
  deactivateUserContract,
  retireUnitContract,
} from '../../../domain/admin/contracts';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { setUpFormsBackend } from './setUpFormsBackend';

const { backend, users, units, forms, submitPurchase } =
  await setUpFormsBackend();

test('a merged unit’s successor fulfils its earlier and later forms', async () => {
  const formIds = [await submitPurchase(), await submitPurchase()] as const;
  await forms.decideForm(users.manager, formIds[0]);
  await backend.call(users.admin, retireUnitContract, {
    unitId: units.legal.id,
    successorUnitId: units.root.id,
    isMerge: true,
  });
  await backend.waitForJobs();
  await forms.decideForm(users.manager, formIds[1]);
  await backend.waitForJobs();

  const approvedForms = await Promise.all(formIds.map(forms.getForm));
  expect(approvedForms.map(form => form.fulfillingUnitId)).toEqual([
    units.root.id,
    units.root.id,
  ]);
});

test('a deactivated approver’s forms go to the successor', async () => {
  const formId = await submitPurchase();
  await backend.call(users.admin, deactivateUserContract, {
    userId: users.manager.id,
    successorUserId: users.director.id,
  });
  await backend.waitForJobs();

  expect(await backend.getDocument(PENDING_APPROVALS, formId)).toMatchObject({
    approverKey: users.director.id,
  });
  expect(await forms.decideForm(users.director, formId)).toMatchObject({
    status: 'approved',
  });
});
