import type { Page } from '@playwright/test';
import { goOffline, goOnline } from '../../dev/driver/goOffline';
import { drawLetterPdf } from '../../dev/sample/drawLetterPdf';
import { LEASE_LETTER, scanLetter } from '../../dev/sample/scanLetter';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import { attachLetterPhoto } from '../support/attachLetterPhoto';
import { expect, test } from '../support/e2e';
import { pickFiles } from '../support/pickFiles';

const READING_TIMEOUT = { timeout: 120_000 };

/** Makes the browser's camera show the letter. */
async function showLetterToCamera(page: Page): Promise<void> {
  const png = await (
    await scanLetter({ ...LEASE_LETTER, text: '' })
  )
    .png()
    .toBuffer();
  await page.addInitScript(
    imageUrl => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: imageUrl });
        await image.decode();
        const { width, height } = image;
        const canvas = Object.assign(document.createElement('canvas'), {
          width,
          height,
        });
        setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 500);
        return canvas.captureStream();
      };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}

test('Read text suggests a tilted letter’s details offline, keeps typing and saves the text', async ({
  app,
  backend,
  users,
  units,
}) => {
  const page = await app.openAs(users.clerk, { path: '/register-mail' });
  const nameInput = page.getByRole('textbox', { name: 'Correspondent name' });
  await nameInput.fill('Imogen Hartley');
  await goOffline(page);
  await attachLetterPhoto(page, 'Photo library');

  await page.getByRole('button', { name: 'Read text' }).click();
  await expect(page.getByText('Text read.')).toBeVisible(READING_TIMEOUT);
  for (const name of [
    'Suggested subject',
    'Suggested letter date: 14 March 2026',
    'Suggested external reference',
  ]) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue(
    LEASE_LETTER.subject,
  );
  await expect(
    page.getByRole('textbox', { name: 'External reference' }),
  ).toHaveValue(LEASE_LETTER.externalRef);
  await expect(page.getByText('Your entry is kept.')).toBeVisible();
  await expect(nameInput).toHaveValue('Imogen Hartley');

  await goOnline(page);
  await page.getByRole('button', { name: 'Target unit' }).click();
  await page.getByRole('button', { name: units.finance.name }).first().click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect
    .poll(async () => (await backend.listDocuments(ATTACHMENTS))[0]?.ocrText)
    .toContain('Yours faithfully');
});

test('Read text works on camera pages joined into a PDF, after being stopped once', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.clerk, {
    path: '/register-mail',
    device: 'phone',
    contextOptions: { permissions: ['camera'] },
    preparePage: showLetterToCamera,
  });
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  for (const pageNumber of [1, 2]) {
    await page.getByText(`Ready for page ${pageNumber}`).waitFor();
    await page.getByRole('button', { name: 'Take photo' }).click();
  }
  await page.getByRole('button', { name: 'Attach 2 pages' }).click();
  await expect(page.getByText(/^Scan .*\.pdf$/)).toBeVisible();

  // Holding the model's download keeps the first reading in progress until it is stopped.
  const stopped = page.getByRole('button', { name: 'Stop' }).click();
  await page.route('**/*.onnx', route => stopped.then(() => route.continue()));
  await page.getByRole('button', { name: 'Read text' }).click();
  await stopped;
  await expect(page.getByRole('progressbar')).toBeHidden();

  await page.getByRole('button', { name: 'Read text' }).click();
  await expect(
    page.getByRole('button', {
      name: `Suggested subject: ${LEASE_LETTER.subject}`,
    }),
  ).toBeVisible(READING_TIMEOUT);
});

test('Read text on a picked PDF asks for a connection, and works once there is one', async ({
  app,
  users,
}) => {
  const page = await app.openAs(users.clerk, { path: '/register-mail' });
  await pickFiles(page, {
    'Lease.pdf': Buffer.from(await drawLetterPdf(LEASE_LETTER)),
  });

  await goOffline(page);
  await page.getByRole('button', { name: 'Read text' }).click();
  await expect(page.getByText('can only be read online')).toBeVisible();

  await goOnline(page);
  await page.getByRole('button', { name: 'Read text' }).click();
  await expect(
    page.getByRole('button', {
      name: `Suggested subject: ${LEASE_LETTER.subject}`,
    }),
  ).toBeVisible(READING_TIMEOUT);
});
