import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildPurchaseInput } from '../../../dev/forms/createFormsClient';
import {
  buildDefinition,
  buildField,
  PURCHASE_DEFINITION,
} from '../../../dev/forms/templateDefinitions';
import { getOutcome } from '../../support/getOutcome';
import { setUpFormsBackend } from './setUpFormsBackend';

const { users, forms, template, submitPurchase } = await setUpFormsBackend();
const { admin, employee, manager, director } = users;

async function listApproverKeys(formId: string): Promise<string[]> {
  return (await forms.getForm(formId)).approval.steps.map(
    step => step.approverKey,
  );
}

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
