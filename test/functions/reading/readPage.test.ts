import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import {
  LEASE_LETTER,
  scanLetter,
  toGrayImage,
} from '../../../dev/sample/scanLetter';
import {
  readPage,
  type ReadingProgress,
} from '../../../domain/reading/readPage';
import { loadOcrEngine } from '../../../functions/src/reading/loadOcrEngine';

const engine = await loadOcrEngine();
const scan = await (
  await scanLetter({ ...LEASE_LETTER, text: '' })
)
  .png()
  .toBuffer();

test.each([-8, 93, 180, 282])(
  'reads a letter turned by %i degrees on a dark desk',
  async degrees => {
    const image = await toGrayImage(
      sharp(scan).rotate(degrees, { background: '#444' }),
    );
    expect((await readPage(engine, image)).suggestions).toEqual({
      subject: LEASE_LETTER.subject,
      letterDate: '2026-03-14',
      alternativeLetterDate: null,
      sender: LEASE_LETTER.senderOrganisation,
      externalRef: LEASE_LETTER.externalRef,
    });
  },
);

test('the first report holds the subject', async () => {
  const reports: ReadingProgress[] = [];
  await readPage(engine, await toGrayImage(sharp(scan)), {
    onProgress: report => reports.push(report),
  });
  expect(reports[0]?.suggestions).toMatchObject({
    subject: LEASE_LETTER.subject,
    sender: null,
  });
});

test('cancelling stops before the next model call', async () => {
  const controller = new AbortController();
  const runRecognizer = vi.fn<typeof engine.runRecognizer>(input => {
    controller.abort();
    return engine.runRecognizer(input);
  });
  await expect(
    readPage({ ...engine, runRecognizer }, await toGrayImage(sharp(scan)), {
      signal: controller.signal,
    }),
  ).rejects.toMatchObject({ code: 'reading.cancelled' });
  expect(runRecognizer).toHaveBeenCalledOnce();
});

test.each([
  [1, 1],
  [1800, 3],
  [200, 280],
])('a blank image of %i by %i pixels has no text', async (width, height) => {
  const pixels = new Uint8Array(width * height).fill(255);
  const { text } = await readPage(
    engine,
    { width, height, pixels },
    { onProgress: vi.fn() },
  );
  expect(text).toBe('');
});
