import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { goOffline, goOnline } from '../../dev/driver/goOffline';
import {
  buildLeaveInput,
  buildPurchaseInput,
  createFormsClient,
} from '../../dev/forms/createFormsClient';
import { drawQuote } from '../../dev/forms/drawQuote';
import {
  buildDefinition,
  buildField,
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../dev/forms/templateDefinitions';
import { FORM_REQUESTS } from '../../domain/forms/FormRequest';
import { expect, test as baseTest } from '../support/e2e';
import {
  chooseMenuAction,
  getButton,
  getRow,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';

const test = baseTest.extend<{ forms: ReturnType<typeof createFormsClient> }>({
  forms: ({ backend }, provide) => provide(createFormsClient(backend)),
});

function getInput(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

async function startRequest(page: Page, templateName: string): Promise<void> {
  await getButton(page, 'New request').click();
  await getButton(getSheet(page, 'New request'), templateName).click();
}

async function approveOpenForm(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await getButton(getSheet(page, 'Approve'), 'Approve').click();
}

async function fillPurchase(page: Page, description: string): Promise<void> {
  await getInput(page, 'Item 1').fill(description);
  await getInput(page, 'Quantity, item 1').fill('3');
  await getInput(page, 'Unit price (EUR), item 1').fill('1 250,50');
  await getInput(page, 'Reason').fill('New starters');
  const { fileName, content } = await drawQuote();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'File').click(),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
  });
  await expect(getButton(page, `Open ${fileName}`)).toBeVisible();
}

async function downloadFile(button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.click(),
  ]);
  return readFile(await download.path());
}

