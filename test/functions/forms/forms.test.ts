import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import {
  buildLeaveInput,
  buildPurchaseInput,
} from '../../../dev/forms/createFormsClient';
import {
  buildDefinition,
  buildField,
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../../dev/forms/templateDefinitions';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { DAY_MS } from '../../../domain/common/calendar';
import {
  deleteFormDraftContract,
  exportFormsContract,
  getLeaveContextContract,
} from '../../../domain/forms/contracts';
import {
  FORM_ATTACHMENTS,
  FORM_REQUESTS,
} from '../../../domain/forms/FormRequest';
import { USERS } from '../../../domain/organisation/User';
import { sweepFiles } from '../../../functions/src/files/sweepFiles';
import { createWorkContext } from '../../../functions/src/runtime/Services';
import { getOutcome } from '../../support/getOutcome';
import { setUpFormsBackend } from './setUpFormsBackend';

const {
  backend,
  users,
  units,
  forms,
  template,
  quote,
  submitPurchase,
  putDraftWithFile,
} = await setUpFormsBackend();
const { admin, employee, manager, director } = users;
const { objectStore } = backend.services;

async function listApproverKeys(formId: string): Promise<string[]> {
  return (await forms.getForm(formId)).approval.steps.map(
    step => step.approverKey,
  );
}

describe('templates', () => {
  test('only an admin saves one', async () => {
    expect(
      await getOutcome(forms.saveTemplate(manager, LEAVE_DEFINITION)),
    ).toBe('common.forbidden');
  });

  test('an admin of only some sites is refused', async () => {
    const siteAdmin = buildUser(units.branch, { role: 'admin' });
    await backend.putDocuments(USERS, [siteAdmin]);
    expect(
      await getOutcome(forms.saveTemplate(siteAdmin, LEAVE_DEFINITION)),
    ).toBe('admin.needsEverySite');
  });

  test('a stale version is a conflict', async () => {
    const original = await forms.saveTemplate(admin, LEAVE_DEFINITION);
    await forms.saveTemplate(admin, LEAVE_DEFINITION, original);
    expect(
      await getOutcome(forms.saveTemplate(admin, LEAVE_DEFINITION, original)),
    ).toBe('common.versionConflict');
  });

  test('an edit leaves a submitted form unchanged', async () => {
    const original = await forms.saveTemplate(admin, PURCHASE_DEFINITION);
    const { id } = await forms.submitForm(
      employee,
      original,
      buildPurchaseInput('40'),
    );
    await forms.saveTemplate(admin, LEAVE_DEFINITION, original);
    expect((await forms.getForm(id)).template).toEqual(original);
  });

  test.each([
    [{ active: false }, 'forms.templateRetired'],
    [{ name: 'Order' }, 'forms.templateChanged'],
  ])(
    'after the change %j, a submission of the older version gets %s',
    async (changes, expectedCode) => {
      const original = await forms.saveTemplate(admin, PURCHASE_DEFINITION);
      await forms.saveTemplate(admin, { ...original, ...changes }, original);
      expect(
        await getOutcome(
          forms.submitForm(employee, original, buildPurchaseInput('40')),
        ),
      ).toBe(expectedCode);
    },
  );
});

describe('submitForm', () => {
  test('validates the stored draft and names the invalid input', async () => {
    await expect(submitPurchase('-1')).rejects.toMatchObject({
      code: 'forms.belowMin',
      params: { field: 'lines.0.unitPrice' },
    });
  });

  test('returns the first reference for a repeated command', async () => {
    const { id } = await forms.putDraft(
      employee,
      template,
      buildPurchaseInput('40'),
    );
    const commandId = randomUUID();
    const first = await forms.submitDraft(employee, template, id, {
      commandId,
    });
    expect(
      await forms.submitDraft(employee, template, id, { commandId }),
    ).toEqual(first);
  });

  test('accepts one of two concurrent submissions of a draft', async () => {
    const { id } = await forms.putDraft(
      employee,
      template,
      buildPurchaseInput('40'),
    );
    const outcomes = await Promise.all(
      [1, 2].map(() => getOutcome(forms.submitDraft(employee, template, id))),
    );
    expect(outcomes.sort()).toEqual(['forms.notDraft', 'ok']);
  });

  test('numbers concurrent forms without gaps, at the site of the requester’s unit', async () => {
    const states = await Promise.all(
      [1, 2, 3].map(() =>
        forms.submitForm(
          users.branchProcessor,
          template,
          buildPurchaseInput('40'),
        ),
      ),
    );
    expect(
      states.map(({ reference }) => reference.replace(/\d{4}-/, '')).sort(),
    ).toEqual(['FRM-BR2-000001', 'FRM-BR2-000002', 'FRM-BR2-000003']);
  });

  test('names the same approver whatever the read hints say', async () => {
    const { id } = await forms.putDraft(
      employee,
      template,
      buildPurchaseInput('40'),
    );
    const readHints = {
      siteId: 'unknown',
      unitIds: ['unknown'],
      userIds: [director.id],
    };
    await forms.submitDraft(employee, template, id, { readHints });
    expect(await listApproverKeys(id)).toEqual([manager.id]);
  });

  test('refuses another user’s draft', async () => {
    const { id } = await forms.putDraft(
      employee,
      template,
      buildPurchaseInput('40'),
    );
    expect(await getOutcome(forms.submitDraft(manager, template, id))).toBe(
      'common.notFound',
    );
  });

  test.each([
    ['1,000.00', 1],
    ['1,000.01', 2],
  ])('a total of %s takes %d steps', async (unitPrice, expectedCount) => {
    expect(
      await listApproverKeys(await submitPurchase(unitPrice)),
    ).toHaveLength(expectedCount);
  });

  test('a total in another currency than the threshold takes every step', async () => {
    const yenTemplate = await forms.saveTemplate(admin, {
      ...PURCHASE_DEFINITION,
      currency: 'JPY',
    });
    const { id } = await forms.submitForm(
      employee,
      yenTemplate,
      buildPurchaseInput('900'),
    );
    expect(await listApproverKeys(id)).toEqual([manager.id, director.id]);
  });

  test('a threshold can apply to a number field', async () => {
    const definition = buildDefinition(
      'Expenses',
      [buildField('cost', 'Cost', 'number')],
      { steps: PURCHASE_DEFINITION.steps, amountFieldKey: 'cost' },
    );
    const { id } = await forms.submitForm(
      employee,
      await forms.saveTemplate(admin, definition),
      { values: { cost: '1 250,50' } },
    );
    expect(await listApproverKeys(id)).toEqual([manager.id, director.id]);
  });
});

describe('files', () => {
  test('a draft’s file outlives the sweep', async () => {
    const { attachment } = await putDraftWithFile();
    await sweepFiles({
      ...createWorkContext(backend.services),
      now: Date.now() + 30 * DAY_MS,
    });
    expect(await objectStore.getObjectSize(attachment.storageKey)).toBe(
      quote.content.length,
    );
  });

  test('a file sent twice is stored once', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await forms.attachFile(employee, draft.id, attachment.fileKey, quote);
    expect((await forms.getForm(draft.id)).files).toEqual([attachment]);
  });

  test('a draft that names a file of another form is refused', async () => {
    const { attachment } = await putDraftWithFile();
    expect(
      await getOutcome(
        forms.submitForm(
          employee,
          template,
          buildPurchaseInput('40', [attachment.fileKey]),
        ),
      ),
    ).toBe('forms.fileMissing');
  });

  test('a file removed from the draft is deleted at submission', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await backend.updateDocument(
      FORM_REQUESTS,
      draft.id,
      buildPurchaseInput('40'),
    );
    await forms.submitDraft(employee, template, draft.id);
    expect(
      await backend.findDocument(FORM_ATTACHMENTS, attachment.id),
    ).toBeNull();
  });

  test('deleting a draft deletes its files', async () => {
    const { draft, attachment } = await putDraftWithFile();
    await backend.call(employee, deleteFormDraftContract, { formId: draft.id });
    expect(await objectStore.getObjectSize(attachment.storageKey)).toBeNull();
  });

  test('a submitted form takes no file and cannot be deleted', async () => {
    const formId = await submitPurchase();
    expect(
      await getOutcome(forms.attachFile(employee, formId, randomUUID(), quote)),
    ).toBe('forms.notDraft');
    expect(
      await getOutcome(
        backend.call(employee, deleteFormDraftContract, { formId }),
      ),
    ).toBe('forms.notDraft');
  });
});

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

