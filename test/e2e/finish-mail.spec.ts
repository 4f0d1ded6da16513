import type { Page } from '@playwright/test';
import { createMailClient } from '../../dev/backend/createMailClient';
import { buildMailItem, seedMail } from '../../dev/backend/seedMail';
import { DAY_MS } from '../../domain/common/calendar';
import { PAGE_SIZE } from '../../src/repositories/paging/PagedList';
import { expect, test } from '../support/e2e';
import {
  chooseMenuAction,
  confirmMove,
  fillRegistration,
  getButton,
  getRow,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';

interface MoveOptions {
  recipientName?: string;
  /** Defaults to the label of the move. */
  submitLabel?: string;
}

async function submitSheet(
  page: Page,
  label: string,
  { recipientName, submitLabel = label }: MoveOptions = {},
): Promise<void> {
  const sheet = getSheet(page, label);
  if (recipientName) {
    await sheet.getByRole('button', { name: recipientName }).click();
  }
  await sheet.getByLabel('Comment').fill('As agreed.');
  await getButton(sheet, submitLabel).click();
  await expect(sheet).toBeHidden();
}

async function makeMenuMove(
  page: Page,
  label: string,
  options?: MoveOptions,
): Promise<void> {
  await chooseMenuAction(page, label);
  await submitSheet(page, label, options);
}

test('an item is sent for sign-off, recalled, copied, forwarded, sent back and reopened', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { manager, processor, legalProcessor } = users;
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id);
  await mail.moveMail(manager, mailId, {
    action: 'assign',
    userId: processor.id,
  });
  const options = { path: `/mail/${mailId}`, device: 'phone' } as const;

  const page = await app.openAs(processor, options);
  await makeMenuMove(page, 'Request approval');
  await confirmMove(page, 'Recall');
  await makeMenuMove(page, 'Copy for information', {
    recipientName: legalProcessor.displayName,
    submitLabel: 'Send copy',
  });
  await makeMenuMove(page, 'Send back');

  const managerPage = await app.openAs(manager, options);
  await makeMenuMove(managerPage, 'Forward to a person', {
    recipientName: processor.displayName,
    submitLabel: 'Forward',
  });
  await makeMenuMove(page, 'Close');
  await expect(getButton(managerPage, 'Archive')).toBeVisible();
  await makeMenuMove(managerPage, 'Reopen', {
    recipientName: processor.displayName,
  });
  await expect(getButton(page, 'Reply')).toBeVisible();
  await makeMenuMove(page, 'Forward to a unit', {
    recipientName: units.legal.name,
    submitLabel: 'Forward',
  });

  await expect(
    page.getByText(
      / (asked|recalled the|copied it|sent it back|forwarded it|reopened it) /,
    ),
  ).toHaveText([
    `${processor.displayName} forwarded it to ${units.legal.name}`,
    `${manager.displayName} reopened it for ${processor.displayName}`,
    `${manager.displayName} forwarded it to ${processor.displayName}`,
    `${processor.displayName} sent it back to ${units.finance.name}`,
    `${processor.displayName} copied it to ${legalProcessor.displayName}`,
    `${processor.displayName} recalled the request for approval`,
    `${processor.displayName} asked ${manager.displayName} for approval`,
  ]);
});

test('an approved letter changes channel and is withdrawn', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { mailId } = await createMailClient(backend).submitNewLetter(
    users.manager,
    units.finance.id,
    { channel: 'paper', mode: 'send' },
  );
  const page = await app.openAs(users.manager, { path: `/mail/${mailId}` });

  await getButton(page, 'Change channel').click();
  await page.getByRole('radio', { name: 'By hand' }).click();
  await submitSheet(page, 'Change channel');
  await expect(getVisibleText(page, 'Outgoing · By hand')).toBeVisible();

  await getButton(page, 'Withdraw letter').click();
  await submitSheet(page, 'Withdraw letter');
  await expect(getButton(page, 'Revise')).toBeVisible();
});

test('a copy waits in To process until it is dismissed or opened', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  for (const subject of ['Copy to dismiss', 'Copy to open']) {
    const { mailId } = await mail.registerMail(users.clerk, units.finance.id, {
      subject,
    });
    await mail.moveMail(users.manager, mailId, {
      action: 'copy',
      userId: users.clerk.id,
    });
  }
  const page = await app.openAs(users.clerk);
  await expect(getRow(page, 'Copy to open')).toContainText(
    'Copy for information',
  );

  await getRow(page, 'Copy to open').click();
  await expect(getRow(page, 'Copy to open')).toBeHidden();

  await page.getByRole('button', { name: 'Dismiss copy' }).click();
  await expect(getVisibleText(page, 'No mail to process')).toBeVisible();
});

test('a search result shows a move made in the pane beside it', async ({
  app,
  backend,
  users,
  units,
}) => {
  const subject = 'Harbour dredging survey';
  await createMailClient(backend).registerMail(users.clerk, units.finance.id, {
    subject,
  });
  const page = await app.openAs(users.manager, { path: '/search' });
  await getRow(page, subject).click();
  await makeMenuMove(page, 'Close');
  await expect(getRow(page, subject)).toContainText('Closed');
});

test('the inbox scrolls past its first page', async ({
  app,
  backend,
  users,
  units,
  sites,
}) => {
  const itemCount = PAGE_SIZE + 5;
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildMailItem(sites.branch, units.branch, index + 1, {
      subject: `Letter number ${index + 1}`,
      status: 'in_progress',
      assigneeId: users.branchProcessor.id,
      receivedAt: Date.now() - (itemCount - index) * DAY_MS,
    }),
  );
  await seedMail(backend, items);
  const page = await app.openAs(users.branchProcessor, { device: 'phone' });
  await getVisibleText(page, 'Letter number 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await getRow(page, `Letter number ${itemCount}`).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a clerk goes from a registered item to the next in one tap', async ({
  app,
  users,
  units,
}) => {
  const page = await app.openAs(users.clerk, {
    path: '/register-mail',
    device: 'phone',
  });
  await fillRegistration(
    page,
    'Tender for street lighting',
    units.finance.name,
  );
  await getButton(page, 'Save').click();
  await getButton(page, 'Register another').click();
  await expect(page.getByLabel('Subject', { exact: true })).toHaveValue('');
});

test('Enter moves to the next text field', async ({ app, users }) => {
  const page = await app.openAs(users.clerk, { path: '/register-mail' });
  await page.getByLabel('Correspondent name').press('Enter');
  await expect(page.getByLabel('Organisation', { exact: true })).toBeFocused();
});