test('Acceptance 7: a leave that ends before it starts is blocked, and once corrected gets an FRM reference', async ({
  app,
  forms,
  users,
}) => {
  await forms.saveTemplate(users.admin, LEAVE_DEFINITION);
  const page = await app.openAs(users.employee, { device: 'phone' });
  await expect(page.getByText('No requests yet')).toBeVisible();
  await startRequest(page, 'Leave request');
  await page.getByRole('radio', { name: 'Annual leave' }).click();
  await getInput(page, 'First day').fill('2098-03-10');
  await getInput(page, 'Last day').fill('2098-03-07');
  await getButton(page, 'Submit').click();
  await expect(
    page.getByText('The end date cannot be before the start date.'),
  ).toBeVisible();
  await expect(
    page.getByText('Correct the marked fields to submit.'),
  ).toBeVisible();

  await getInput(page, 'Last day').fill('2098-03-17');
  await page.getByRole('checkbox', { name: 'Last day: morning only' }).click();
  await expect(getVisibleText(page, '5.5 working days')).toBeVisible();
  await getButton(page, 'Submit').click();

  await expect(
    page.getByRole('heading', { name: /^FRM-HQ1-\d{4}-000001$/ }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
});

test('Acceptance 8: a withdrawn form leaves the approver’s list', async ({
  app,
  forms,
  users,
}) => {
  const template = await forms.saveTemplate(users.admin, PURCHASE_DEFINITION);
  const { id, reference } = await forms.submitForm(
    users.employee,
    template,
    buildPurchaseInput('40'),
  );
  const approverPage = await app.openAs(users.manager, { path: '/approvals' });
  await expect(getVisibleText(approverPage, reference)).toBeVisible();

  const page = await app.openAs(users.employee, {
    path: `/forms/${id}`,
    device: 'phone',
  });
  await getButton(page, 'Withdraw').click();
  await getButton(
    page.getByLabel('Withdraw this request?'),
    'Withdraw',
  ).click();

  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();
  await expect(getVisibleText(approverPage, reference)).toBeHidden();
});

test('an admin builds a template that an employee then fills', async ({
  app,
  users,
}) => {
  const adminPage = await app.openAs(users.admin, { path: '/form-templates' });
  async function addField(type: string, label: string): Promise<void> {
    await getButton(adminPage, 'Add a field').click();
    await getButton(getSheet(adminPage, 'Add a field'), type).click();
    await expect(getInput(adminPage, 'Label')).toHaveValue('');
    await getInput(adminPage, 'Label').fill(label);
  }
  await getButton(adminPage, 'New template').click();
  await adminPage.getByRole('button', { name: 'Blank form' }).click();
  await getInput(adminPage, 'Name').fill('Room booking');
  await addField('Number', 'Guests');
  await getInput(adminPage, 'Maximum').fill('12');
  await adminPage.getByRole('switch', { name: 'Required' }).click();
  await addField('Choice', 'Room');
  await getInput(adminPage, 'Options').fill('Library\n\nCouncil chamber\n');
  await getButton(adminPage, 'Move Room up').click();
  await expect(
    adminPage.getByRole('radio', { name: 'Council chamber' }),
  ).toBeVisible();
  await getButton(adminPage, 'Save').click();
  await expect(getRow(adminPage, 'Room booking')).toBeVisible();

  const page = await app.openAs(users.employee, { device: 'phone' });
  await startRequest(page, 'Room booking');
  await page.getByRole('radio', { name: 'Library' }).click();
  await getInput(page, 'Guests').fill('13');
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Enter 12 or less.')).toBeVisible();
  await getInput(page, 'Guests').fill('0');
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Library · Guests: 0')).toBeVisible();
});

test('a purchase above its threshold takes two steps', async ({
  app,
  forms,
  users,
}) => {
  const template = await forms.saveTemplate(users.admin, PURCHASE_DEFINITION);
  const page = await app.openAs(users.legalProcessor, {
    path: `/form-editor?templateId=${template.id}`,
    device: 'phone',
  });
  await fillPurchase(page, 'Desk');
  await expect(page.getByText('3 × €1,250.50 = €3,751.50')).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(getVisibleText(page, 'Then Diana Okafor')).toBeVisible();

  for (const approver of [users.legalManager, users.director]) {
    await expect(
      getVisibleText(page, `Waiting for ${approver.displayName}`).first(),
    ).toBeVisible();
    const approverPage = await app.openAs(approver, { path: '/approvals' });
    await getRow(approverPage, 'Purchase request').click();
    await expect(
      getButton(approverPage, 'Open Meridian quote.pdf'),
    ).toBeVisible();
    await approveOpenForm(approverPage);
  }
  await expect(getVisibleText(page, 'Approved')).toBeVisible();
});

test('a manager’s own leave goes upward, and the server refuses their own decision', async ({
  app,
  forms,
  users,
}) => {
  const template = await forms.saveTemplate(users.admin, LEAVE_DEFINITION);
  await forms.submitForm(
    users.processor,
    template,
    buildLeaveInput('2098-05-08', '2098-05-12'),
  );
  const { id } = await forms.submitForm(
    users.manager,
    template,
    buildLeaveInput('2098-05-05', '2098-05-09'),
  );
  const page = await app.openAs(users.manager, { path: `/forms/${id}` });
  await expect(
    getVisibleText(page, 'Waiting for Diana Okafor').first(),
  ).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
  await expect(forms.decideForm(users.manager, id)).rejects.toMatchObject({
    code: 'approvals.ownRequest',
  });

  const directorPage = await app.openAs(users.director, {
    path: `/forms/${id}`,
  });
  await expect(
    getVisibleText(directorPage, users.processor.displayName),
  ).toBeVisible();
  await approveOpenForm(directorPage);

  await getButton(page, 'Name a deputy').click();
  await expect(getInput(page, 'Last day')).toHaveValue('2098-05-09');
});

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

test('the fulfilling unit gets an approved form as a PDF and in its CSV', async ({
  app,
  forms,
  users,
  units,
}) => {
  const template = await forms.saveTemplate(users.admin, {
    ...PURCHASE_DEFINITION,
    fulfillingUnitId: units.legal.id,
  });
  const { id, reference } = await forms.submitForm(
    users.employee,
    template,
    buildPurchaseInput('99.90'),
  );
  await forms.decideForm(users.manager, id, { comment: 'Agreed' });
  const page = await app.openAs(users.legalManager, { path: '/forms' });
  await page.getByRole('tab', { name: 'To fulfil' }).click();
  await getRow(page, reference).click();

  const pdf = await PDFDocument.load(
    await downloadFile(getButton(page, 'Share PDF')),
  );
  expect([pdf.getTitle(), pdf.getPageCount()]).toEqual([reference, 1]);

  await getButton(page, 'Export as CSV').click();
  const csv = await downloadFile(
    getButton(getSheet(page, 'Export as CSV'), 'Export as CSV'),
  );
  expect(csv.toString()).toContain(
    `${reference},Purchase request,Emma Rossi,Finance`,
  );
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
