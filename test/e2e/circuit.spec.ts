import type { Page } from '@playwright/test';
import { createMailClient } from '../../dev/backend/createMailClient';
import { VIEWPORTS } from '../../dev/driver/AppDriver';
import { countTaps } from '../../dev/driver/countTaps';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../domain/common/calendar';
import { TEMPORARY_DIRECTORY_URI } from '../../src/services/fileUris';
import { listDeviceFiles, readDeviceStorage } from '../support/deviceStorage';
import { createPdf } from '../support/documentFixtures';
import { expect, test } from '../support/e2e';
import {
  assignTo,
  chooseMenuAction,
  confirmMove,
  fillRegistration,
  getButton,
  getRow,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';
import { pickFiles } from '../support/pickFiles';
import { submitReplyForApproval } from '../support/submitReplyForApproval';

const CONFLICT_MESSAGE = 'This item was changed by someone else';

async function typeNote(page: Page, note: string) {
  await getButton(page, 'Annotate').click();
  const sheet = getSheet(page, 'Annotate');
  await sheet.getByLabel('Comment').fill(note);
  return sheet;
}

test('Acceptance 10: the second of two annotators sees the conflict and the reloaded timeline', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
  );
  const path = `/mail/${mailId}`;
  const [firstPage, secondPage] = await Promise.all([
    app.openAs(users.manager, { path }),
    app.openAs(users.clerk, { path, device: 'phone' }),
  ]);
  const firstSheet = await typeNote(firstPage, 'Check the budget line.');
  const secondSheet = await typeNote(secondPage, 'The envelope was torn.');

  await getButton(firstSheet, 'Add note').click();
  await expect(firstSheet).toBeHidden();
  await getButton(secondSheet, 'Add note').click();

  await expect(secondSheet.getByText(CONFLICT_MESSAGE)).toBeVisible();
  await expect(secondSheet.getByText('Check the budget line.')).toBeVisible();
  await getButton(secondSheet, 'Add note').click();
  await expect(
    getVisibleText(firstPage, 'The envelope was torn.'),
  ).toBeVisible();
});

test('a restricted item goes from receipt to archive, and is never stored on a device', async ({
  app,
  users,
}) => {
  const subject = 'Allegation against a contractor';
  const [clerkPage, managerPage, processorPage] = await Promise.all([
    app.openAs(users.clerk, { path: '/register-mail' }),
    app.openAs(users.legalManager),
    app.openAs(users.legalProcessor),
  ]);

  await fillRegistration(clerkPage, subject, 'Legal');
  await clerkPage.getByRole('radio', { name: 'Restricted' }).click();
  await getButton(clerkPage, 'Save').click();
  await expect(
    clerkPage.getByRole('heading', { name: 'Receipt' }),
  ).toBeVisible();

  await getRow(managerPage, 'Restricted mail').click();
  await assignTo(managerPage, 'Leo Santos');

  await getRow(processorPage, 'Restricted mail').click();
  await expect(
    processorPage.getByRole('heading', { name: subject }),
  ).toBeVisible();
  await confirmMove(processorPage, 'Close');

  await confirmMove(managerPage, 'Archive');
  await expect(
    getVisibleText(managerPage, 'Laura Klein archived it'),
  ).toBeVisible();
  await expect(
    getVisibleText(managerPage, /^Viewed by .*Leo Santos/).first(),
  ).toBeVisible();
  for (const page of [clerkPage, managerPage, processorPage]) {
    expect(await readDeviceStorage(page)).not.toContain(subject);
  }
});

test('an item that becomes restricted leaves the screen and the cache of a former reader', async ({
  app,
  backend,
  users,
  units,
}) => {
  const subject = 'Complaint about a named officer';
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id, {
    subject,
  });
  const page = await app.openAs(users.secondProcessor, {
    path: `/mail/${mailId}`,
  });
  await expect.poll(() => readDeviceStorage(page)).toContain(subject);

  await mail.moveMail(users.manager, mailId, {
    action: 'correct',
    details: { ...(await mail.getItem(mailId)), confidentiality: 'restricted' },
  });

  await expect(getVisibleText(page, 'You can’t open this item')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(subject);
});

test('a clerk who restricts an item is told that it was saved, and keeps no temporary file', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    { externalRef: 'HR-4471' },
  );
  const page = await app.openAs(users.clerk, {
    path: `/mail/${mailId}/correct`,
  });
  await pickFiles(page, { 'statement.pdf': await createPdf() });
  await getButton(page, 'Open statement.pdf').waitFor();
  // The response arrives after the clerk has lost access.
  await page.route('**/moveMail', async route => {
    const response = await route.fetch();
    await expect.poll(() => readDeviceStorage(page)).not.toContain('HR-4471');
    await route.fulfill({ response });
  });

  await page.getByRole('radio', { name: 'Restricted' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Correction saved')).toBeVisible();
  await expect
    .poll(() => listDeviceFiles(page))
    .not.toContainEqual(expect.stringContaining(TEMPORARY_DIRECTORY_URI));
});

