import type { Page } from '@playwright/test';
import { createMailClient } from '../../dev/backend/createMailClient';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../domain/common/calendar';
import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import { createImage } from '../support/documentFixtures';
import { expect, test } from '../support/e2e';
import {
  assignTo,
  confirmMove,
  fillRegistration,
  getButton,
  getRow,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';
import { pickFiles } from '../support/pickFiles';
import { submitReplyForApproval } from '../support/submitReplyForApproval';

const SCAN_SIZE = { width: 420, height: 594 };

async function attachScan(page: Page): Promise<void> {
  const scan = createImage(SCAN_SIZE.width, SCAN_SIZE.height, 'ivory');
  await pickFiles(page, { 'scan.png': await scan.png().toBuffer() });
  await expect(getButton(page, 'Open scan.png')).toBeVisible();
}

// Runs first, while the site has no mail.
test('Acceptance 1: the first incoming item gets number 000001 and is registered', async ({
  app,
  users,
  sites,
}) => {
  const year = getDateInTimeZone(Date.now(), sites.hq.timeZone).slice(0, 4);
  const page = await app.openAs(users.clerk, { device: 'phone' });

  await getButton(page, 'Register mail').click();
  await fillRegistration(page, 'Invoice for road salt', 'Finance');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: `IN-HQ1-${year}-000001` }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Registered')).toBeVisible();
});

test('Acceptance 2: a due date before the received date shows an error and saves nothing', async ({
  app,
  backend,
  users,
  sites,
}) => {
  const today = getDateInTimeZone(Date.now(), sites.hq.timeZone);
  const page = await app.openAs(users.clerk, { path: '/register-mail' });
  await fillRegistration(page, 'Letter with an early due date', 'Finance');

  await page
    .getByLabel('Due date', { exact: true })
    .fill(addCalendarDays(today, -1));
  await getButton(page, 'Save').click();

  await expect(
    getVisibleText(page, 'The due date cannot be before the received date.'),
  ).toBeVisible();
  const items = await backend.listDocuments(MAIL_ITEMS);
  expect(items.map(item => item.subject)).not.toContain(
    'Letter with an early due date',
  );
});

test('Acceptance 3: an assigned item reaches the processor and its timeline says so', async ({
  app,
  backend,
  users,
  units,
}) => {
  const subject = 'Query about business rates';
  await createMailClient(backend).registerMail(users.clerk, units.finance.id, {
    subject,
  });
  const [managerPage, processorPage] = await Promise.all([
    app.openAs(users.manager),
    app.openAs(users.processor, { device: 'phone' }),
  ]);
  await expect(
    getVisibleText(processorPage, 'No mail to process'),
  ).toBeVisible();

  await getRow(managerPage, subject).click();
  await assignTo(managerPage, 'Priya Shah');

  await expect(
    processorPage.getByRole('tab', { name: 'To process 1', selected: true }),
  ).toBeVisible();
  await getRow(processorPage, subject).click();
  await expect(
    getVisibleText(processorPage, 'Marc Dubois assigned it to Priya Shah'),
  ).toBeVisible();
});

test('Acceptance 5: a scan is registered, assigned, answered, approved and e-mailed once', async ({
  app,
  backend,
  users,
}) => {
  const subject = 'Refund of a parking fine';
  const senderAddress = 'refund.request@post.example';
  const [clerkPage, managerPage, processorPage] = await Promise.all([
    app.signInWithCode(users.clerk),
    app.signInWithCode(users.manager, { device: 'phone' }),
    app.signInWithCode(users.processor),
  ]);

  await test.step('the clerk registers a scan', async () => {
    await getButton(clerkPage, 'Register mail').click();
    await attachScan(clerkPage);
    await clerkPage.getByRole('radio', { name: 'E-mail' }).click();
    await clerkPage.getByLabel('E-mail address').fill(senderAddress);
    await fillRegistration(clerkPage, subject, 'Finance');
    await getButton(clerkPage, 'Save').click();
  });

  await test.step('the manager sees the scan and assigns it', async () => {
    await getRow(managerPage, subject).click();
    await expect(
      getButton(managerPage, 'scan.png, page 1').locator('img'),
    ).toHaveJSProperty('naturalWidth', SCAN_SIZE.width);
    await assignTo(managerPage, 'Priya Shah');
  });

  await test.step('the processor replies', async () => {
    await getRow(processorPage, subject).click();
    await getButton(processorPage, 'Reply').click();
    await processorPage
      .getByLabel('Body', { exact: true })
      .fill('Your fine will be refunded.');
    await getButton(processorPage, 'Submit for approval').click();
  });

  await test.step('the manager approves', async () => {
    await getButton(managerPage, 'Open the reply').click();
    await confirmMove(managerPage, 'Approve');
  });

  await expect(getVisibleText(managerPage, 'Dispatched').first()).toBeVisible();
  const messages = backend.smtp.listMessagesTo(senderAddress);
  expect(messages.map(message => message.text)).toEqual([
    expect.stringContaining('Your fine will be refunded.'),
  ]);
});

test('Acceptance 6: Reject needs a comment, then returns the item to in progress', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { original, reply } = await submitReplyForApproval(mail, {
    users,
    units,
  });
  const page = await app.openAs(users.manager, { path: '/approvals' });
  const sheet = getSheet(page, 'Reject');

  await getButton(page, `Reject ${reply.reference}`).click();
  await expect(getButton(sheet, 'Reject')).toBeDisabled();
  await sheet.getByLabel('Comment').fill('Quote the permit number.');
  await getButton(sheet, 'Reject').click();

  await expect(sheet).toBeHidden();
  expect((await mail.getItem(reply.mailId)).status).toBe('in_progress');
  expect((await mail.getItem(original.mailId)).status).toBe('in_progress');
});