describe('exportForms', () => {
  const input = {
    period: { startDate: '2021-06-30', endDate: '2021-06-30' },
    language: 'en',
  } as const;

  test('holds the period’s approved forms, with typed text kept as text', async () => {
    const purchaseInput = {
      ...buildPurchaseInput('19.90'),
      values: { reason: '=1+1' },
    };
    for (const time of [
      '2021-06-29T23:59:59Z',
      '2021-06-30T00:00:00Z',
      '2021-07-01T00:00:00Z',
    ]) {
      backend.clock.freezeTime(Date.parse(time));
      await forms.decideForm(
        manager,
        (await forms.submitForm(employee, template, purchaseInput)).id,
      );
    }
    backend.clock.reset();
    const { url } = await backend.call(
      users.legalProcessor,
      exportFormsContract,
      input,
    );
    const { data: rows } = Papa.parse(await (await fetch(url)).text(), {
      header: true,
      skipEmptyLines: true,
    });
    expect(rows).toMatchObject([
      {
        'Approved on': '2021-06-30',
        Requester: 'Emma Rossi',
        Total: '19.9',
        Currency: 'EUR',
        Reason: "'=1+1",
      },
    ]);
  });

  test('gives another unit nothing', async () => {
    expect(
      await getOutcome(
        backend.call(users.processor, exportFormsContract, input),
      ),
    ).toBe('forms.exportEmpty');
  });
});
