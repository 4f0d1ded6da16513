import { goOffline, goOnline } from '../../dev/driver/goOffline';
import { buildPurchaseInput } from '../../dev/forms/createFormsClient';
import {
  buildDefinition,
  buildField,
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../dev/forms/templateDefinitions';
import { FORM_REQUESTS } from '../../domain/forms/FormRequest';
import { expect } from '../support/e2e';
import {
  fillPurchase,
  getInput,
  startRequest,
  test,
} from '../support/formSteps';
import {
  chooseMenuAction,
  getButton,
  getRow,
  getVisibleText,
} from '../../dev/driver/mailSteps';

test('14 to 15 July reads the same in Toronto and in Auckland', async ({
  app,
  forms,
  users,
}) => {
  const template = await forms.saveTemplate(users.admin, LEAVE_DEFINITION);
  const torontoPage = await app.openAs(users.branchProcessor, {
    path: `/form-editor?templateId=${template.id}`,
    timeZone: 'America/Toronto',
  });
  await torontoPage.getByRole('radio', { name: 'Annual leave' }).click();
  await getInput(torontoPage, 'First day').fill('2098-07-14');
  await getInput(torontoPage, 'Last day').fill('2098-07-15');
  await getButton(torontoPage, 'Submit').click();
  const aucklandPage = await app.openAs(users.branchManager, {
    path: '/approvals',
    timeZone: 'Pacific/Auckland',
  });
  await getRow(aucklandPage, 'Leave request').click();

  for (const page of [torontoPage, aucklandPage]) {
    await expect(
      getVisibleText(page, '14 Jul 2098 to 15 Jul 2098'),
    ).toBeVisible();
    await expect(getVisibleText(page, '2 working days')).toBeVisible();
  }
});

test('Submit moves to the first error of a long form', async ({
  app,
  forms,
  users,
}) => {
  const fields = Array.from({ length: 40 }, (_, index) =>
    buildField(`date${index}`, `Date ${index}`, 'date', {
      required: index % 20 === 19,
    }),
  );
  const template = await forms.saveTemplate(
    users.admin,
    buildDefinition('Rota', fields),
  );
  const page = await app.openAs(users.employee, {
    path: `/form-editor?templateId=${template.id}`,
    device: 'phone',
  });
  await getButton(page, 'Submit').click();
  await expect(getInput(page, 'Date 19')).toBeInViewport();
});

test('a draft saves itself when an item is removed', async ({
  app,
  backend,
  forms,
  users,
}) => {
  const template = await forms.saveTemplate(users.admin, PURCHASE_DEFINITION);
  const lines = ['Pen', 'Ink'].map(description => ({
    description,
    quantity: '1',
    unitPrice: '2',
  }));
  const { id } = await forms.putDraft(users.employee, template, { lines });
  const page = await app.openAs(users.employee, {
    path: `/form-editor?formId=${id}`,
  });
  await getButton(page, 'Remove item 1').click();
  await getButton(page, 'Remove').click();
  await expect
    .poll(() => backend.getDocument(FORM_REQUESTS, id))
    .toMatchObject({ lines: [{ description: 'Ink' }] });
});

test('a copy is a new draft, which its owner can delete', async ({
  app,
  backend,
  forms,
  users,
}) => {
  const listStatuses = async () =>
    (await backend.listDocuments(FORM_REQUESTS))
      .filter(form => form.requesterId === users.secondProcessor.id)
      .map(form => form.status)
      .sort();
  const template = await forms.saveTemplate(users.admin, PURCHASE_DEFINITION);
  const { id } = await forms.submitForm(
    users.secondProcessor,
    template,
    buildPurchaseInput('19.99'),
  );
  const page = await app.openAs(users.secondProcessor, {
    path: `/forms/${id}`,
  });

  await getButton(page, 'Copy to a new draft').click();
  await expect(getInput(page, 'Unit price (EUR), item 1')).toHaveValue('19.99');
  await expect.poll(listStatuses).toEqual(['draft', 'submitted']);

  await chooseMenuAction(page, 'Delete draft');
  await getButton(page, 'Delete').click();
  await expect.poll(listStatuses).toEqual(['submitted']);
});

test.describe('offline', () => {
  test.use({
    expectedConsoleError:
      /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore/,
  });

  test('a draft queues with its file, and is submitted after reconnecting', async ({
    app,
    forms,
    users,
  }) => {
    await forms.saveTemplate(users.admin, {
      ...PURCHASE_DEFINITION,
      name: 'Site supplies',
    });
    const page = await app.openAs(users.clerk, {
      path: '/forms',
      device: 'phone',
    });
    await startRequest(page, 'Site supplies');
    await expect(getInput(page, 'Item 1')).toBeVisible();
    await getButton(page, 'Back').click();
    await goOffline(page);

    await startRequest(page, 'Site supplies');
    await fillPurchase(page, 'Ladder');
    await getButton(page, 'Back').click();
    await expect(page.getByText('1 queued')).toBeVisible();
    await getRow(page, 'Ladder').click();
    await expect(getButton(page, 'Open Meridian quote.pdf')).toBeVisible();

    await goOnline(page);
    await getButton(page, 'Submit').click();
    await expect(getVisibleText(page, 'Submitted')).toBeVisible();
    await expect(getButton(page, 'Open Meridian quote.pdf')).toBeVisible();
  });
});
