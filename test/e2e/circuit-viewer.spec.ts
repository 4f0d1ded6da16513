import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createMailClient } from '../../dev/backend/createMailClient';
import { createLockedPdf, createPdf } from '../support/documentFixtures';
import { expect, test as base } from '../support/e2e';
import { pickFiles } from '../support/pickFiles';

const test = base.extend<{ openViewer(content: Buffer): Promise<Page> }>({
  openViewer: ({ app, backend, users, units }, provide) =>
    provide(async content => {
      const { mailId } = await createMailClient(backend).registerMail(
        users.clerk,
        units.finance.id,
        {},
        [{ fileName: 'scan.pdf', content }],
      );
      const page = await app.openAs(users.manager, { path: `/mail/${mailId}` });
      await page.getByRole('button', { name: 'Open scan.pdf' }).click();
      return page;
    }),
});

async function getAspectRatio(page: Page, frameTitle: string) {
  const box = await page
    .getByTitle(frameTitle)
    .contentFrame()
    .locator('img')
    .boundingBox();
  return box ? box.width / box.height : 0;
}

test('a page chosen by its thumbnail can be rotated', async ({
  openViewer,
}) => {
  const page = await openViewer(await createPdf(3));
  await page.getByRole('radio', { name: 'Page 3' }).click();
  await page.getByRole('button', { name: 'Rotate' }).click();
  await expect
    .poll(() => getAspectRatio(page, 'scan.pdf, page 3'))
    .toBeCloseTo(Math.SQRT2, 1);
});

test('a locked PDF says why it has no preview and offers the original', async ({
  openViewer,
}) => {
  const content = await createLockedPdf();
  const page = await openViewer(content);
  await expect(
    page.getByText('“scan.pdf” is protected by a password'),
  ).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share the original' }).click(),
  ]);
  expect(await readFile(await download.path())).toEqual(content);
});

test('the form names each refused file and previews the rest', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.clerk, { path: '/register-mail' });
  await pickFiles(page, {
    'notes.txt': Buffer.from('notes'),
    'empty.pdf': Buffer.alloc(0),
    'scan.pdf': await createPdf(),
  });
  await expect(page.getByText('“notes.txt” is not a PDF')).toBeVisible();
  await expect(page.getByText('“empty.pdf” is empty')).toBeVisible();
  await expect(page.getByTitle('scan.pdf, page 1')).toBeVisible();
});
