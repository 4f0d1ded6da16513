import type { Page } from '@playwright/test';
import { PREFERENCES } from '../../domain/common/Preferences';
import { USERS } from '../../domain/organisation/User';
import { expect, test } from '../support/e2e';

const NOT_ENABLED_TEXT = 'Account not enabled, contact your administrator';

function getWrongCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

function getDestinations(page: Page) {
  return page
    .getByRole('tablist', { name: 'Main navigation' })
    .getByRole('tab');
}

test('a wrong code is refused inline, and the right one then signs in', async ({
  app,
  users,
}) => {
  const page = await app.openAs(null);
  const code = await app.requestCode(page, users.clerk.email);

  await page.getByLabel('Six-digit code').fill(getWrongCode(code));
  await expect(page.getByText('This code is not correct')).toBeVisible();

  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByText('No mail to process')).toBeVisible();
});

test('an unreachable server gives a message and Retry', async ({
  app,
  users,
}) => {
  const page = await app.openAs(null);
  await page.route('**/requestCode', route => route.abort(), { times: 1 });
  await page.getByLabel('E-mail address').fill(users.manager.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('The server could not be reached')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('an inactive user is told that the account is not enabled', async ({
  app,
  users,
}) => {
  const page = await app.signInWithCode(users.inactiveProcessor);
  await expect(page.getByText(NOT_ENABLED_TEXT)).toBeVisible();
});

test('a deactivation locks the open app at once', async ({
  app,
  backend,
  users,
}) => {
  const page = await app.openAs(users.secondProcessor);
  await page.getByText('No mail to process').waitFor();
  await backend.updateDocument(USERS, users.secondProcessor.id, {
    active: false,
  });
  await expect(page.getByText(NOT_ENABLED_TEXT)).toBeVisible();
});

test('a chosen language and theme apply and are stored for the user', async ({
  app,
  backend,
  users,
}) => {
  const page = await app.openAs(users.employee, { path: '/account' });
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('radio', { name: 'Sombre' }).click();
  await expect
    .poll(() => backend.findDocument(PREFERENCES, users.employee.id))
    .toMatchObject({ language: 'fr', themeMode: 'dark' });
});

test("an employee's tabs offer no mail", async ({ app, users }) => {
  const page = await app.openAs(users.employee, {
    device: 'phone',
    language: 'en',
  });
  await expect(getDestinations(page).last()).toHaveAccessibleName('Account');
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeHidden();
});

test('typed text survives rotation, and leaving asks first', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.clerk);
  await page.getByRole('button', { name: 'Register mail' }).click();
  await page.getByLabel('Subject').fill('Half typed');

  await page.setViewportSize({ width: 800, height: 1280 });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Subject')).toHaveValue('Half typed');
});
