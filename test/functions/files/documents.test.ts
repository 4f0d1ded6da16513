import { expect, test } from 'vitest';
import { MAX_PAGE_COUNT } from '../../../domain/files/limits';
import { checkDocument } from '../../../functions/src/files/checkDocument';
import { withDocument } from '../../../functions/src/files/documents/withDocument';
import {
  createFaxTiff,
  createImage,
  createLockedPdf,
  createOversizedJpeg,
  createPdf,
} from '../../support/documentFixtures';

const fileName = 'scan.bin';
const checkContent = (content: Buffer) => checkDocument({ fileName, content });

async function renderFirstPage(content: Buffer) {
  const { mime } = await checkContent(content);
  return withDocument({ fileName, content, mime }, document =>
    document.renderPage(0, 1_000),
  );
}

test('a fax at 204×98 dpi has the proportions of its paper', async () => {
  const { width, height } = await renderFirstPage(await createFaxTiff());
  expect(width / height).toBeCloseTo(1728 / 204 / (1143 / 98), 2);
});

test('a photo follows its EXIF orientation', async () => {
  const content = await createImage(60, 40)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await renderFirstPage(content)).toMatchObject({
    width: 40,
    height: 60,
  });
});

test('a red CMYK image is rendered red', async () => {
  const content = await createImage(8, 8, 'red')
    .toColourspace('cmyk')
    .jpeg()
    .toBuffer();
  const [red, green] = (await renderFirstPage(content)).data;
  expect(red).toBeGreaterThan(200);
  expect(green).toBeLessThan(80);
});

test('a transparent image is rendered on white', async () => {
  const { data } = await renderFirstPage(
    await createImage(1, 1, 'transparent').png().toBuffer(),
  );
  expect([...data]).toEqual([255, 255, 255, 255]);
});

test('the text of a PDF is read by page', async () => {
  const file = {
    fileName,
    mime: 'application/pdf',
    content: await createPdf(3),
  };
  expect(await withDocument(file, document => document.readPageText(2))).toBe(
    'Page 3',
  );
});

test('a PDF with bytes before its header is a PDF', async () => {
  const content = Buffer.concat([Buffer.from('\r\n\r\n'), await createPdf(2)]);
  expect(await checkContent(content)).toMatchObject({
    mime: 'application/pdf',
    pageCount: 2,
  });
});

test('a PDF that needs a password passes without a preview', async () => {
  expect(await checkContent(await createLockedPdf())).toMatchObject({
    previewError: 'files.needsPassword',
  });
});

test('a truncated PDF passes without a preview', async () => {
  expect(await checkContent((await createPdf()).subarray(0, 40))).toMatchObject(
    { previewError: 'files.damaged' },
  );
});

test.each([
  ['files.empty', async () => Buffer.alloc(0)],
  ['files.wrongType', async () => Buffer.from('<html></html>')],
  ['files.wrongType', () => createImage(8, 8).gif().toBuffer()],
  ['files.tooManyPages', () => createPdf(MAX_PAGE_COUNT + 1)],
  ['files.tooManyPixels', () => createOversizedJpeg(60_000)],
])('the refusal %s names the file', async (code, createContent) => {
  await expect(checkContent(await createContent())).rejects.toMatchObject({
    code,
    params: { fileName },
  });
});
