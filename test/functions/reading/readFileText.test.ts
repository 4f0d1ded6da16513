import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { createMailClient } from '../../../dev/backend/createMailClient';
import type { FileContent } from '../../../dev/backend/stageUpload';
import { drawLetterPdf } from '../../../dev/sample/drawLetterPdf';
import { LEASE_LETTER, scanLetter } from '../../../dev/sample/scanLetter';
import { readFileText } from '../../../functions/src/reading/readFileText';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, units } = await setUpBackend();
const LETTERHEAD_SIZE = { width: 600, height: 150 };
const letterheadPng = await (
  await scanLetter(LEASE_LETTER)
)
  .extract({ left: 0, top: 0, ...LETTERHEAD_SIZE })
  .png()
  .toBuffer();

/** Two pages that each show the letterhead as an image, with `stamp` as their text layer. */
async function createScannedPdf(stamp = ''): Promise<Buffer> {
  const document = await PDFDocument.create();
  const image = await document.embedPng(letterheadPng);
  for (let pageIndex = 0; pageIndex < 2; pageIndex += 1) {
    const page = document.addPage([image.width, image.height]);
    page.drawImage(image);
    page.drawText(stamp, { x: 20, y: 120, size: 14 });
  }
  return Buffer.from(await document.save());
}

async function registerAndReadText(file: FileContent) {
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    {},
    [file],
  );
  await backend.waitForJobs();
  const [attachment] = await createMailClient(backend).listAttachments(mailId);
  return attachment?.ocrText;
}

test('a text layer is read without OCR', async () => {
  const subject = 'Contrôle de la façade';
  const pdf = Buffer.from(await drawLetterPdf({ ...LEASE_LETTER, subject }));
  const { suggestions } = await readFileText(pdf, 'application/pdf', {
    maxOcrPageCount: 0,
  });
  expect(suggestions).toMatchObject({ subject, letterDate: '2026-03-14' });
});

test('a stamp in the text layer does not hide the scanned page', async () => {
  const { text } = await readFileText(
    await createScannedPdf('Copy'),
    'application/pdf',
    { maxOcrPageCount: 1 },
  );
  expect(text).toContain('Harbour Estates Ltd');
});

test('OCR stops at the page budget', async () => {
  const { text } = await readFileText(
    await createScannedPdf(),
    'application/pdf',
    { maxOcrPageCount: 1 },
  );
  expect(text).toBe('Harbour Estates Ltd');
});

test('a registered scan without text gets it from the server', async () => {
  expect(
    await registerAndReadText({ fileName: 'scan.png', content: letterheadPng }),
  ).toBe('Harbour Estates Ltd');
});

test('the device’s text of a one-page scan is kept', async () => {
  expect(
    await registerAndReadText({
      fileName: 'scan.png',
      content: letterheadPng,
      ocrText: 'Harbour',
    }),
  ).toBe('Harbour');
});

test('the server reads the pages after the one that the device read', async () => {
  const file = {
    fileName: 'scan.pdf',
    content: await createScannedPdf(),
    ocrText: 'Harbour Estates Ltd',
  };
  expect(await registerAndReadText(file)).toBe(
    'Harbour Estates Ltd\n\nHarbour Estates Ltd',
  );
});
