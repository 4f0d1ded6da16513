import { PDFDocument } from 'pdf-lib';
import { createMailClient } from '../../dev/backend/createMailClient';
import { expect, test } from '../support/e2e';
import {
  fillRegistration,
  getButton,
  getRow,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';
import { clickAndDownload } from '../support/readDownloads';

test('one tap on a suggestion fills the sender', async ({
  app,
  backend,
  users,
  units,
}) => {
  await createMailClient(backend).registerMail(users.clerk, units.finance.id, {
    correspondentName: 'Hélène Prévost',
    correspondentOrg: 'Préfecture du Nord',
    correspondentEmail: 'helene@post.example',
    correspondentAddress: '2 place de la République',
  });
  const page = await app.openAs(users.clerk, { path: '/register-mail' });

  await page.getByLabel('Correspondent name').fill('prev');
  await getRow(page, 'Hélène Prévost').click();

  await expect(page.getByLabel('Correspondent name')).toHaveValue(
    'Hélène Prévost',
  );
  await expect(page.getByRole('textbox', { name: 'Organisation' })).toHaveValue(
    'Préfecture du Nord',
  );
  await expect(page.getByLabel('E-mail address')).toHaveValue(
    'helene@post.example',
  );
  await expect(page.getByLabel('Postal address')).toHaveValue(
    '2 place de la République',
  );
});

test('a suggestion in the composer leaves no address of the previous recipient', async ({
  app,
  backend,
  users,
  units,
}) => {
  await createMailClient(backend).registerMail(users.clerk, units.legal.id, {
    correspondentName: 'Omar Diallo',
  });
  const page = await app.openAs(users.processor, {
    path: '/compose',
    device: 'phone',
  });
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill('previous@post.example');

  await page.getByLabel('Recipient').fill('omar d');
  await getRow(page, 'Omar Diallo').click();

  await expect(page.getByLabel('Recipient')).toHaveValue('Omar Diallo');
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
});

test('a clerk merges a duplicate and renames the survivor', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  await mail.registerMail(users.clerk, units.finance.id, {
    correspondentName: 'T. Reed',
    subject: 'Allotment rent',
  });
  await mail.registerMail(users.clerk, units.legal.id, {
    correspondentName: 'Tom Reed',
    subject: 'Boundary hedge',
  });
  const page = await app.openAs(users.clerk, { path: '/correspondents' });

  await getRow(page, 'T. Reed').click();
  await getButton(page, 'Merge').click();
  const mergeSheet = getSheet(page, 'Merge into another entry');
  await mergeSheet.getByRole('button', { name: 'Tom Reed' }).click();
  await getButton(mergeSheet, 'Merge').click();
  await expect(getRow(page, 'Boundary hedge')).toBeVisible();
  await expect(getRow(page, 'Allotment rent')).toBeVisible();

  await getButton(page, 'Edit').click();
  await page.getByLabel('Correspondent name').fill('Thomas Reed');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Thomas Reed')).toBeVisible();
  await expect(getButton(page, 'T. Reed')).toBeHidden();
  await expect(getButton(page, 'Tom Reed')).toBeHidden();
});

test('a clerk acknowledges receipt by e-mail from Mail Detail', async ({
  app,
  backend,
  users,
  units,
}) => {
  const correspondentEmail = 'nadia@post.example';
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    { correspondentEmail },
  );
  const page = await app.openAs(users.clerk, { path: `/mail/${mailId}` });

  await getRow(page, 'Acknowledge receipt').click();
  await getButton(page, 'Send by e-mail').click();

  await expect(
    page.getByText('The acknowledgement was sent by e-mail.'),
  ).toBeVisible();
  await expect(
    getVisibleText(page, 'Clara Jensen acknowledged receipt'),
  ).toBeVisible();
  expect(backend.smtp.listMessagesTo(correspondentEmail)).toHaveLength(1);
});

test('a clerk prints a slip from the receipt of restricted mail', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.clerk, {
    path: '/register-mail',
    device: 'phone',
  });
  await fillRegistration(page, 'Disciplinary hearing', 'Finance');
  await page.getByRole('radio', { name: 'Restricted' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Acknowledge receipt').click();
  const { content } = await clickAndDownload(getButton(page, 'Print slip'));

  expect((await PDFDocument.load(content)).getPageCount()).toBe(1);
  await expect(page.getByText('Delete this registration')).toBeHidden();
});
