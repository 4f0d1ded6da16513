import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Leaves out the screens below the current one, which stay mounted. */
export function getVisibleText(
  scope: Page | Locator,
  text: string | RegExp,
): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** The open sheet with this title. */
export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

/** The row of the current list that holds `text`, such as a subject. */
export function getRow(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text }).filter({ hasText: text });
}

/** Fills the required fields of Register Mail. */
export async function fillRegistration(
  page: Page,
  subject: string,
  unitName: string,
): Promise<void> {
  await page.getByLabel('Subject', { exact: true }).fill(subject);
  await page.getByLabel('Correspondent name').fill('Nadia Benali');
  await page.getByRole('button', { name: 'Target unit' }).click();
  const sheet = getSheet(page, 'Target unit');
  await sheet.getByRole('button', { name: unitName }).click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Assigns the open item, or the selected rows. */
export async function assignTo(
  page: Page,
  assigneeName: string,
): Promise<void> {
  await getButton(page, 'Assign').click();
  const sheet = getSheet(page, 'Assign');
  await sheet.getByRole('button', { name: assigneeName }).click();
  await getButton(sheet, 'Assign').click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Makes a move that needs no input, such as Approve or Close. */
export async function confirmMove(page: Page, label: string): Promise<void> {
  await getButton(page, label).click();
  const sheet = getSheet(page, label);
  await getButton(sheet, label).click();
  await sheet.waitFor({ state: 'hidden' });
}

export async function chooseMenuAction(
  page: Page,
  label: string,
): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(getSheet(page, 'More actions'), label).click();
}