test('a deputy decides on behalf of an absent manager', async ({
  app,
  backend,
  users,
  units,
  sites,
}) => {
  const { reply } = await submitReplyForApproval(createMailClient(backend), {
    users,
    units,
  });
  const today = getDateInTimeZone(Date.now(), sites.hq.timeZone);
  const managerPage = await app.openAs(users.manager, { path: '/deputy' });
  await managerPage.getByRole('button', { name: 'Deputy:' }).click();
  await getSheet(managerPage, 'Deputy')
    .getByRole('button', { name: 'Leo Santos' })
    .click();
  await managerPage.getByLabel('First day').fill(addCalendarDays(today, -1));
  await managerPage.getByLabel('Last day').fill(addCalendarDays(today, 7));
  await getButton(managerPage, 'Save').click();
  await expect(
    managerPage.getByRole('heading', { name: 'Inbox' }),
  ).toBeVisible();

  const deputyPage = await app.openAs(users.legalProcessor, {
    path: '/approvals',
  });
  await getRow(deputyPage, reply.reference).click();
  await expect(
    deputyPage.getByRole('heading', { name: 'Original' }),
  ).toBeVisible();
  await confirmMove(deputyPage, 'Approve');

  const authorPage = await app.openAs(users.processor, {
    path: `/mail/${reply.mailId}`,
  });
  await expect(
    getVisibleText(
      authorPage,
      'Approved by Leo Santos on behalf of Marc Dubois',
    ).first(),
  ).toBeVisible();
});

test('a bulk move reports a result for each item', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const unchanged = await mail.registerMail(users.branchClerk, units.branch.id);
  const changed = await mail.registerMail(users.branchClerk, units.branch.id);
  const page = await app.openAs(users.branchManager, { device: 'phone' });
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all shown' }).click();
  await mail.moveMail(users.branchClerk, changed.mailId, {
    action: 'annotate',
    comment: 'A second page has arrived.',
  });

  await assignTo(page, 'Ben Larsen');

  const results = page.getByRole('listitem');
  await expect(results.filter({ hasText: unchanged.reference })).toContainText(
    'Assigned',
  );
  await expect(results.filter({ hasText: changed.reference })).toContainText(
    CONFLICT_MESSAGE,
  );
});

test('a correction that meets a conflict keeps the typed field and the other person’s change', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id, {
    subject: 'Invoise',
  });
  const page = await app.openAs(users.clerk, { path: `/mail/${mailId}` });
  await chooseMenuAction(page, 'Correct');
  await page.getByLabel('Subject', { exact: true }).fill('Invoice');
  await mail.moveMail(users.manager, mailId, {
    action: 'correct',
    details: { ...(await mail.getItem(mailId)), externalRef: 'INV-77' },
  });

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, CONFLICT_MESSAGE)).toBeVisible();
  await expect(page.getByLabel('External reference')).toHaveValue('INV-77');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'More actions')).toBeVisible();
  await expect(
    getVisibleText(page, 'Subject: Invoise → Invoice'),
  ).toBeVisible();
  expect((await mail.getItem(mailId)).externalRef).toBe('INV-77');
});

test('a note survives the change from the wide layout to the narrow one', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { reference } = await createMailClient(backend).registerMail(
    users.clerk,
    units.root.id,
  );
  const page = await app.openAs(users.director);
  await getRow(page, reference).click();
  const sheet = await typeNote(page, 'Raise this on Monday.');

  await page.setViewportSize(VIEWPORTS.phone);

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(sheet.getByLabel('Comment')).toHaveValue(
    'Raise this on Monday.',
  );
});

test('from an open item, assigning takes at most 3 taps', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id);
  const page = await app.openAs(users.manager, {
    path: `/mail/${mailId}`,
    device: 'phone',
  });

  const tapCount = await countTaps(page, () => assignTo(page, 'Priya Shah'));

  expect(tapCount).toBeLessThanOrEqual(3);
  expect((await mail.getItem(mailId)).assigneeId).toBe(users.processor.id);
});

test('from an open item, approving takes at most 2 taps', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { reply } = await submitReplyForApproval(mail, { users, units });
  const page = await app.openAs(users.manager, {
    path: `/mail/${reply.mailId}`,
    device: 'phone',
  });

  const tapCount = await countTaps(page, () => confirmMove(page, 'Approve'));

  expect(tapCount).toBeLessThanOrEqual(2);
  expect((await mail.getItem(reply.mailId)).status).toBe('dispatched');
});

test('a manager keeps reading an item that is corrected to restricted', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id);
  const page = await app.openAs(users.manager, { path: `/mail/${mailId}` });
  await expect(getButton(page, 'Assign')).toBeEnabled();

  await mail.moveMail(users.clerk, mailId, {
    action: 'correct',
    details: { ...(await mail.getItem(mailId)), confidentiality: 'restricted' },
  });

  await expect(getVisibleText(page, 'Restricted')).toBeVisible();
  await expect(getButton(page, 'Assign')).toBeEnabled();
});
