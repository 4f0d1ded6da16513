import { createMailClient } from '../../dev/backend/createMailClient';
import { buildMailItem, seedMail } from '../../dev/backend/seedMail';
import { DAY_MS } from '../../domain/common/calendar';
import { expect, test } from '../support/e2e';

test('Acceptance 4: a restricted item is not found by a user of another unit', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { mailId, reference } = await mail.registerMail(
    users.clerk,
    units.finance.id,
    { confidentiality: 'restricted' },
  );
  await mail.moveMail(users.manager, mailId, {
    action: 'assign',
    userId: users.processor.id,
  });
  await mail.registerMail(users.clerk, units.legal.id);
  const page = await app.openAs(users.legalProcessor, { path: '/search' });
  await expect(page.getByText('1 result')).toBeVisible();

  await page.getByRole('searchbox').fill(reference);

  await expect(page.getByText('No results')).toBeVisible();
});

test('Acceptance 11: 30 archived matches show as 25 results with a next page', async ({
  app,
  backend,
  users,
  units,
  sites,
}) => {
  const fields = {
    subject: 'Invoice for supplies',
    status: 'archived',
    closedAt: Date.now(),
  } as const;
  await seedMail(
    backend,
    Array.from({ length: 30 }, (_, index) =>
      buildMailItem(sites.hq, units.finance, 100 + index, fields),
    ),
  );
  const page = await app.openAs(users.clerk, { path: '/search' });
  await page.getByRole('searchbox').fill('invoice');
  await expect(page.getByText('No results')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Include archived' }).click();
  await expect(page.getByText('First 25 results')).toBeVisible();

  await page
    .getByRole('button', { name: 'Show more' })
    .scrollIntoViewIfNeeded();
  await expect(page.getByText('30 results')).toBeAttached();
});

test('a dashboard figure opens the list that it counts', async ({
  app,
  backend,
  users,
  units,
  sites,
}) => {
  const receivedAt = Date.now() - 20 * DAY_MS;
  await seedMail(backend, [
    buildMailItem(sites.branch, units.branch, 1, {
      subject: 'Mooring fees',
      receivedAt,
    }),
    buildMailItem(sites.branch, units.branch, 2, {
      subject: 'Slipway repairs',
      receivedAt,
    }),
    buildMailItem(sites.branch, units.branch, 3, { subject: 'Regatta' }),
  ]);
  const page = await app.openAs(users.branchManager, { path: '/dashboard' });

  await page.getByRole('button', { name: 'Branch Office: 2' }).click();

  await expect(page.getByText('2 results')).toBeVisible();
  await expect(page.getByText('Slipway repairs')).toBeVisible();
});
