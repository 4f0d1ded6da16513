import { PDFDocument } from 'pdf-lib';
import {
  buildLeaveInput,
  buildPurchaseInput,
} from '../../dev/forms/createFormsClient';
import {
  LEAVE_DEFINITION,
  PURCHASE_DEFINITION,
} from '../../dev/forms/templateDefinitions';
import { expect } from '../support/e2e';
import {
  approveOpenForm,
  fillPurchase,
  getInput,
  startRequest,
  test,
} from '../support/formSteps';
import {
  getButton,
  getRow,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';
import { clickAndDownload } from '../support/readDownloads';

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

  const { content } = await clickAndDownload(getButton(page, 'Share PDF'));
  const pdf = await PDFDocument.load(content);
  expect([pdf.getTitle(), pdf.getPageCount()]).toEqual([reference, 1]);

  await getButton(page, 'Export as CSV').click();
  const csv = await clickAndDownload(
    getButton(getSheet(page, 'Export as CSV'), 'Export as CSV'),
  );
  expect(csv.content.toString()).toContain(
    `${reference},Purchase request,Emma Rossi,Finance`,
  );
});
