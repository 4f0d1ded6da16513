import { describe, expect, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import { buildPurchaseInput } from '../../../dev/forms/createFormsClient';
import {
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../../dev/forms/templateDefinitions';
import { USERS } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpFormsBackend } from './setUpFormsBackend';

const { backend, users, units, forms } = await setUpFormsBackend();
const { admin, employee, manager } = users;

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
