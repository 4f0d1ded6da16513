import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import type { Backend } from '../../dev/backend/startBackend';
import type { AppDriver } from '../../dev/driver/AppDriver';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import type { User } from '../../domain/organisation/User';
import { createPdf } from '../support/documentFixtures';
import { expect, test } from '../support/e2e';
import { pickFiles } from '../support/pickFiles';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openScanner(
  app: AppDriver,
  user: User,
  camera: 'granted' | 'denied',
): Promise<Page> {
  const page = await app.openAs(user, { path: '/register-mail' });
  // Chromium denies every permission that the list leaves out.
  await page.context().grantPermissions(camera === 'granted' ? ['camera'] : []);
  await getButton(page, 'Scan').click();
  return page;
}

async function takePhotos(page: Page, count: number): Promise<void> {
  for (let pageNumber = 1; pageNumber <= count; pageNumber++) {
    await getButton(page, 'Take photo').click();
    await getButton(page, `Page ${pageNumber}`).waitFor();
  }
}

async function saveRegistration(page: Page): Promise<void> {
  await page.getByLabel('Subject').fill('Tender for road works');
  await page.getByLabel('Correspondent name').fill('Ada Okafor');
  await page.getByRole('button', { name: /^Target unit/ }).click();
  await page.getByRole('dialog').getByText('Legal', { exact: true }).click();
  await getButton(page, 'Save').click();
  await page
    .getByText(/^IN-HQ1-/)
    .filter({ visible: true })
    .first()
    .waitFor();
}

async function listStoredRotations(backend: Backend): Promise<number[]> {
  const [attachment] = await backend.listDocuments(ATTACHMENTS);
  const content = await backend.services.objectStore.getObject(
    attachment?.storageKey ?? '',
  );
  const document = await PDFDocument.load(content ?? '');
  return document.getPages().map(pdfPage => pdfPage.getRotation().angle);
}

test('Acceptance 12: with the camera denied, Scan shows the settings message and the file picker', async ({
  app,
  users,
}) => {
  const page = await openScanner(app, users.clerk, 'denied');

  await expect(page.getByText('Camera access is turned off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await pickFiles(
    page,
    { 'letter.pdf': await createPdf() },
    'Choose a file instead',
  );
  await expect(page.getByText('letter.pdf').first()).toBeVisible();
});

test('a multi-page scan is registered as one PDF, in the edited order and rotation', async ({
  app,
  backend,
  users,
}) => {
  const page = await openScanner(app, users.clerk, 'granted');
  await takePhotos(page, 3);

  await getButton(page, 'Page 3').click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Earlier').click();
  await page.getByText('Page 2 of 3').waitFor();
  await getButton(page, 'Attach 3 pages').click();
  await page
    .getByText(/^Scan .*\.pdf$/)
    .first()
    .waitFor();
  await saveRegistration(page);

  expect(await listStoredRotations(backend)).toEqual([0, 90, 0]);
});

test('a retake replaces the page', async ({ app, users }) => {
  const page = await openScanner(app, users.clerk, 'granted');
  await takePhotos(page, 2);
  const thumbnail = getButton(page, 'Page 1').locator('img');
  const originalUrl = await thumbnail.getAttribute('src');

  await getButton(page, 'Page 1').click();
  await getButton(page, 'Retake').click();
  await getButton(page, 'Take photo').click();

  await expect(page.getByText('Ready for page 3')).toBeVisible();
  expect(await thumbnail.getAttribute('src')).not.toBe(originalUrl);
});

test('an unfinished scan survives a restart, without its deleted page', async ({
  app,
  users,
}) => {
  const page = await openScanner(app, users.clerk, 'granted');
  await takePhotos(page, 2);
  await getButton(page, 'Page 1').click();
  await getButton(page, 'Delete').click();
  await page.getByText('Delete page 1?').waitFor();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Attach 1 page').waitFor();

  await page.reload();
  await getButton(page, 'Scan').click();
  await getButton(page, 'Continue this scan').click();

  await expect(getButton(page, 'Attach 1 page')).toBeEnabled();
});
