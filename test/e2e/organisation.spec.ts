import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildUnit } from '../../dev/backend/builders';
import { createMailClient } from '../../dev/backend/createMailClient';
import { UNITS } from '../../domain/organisation/Unit';
import { chooseCsvFile } from '../support/chooseCsvFile';
import { expect, test } from '../support/e2e';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function pickValue(page: Page, fieldLabel: string, name: string) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(
    page.getByRole('dialog', { name: fieldLabel, exact: true }),
  ).toBeHidden();
}

test('an import previews its bad rows and applies the others', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.admin, { path: '/admin/import' });
  const lines = [
    'Staff list;;;;;',
    'E-mail;Name;Role;Unit;Sites;Active',
    'zoe@northfield.example;Zoé Martin;Processor;finance;HQ1;Yes',
    'yann@northfield.example;Yann Petit;Wizard;Finance;HQ1;Yes',
    'xena@northfield.example;Xena Roy;Employee;Marketing;HQ1;Yes',
  ];
  await chooseCsvFile(
    getButton(page, 'Choose a file'),
    'staff.csv',
    lines.join('\r\n'),
  );

  await expect(page.getByText('Row 4 · role · “Wizard”')).toBeVisible();
  await expect(
    page.getByText('There is no unit named “Marketing”.'),
  ).toBeVisible();

  await getButton(page, 'Import 1 row').click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByLabel('Search by name or e-mail').fill('zoe');
  await expect(getButton(page, /Zoé Martin/)).toBeVisible();
});

test('an export downloads the units', async ({ app, users }) => {
  const page = await app.openAs(users.admin, { path: '/admin/import' });
  await page.getByRole('tab', { name: 'Units' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export units').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Branch Office,BR2,HQ1/Directorate',
  );
});

test('a leaver is locked out at once and their mail is handed over', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id, {
    subject: 'Audit findings',
  });
  await mail.moveMail(users.manager, mailId, {
    action: 'assign',
    userId: users.processor.id,
  });
  const leaverPage = await app.openAs(users.processor, { device: 'phone' });
  await expect(leaverPage.getByText('Audit findings')).toBeVisible();

  const page = await app.openAs(users.admin, {
    path: `/admin/user?userId=${users.processor.id}`,
  });
  await getButton(page, 'Deactivate this user').click();
  await pickValue(
    page,
    'Hand their work to',
    users.secondProcessor.displayName,
  );
  await getButton(page, 'Deactivate and hand over').click();

  await expect(
    leaverPage.getByText('Account not enabled, contact your administrator'),
  ).toBeVisible();
  const successorPage = await app.openAs(users.secondProcessor, {
    device: 'phone',
  });
  await expect(successorPage.getByText('Audit findings')).toBeVisible();
});

test('a letter forwarded to another site keeps its reference', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { mailId, reference } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
  );
  const page = await app.openAs(users.manager, { path: `/mail/${mailId}` });
  await getButton(page, 'More actions').click();
  await page.getByText('Forward to a unit').click();
  await getButton(page, /Branch Office/).click();
  await getButton(page, 'Forward').click();

  const branchPage = await app.openAs(users.branchManager, { device: 'phone' });
  await expect(branchPage.getByText(reference)).toBeVisible();
});

test('a manager who is made a clerk too registers and assigns mail', async ({
  app,
  users,
}) => {
  const adminPage = await app.openAs(users.admin, {
    path: `/admin/user?userId=${users.legalManager.id}`,
  });
  await adminPage.getByRole('checkbox', { name: 'Registry clerk' }).click();
  await getButton(adminPage, 'Save').click();
  await expect(adminPage.getByText('User saved')).toBeVisible();

  const page = await app.openAs(users.legalManager, { device: 'phone' });
  await getButton(page, 'Register mail').click();
  await page.getByLabel('Subject').fill('Summons');
  await page.getByLabel('Correspondent name').fill('County Court');
  await pickValue(page, 'Target unit', 'Legal');
  await getButton(page, 'Save').click();
  await getButton(page, 'Assign').click();
  await getButton(page, /Leo Santos/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Assign', exact: true })
    .click();

  await expect(page.getByText(/IN-HQ1-\d{4}-\d{6} assigned/)).toBeVisible();
});

test('an address that is taken is refused beside its field', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.admin, {
    path: '/admin/user',
    device: 'phone',
  });
  await page.getByLabel('Full name').fill('Second Clara');
  await page.getByLabel('E-mail address').fill(users.clerk.email);
  await pickValue(page, 'Unit', 'Finance');
  await getButton(page, 'Save').click();

  await expect(
    page.getByText('Another user already has this e-mail address.'),
  ).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeFocused();
});

test('merging a unit returns to the tree, where it is retired', async ({
  app,
  backend,
  users,
  sites,
}) => {
  const unit = buildUnit(sites.hq, { name: 'Typing Pool' });
  await backend.putDocuments(UNITS, [unit]);
  const page = await app.openAs(users.admin, {
    path: '/admin/units',
    device: 'phone',
  });
  await getButton(page, /^Typing Pool/).click();
  await getButton(page, /^Merge into another unit/).click();
  await pickValue(page, 'Taken over by', 'Finance');
  await getButton(page, 'Merge').click();

  await expect(getButton(page, /^Typing Pool.*Retired/)).toBeVisible();
});
