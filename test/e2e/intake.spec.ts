import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { countTaps } from '../../dev/driver/countTaps';
import {
  buildFaxMessage,
  buildMessage,
  buildScannerMessage,
} from '../../dev/intake/buildMessage';
import {
  BLANK_PAGE,
  buildLetterPage,
  buildScanPdf,
  buildScanTiff,
  PLAIN_SEPARATOR,
} from '../../dev/intake/buildScans';
import { createIntakeClient } from '../../dev/intake/createIntakeClient';
import { startStandInMailbox } from '../../dev/intake/startStandInMailbox';
import { LOOPBACK_HOST } from '../../dev/servers/startHttpServer';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import { expect, test } from '../support/e2e';
import { pickFiles } from '../support/pickFiles';

const FILLER_LINES = Array(3).fill(
  'This page continues the letter that began on the page before.',
);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('an e-mail, a fax and a batch go from the mailbox to a manager’s inbox', async ({
  app,
  backend,
  sites,
  units,
  users,
}) => {
  const server = await startStandInMailbox(['Fax', 'Scans']);
  backend.addCleanup(server.stop);
  const intake = createIntakeClient(backend, users);
  const siteId = sites.hq.id;
  const fax = await buildScanTiff([
    buildLetterPage('Harlow Solicitors', 'Overdue invoice', 'HS/12'),
    ['Second page'],
    ['Third page'],
  ]);
  const batch = await buildScanPdf([
    buildLetterPage('Acme Ltd', 'Invoice for paper', 'A-1'),
    PLAIN_SEPARATOR,
    { separatorUnitId: units.finance.id },
    buildLetterPage('Civic Society', 'Grant application', 'CS-2'),
  ]);
  await server.deliver(
    'INBOX',
    await buildMessage({ subject: 'Question about an invoice' }),
    Date.now() - 60_000,
  );
  await server.deliver(
    'Fax',
    await buildFaxMessage('+44 1632 960871', fax),
    Date.now() - 30_000,
  );
  await server.deliver('Scans', await buildScannerMessage(batch));
  await intake.addSource(server, {
    siteId,
    name: 'Fax',
    kind: 'fax',
    mailboxPath: 'Fax',
  });
  await intake.addSource(server, {
    siteId,
    name: 'Scanner',
    kind: 'scanner',
    mailboxPath: 'Scans',
  });

  await test.step('an admin tests and adds the e-mail mailbox', async () => {
    const page = await app.openAs(users.admin, { path: '/admin/mailboxes' });
    await getButton(page, 'Add a mailbox').click();
    await page.getByLabel('Name', { exact: true }).fill('Enquiries');
    await page.getByLabel('Server name').fill(LOOPBACK_HOST);
    await page.getByRole('radio', { name: 'STARTTLS' }).click();
    await page.getByLabel('Port', { exact: true }).fill(String(server.port));
    await page.getByLabel('User name').fill(server.username);
    await page.getByLabel('Password').fill('wrong');
    await getButton(page, 'Test connection').click();
    await expect(
      page.getByText('refused the user name or password'),
    ).toBeVisible();
    await page.getByLabel('Password').fill(server.password);
    await getButton(page, 'Test connection').click();
    await expect(page.getByText('The folder holds 1 message.')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /Enquiries/)).toBeVisible();
  });

  await test.step('the admin adds a routing rule', async () => {
    const page = await app.openAs(users.admin, {
      path: '/admin/routing-rules',
    });
    await getButton(page, 'Add a rule').click();
    await page.getByLabel('Rule name').fill('Invoices');
    await page.getByLabel('When it mentions').fill('invoice');
    await getButton(page, /^Propose this unit/).click();
    await getButton(page, /^Finance/).click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('Mentions: invoice')).toBeVisible();
  });

  const clerkPage = await app.openAs(users.clerk, { path: '/intake' });
  await getButton(clerkPage, 'Check now').click();
  await expect(clerkPage.getByText('3 new messages')).toBeVisible();
  await backend.waitForJobs();

  await test.step('the clerk registers the e-mail in two taps', async () => {
    const tapCount = await countTaps(clerkPage, async () => {
      await getButton(clerkPage, /Question about an invoice/).click();
      await expect(
        clerkPage.getByText('It matches the rule “Invoices”.'),
      ).toBeVisible();
      await getButton(clerkPage, 'Register and next').click();
      await expect(
        clerkPage.getByText(/IN-HQ1-\d{4}-000001 registered for Finance/),
      ).toBeVisible();
    });
    expect(tapCount).toBe(2);
  });

  await test.step('the fax opens next, already described', async () => {
    await expect(clerkPage.getByLabel('Subject')).toHaveValue(
      'Overdue invoice',
    );
    await expect(
      clerkPage.getByRole('radio', { name: 'Page 3' }),
    ).toBeVisible();
    await getButton(clerkPage, 'Register and next').click();
    await expect(clerkPage.getByLabel('Subject')).toHaveValue(
      'Invoice for paper',
    );
  });

  await test.step('the clerk registers both scanned letters at once', async () => {
    for (const name of [
      'Back',
      'Select entries',
      'Select all',
      'Register',
      'Register 2 entries',
      'Done',
    ]) {
      await getButton(clerkPage, name).click();
    }
    await expect(clerkPage.getByText('The tray is empty')).toBeVisible();
  });

  const managerPage = await app.openAs(users.manager, { device: 'phone' });
  for (const subject of [
    'Question about an invoice',
    'Overdue invoice',
    'Invoice for paper',
    'Grant application',
  ]) {
    await expect(managerPage.getByText(subject)).toBeVisible();
  }
  const faxItem = (await backend.listDocuments(MAIL_ITEMS)).find(
    ({ channel }) => channel === 'fax',
  );
  expect(faxItem?.correspondentFax).toBe('+441632960871');
  expect(await backend.listDocuments(ATTACHMENTS)).toContainEqual(
    expect.objectContaining({
      parentId: faxItem?.id,
      mime: 'image/tiff',
      pageCount: 3,
    }),
  );
});

