import { describe, expect, test } from 'vitest';
import { buildLeaveInput } from '../../../dev/forms/createFormsClient';
import { LEAVE_DEFINITION } from '../../../dev/forms/templateDefinitions';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { getLeaveContextContract } from '../../../domain/forms/contracts';
import { getOutcome } from '../../support/getOutcome';
import { setUpFormsBackend } from './setUpFormsBackend';

const { backend, users, forms, submitPurchase } = await setUpFormsBackend();
const { admin, employee, manager, director } = users;

describe('decisions', () => {
  test('a rejection needs a comment', async () => {
    expect(
      await getOutcome(
        forms.decideForm(manager, await submitPurchase(), {
          outcome: 'rejected',
          comment: ' ',
        }),
      ),
    ).toBe('common.required');
  });

  test('the second approver cannot decide the first step', async () => {
    expect(
      await getOutcome(
        forms.decideForm(director, await submitPurchase('2000')),
      ),
    ).toBe('approvals.notApprover');
  });

  test('a deputy decides on behalf of the approver', async () => {
    const formId = await submitPurchase();
    await forms.decideForm(users.secondProcessor, formId);
    expect(
      (await forms.getForm(formId)).approval.steps[0]?.decision,
    ).toMatchObject({
      userId: users.secondProcessor.id,
      onBehalfOfName: manager.displayName,
    });
  });

  test('a deputy cannot decide their own request', async () => {
    const formId = await submitPurchase('40', users.secondProcessor);
    expect(
      await getOutcome(forms.decideForm(users.secondProcessor, formId)),
    ).toBe('approvals.ownRequest');
  });

  test('a deputy who decides after a withdrawal is told of it', async () => {
    const formId = await submitPurchase();
    await forms.withdrawForm(employee, formId);
    expect(
      await getOutcome(forms.decideForm(users.secondProcessor, formId)),
    ).toBe('forms.alreadyWithdrawn');
  });

  test('only the requester withdraws', async () => {
    expect(
      await getOutcome(forms.withdrawForm(manager, await submitPurchase())),
    ).toBe('common.forbidden');
  });

  test(
    'Withdraw racing Approve has one winner, and the other is told',
    { repeats: 3 },
    async () => {
      const formId = await submitPurchase();
      const outcomes = await Promise.all([
        getOutcome(forms.withdrawForm(employee, formId)),
        getOutcome(forms.decideForm(manager, formId)),
      ]);
      const { status } = await forms.getForm(formId);
      expect([
        ['withdrawn', 'ok', 'forms.alreadyWithdrawn'],
        ['approved', 'forms.alreadyDecided', 'ok'],
      ]).toContainEqual([status, ...outcomes]);
      expect(await backend.findDocument(PENDING_APPROVALS, formId)).toBeNull();
    },
  );

  test('the requester gets one e-mail, after the last decision', async () => {
    const formId = await submitPurchase('2000', users.processor);
    await forms.decideForm(manager, formId);
    const { reference } = await forms.decideForm(director, formId, {
      stepNumber: 2,
      outcome: 'rejected',
      comment: 'Over budget',
    });
    await backend.waitForJobs();
    expect(backend.smtp.listMessagesTo(users.processor.email)).toMatchObject([
      {
        subject: `Rejected: Purchase request ${reference}`,
        text: expect.stringContaining('Rejected by Diana Okafor\nOver budget'),
      },
    ]);
  });

  test('the e-mail is retried after the mail server was down', async () => {
    const formId = await submitPurchase('40', users.legalProcessor);
    await backend.smtp.stop();
    await forms.decideForm(users.legalManager, formId);
    await backend.waitForJobs();
    await backend.smtp.restart();
    await backend.runSchedule('resumeJobs');
    await backend.waitForJobs();
    expect(
      backend.smtp.listMessagesTo(users.legalProcessor.email),
    ).toHaveLength(1);
  });
});

describe('getLeaveContext', async () => {
  const leaveTemplate = await forms.saveTemplate(admin, LEAVE_DEFINITION);
  const requestLeave = async (
    requester: typeof employee,
    startDate: string,
    endDate: string,
  ) =>
    (
      await forms.submitForm(
        requester,
        leaveTemplate,
        buildLeaveInput(startDate, endDate),
      )
    ).id;
  const formId = await requestLeave(employee, '2027-07-12', '2027-07-16');

  test('lists the unit’s overlapping leave that still stands', async () => {
    const overlappingId = await requestLeave(
      users.processor,
      '2027-07-16',
      '2027-07-20',
    );
    await requestLeave(users.processor, '2027-07-21', '2027-07-22');
    await requestLeave(users.legalProcessor, '2027-07-12', '2027-07-16');
    await forms.withdrawForm(
      users.secondProcessor,
      await requestLeave(users.secondProcessor, '2027-07-12', '2027-07-16'),
    );
    const { colleagueAbsences } = await backend.call(
      manager,
      getLeaveContextContract,
      { formId },
    );
    expect(colleagueAbsences.map(absence => absence.formId)).toEqual([
      overlappingId,
    ]);
  });

  test('counts the requester’s other days of that year', async () => {
    await forms.decideForm(
      manager,
      await requestLeave(employee, '2026-12-31', '2027-01-05'),
    );
    await forms.decideForm(
      manager,
      await requestLeave(employee, '2027-02-01', '2027-02-05'),
      { outcome: 'rejected', comment: 'Audit week' },
    );
    await requestLeave(employee, '2027-03-01', '2027-03-01');
    const { balance } = await backend.call(manager, getLeaveContextContract, {
      formId,
    });
    expect(balance).toEqual({
      year: '2027',
      approvedDayCount: 3,
      pendingDayCount: 1,
    });
  });

  test('is refused to the requester', async () => {
    expect(
      await getOutcome(
        backend.call(employee, getLeaveContextContract, { formId }),
      ),
    ).toBe('common.forbidden');
  });
});
