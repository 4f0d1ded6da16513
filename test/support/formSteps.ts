import type { Locator, Page } from '@playwright/test';
import { createFormsClient } from '../../dev/forms/createFormsClient';
import { drawQuote } from '../../dev/forms/drawQuote';
import { expect, test as baseTest } from './e2e';
import { getButton, getSheet } from '../../dev/driver/mailSteps';
import { pickFiles } from './pickFiles';

export const test = baseTest.extend<{
  forms: ReturnType<typeof createFormsClient>;
}>({
  forms: ({ backend }, provide) => provide(createFormsClient(backend)),
});

export function getInput(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export async function startRequest(
  page: Page,
  templateName: string,
): Promise<void> {
  await getButton(page, 'New request').click();
  await getButton(getSheet(page, 'New request'), templateName).click();
}

export async function approveOpenForm(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await getButton(getSheet(page, 'Approve'), 'Approve').click();
}

export async function fillPurchase(
  page: Page,
  description: string,
): Promise<void> {
  await getInput(page, 'Item 1').fill(description);
  await getInput(page, 'Quantity, item 1').fill('3');
  await getInput(page, 'Unit price (EUR), item 1').fill('1 250,50');
  await getInput(page, 'Reason').fill('New starters');
  const { fileName, content } = await drawQuote();
  await pickFiles(page, { [fileName]: Buffer.from(content) });
  await expect(getButton(page, `Open ${fileName}`)).toBeVisible();
}
