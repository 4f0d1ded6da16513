import type { Page } from '@playwright/test';

/** Signs out through the Account screen, in English on a tablet. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.getByRole('button', { name: 'Send code' }).waitFor();
}