test('a clerk scans behind a printed separator, edits the pages, sets a letter aside and restores it', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.clerk, {
    path: '/intake',
    device: 'phone',
  });

  const sheet = await test.step('print a separator for Legal', async () => {
    for (const name of [
      'More actions',
      /^Print separator sheets/,
      /^Unit/,
      /^Legal/,
    ]) {
      await getButton(page, name).click();
    }
    const download = page.waitForEvent('download');
    await getButton(page, 'Share PDF').click();
    return readFile(await (await download).path());
  });

  await test.step('import the sheet, a letter, a blank back and a last page', async () => {
    const scan = await PDFDocument.load(sheet);
    const letter = await PDFDocument.load(
      await buildScanPdf([
        buildLetterPage('Acme Ltd', 'Contract dispute', 'A-9'),
        BLANK_PAGE,
        ['Annex', ...FILLER_LINES],
      ]),
    );
    (await scan.copyPages(letter, letter.getPageIndices())).forEach(copy =>
      scan.addPage(copy),
    );
    for (const name of ['Back', 'More actions', /^Import a scanner batch/]) {
      await getButton(page, name).click();
    }
    await pickFiles(
      page,
      { 'post.pdf': Buffer.from(await scan.save()) },
      'Choose a file',
    );
    await getButton(page, /Contract dispute.*3 pages/).click();
    await expect(page.getByText('Proposed: Legal')).toBeVisible();
  });

  await test.step('drop the blank page and split off the last', async () => {
    await getButton(page, 'Review pages').click();
    await getButton(page, 'Review blank pages').click();
    await getButton(page, 'Drop 1 page').click();
    await page.getByRole('radio', { name: 'Page 4' }).click();
    await getButton(page, /^Split/).click();
    await getButton(page, 'Save as 2 letters').click();
    await expect(getButton(page, /post\.pdf.*1 page/)).toHaveCount(2);
  });

  await test.step('set a letter aside and restore it', async () => {
    await getButton(page, /Contract dispute/).click();
    await getButton(page, 'Set aside').click();
    await page.getByRole('radio', { name: 'Not for us' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Set aside' })
      .click();
    await expect(page.getByText('1 entry set aside')).toBeVisible();
    await getButton(page, 'Back').click();
    await page.getByText('Set aside', { exact: true }).click();
    await getButton(page, /Set aside by Clara Jensen: Not for us/).click();
    await getButton(page, 'Restore to the tray').click();
    await expect(getButton(page, 'Register and next')).toBeVisible();
  });
});
