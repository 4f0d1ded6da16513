import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { DomainError } from '../../../../domain/common/DomainError';
import type { PageAnalysis } from '../../../../domain/intake/ScanBatch';
import { parseSeparatorCode } from '../../../../domain/intake/separatorCode';
import { loadBitmap } from '../../files/documents/bitmaps';
import type {
  PageBitmap,
  PagedDocument,
} from '../../files/documents/PagedDocument';

/** About 100 dpi for A4. */
const ANALYSIS_EDGE_PIXELS = 1_170;
/** Scanner shadows, staples and punch holes lie within this share of each edge. */
const MARGIN_RATIO = 0.08;
/** Ink is this much darker than the paper, on a scale of 255. Text that shows through from the other side is not. */
const MIN_INK_CONTRAST = 60;
/** Less than one typed word. */
const MAX_BLANK_INK_RATIO = 0.0001;
const MIN_PAPER_BRIGHTNESS = 128;

// Without `wasmBinary`, the library downloads its WebAssembly module.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(
      readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ).buffer,
  },
});

async function findSeparator({ data, width, height }: PageBitmap) {
  const barcodes = await readBarcodes(
    { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' },
    { formats: ['QRCode'], tryInvert: false },
  );
  return barcodes.map(({ text }) => parseSeparatorCode(text)).find(Boolean);
}

async function isBlank(bitmap: PageBitmap): Promise<boolean> {
  const left = Math.floor(bitmap.width * MARGIN_RATIO);
  const top = Math.floor(bitmap.height * (MARGIN_RATIO / 2));
  const pixels = await loadBitmap(bitmap)
    .extract({
      left,
      top,
      width: bitmap.width - 2 * left,
      height: bitmap.height - 2 * top,
    })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const paperBrightness =
    pixels.reduce((sum, pixel) => sum + pixel, 0) / pixels.length;
  const inkPixelCount = pixels.reduce(
    (count, pixel) =>
      count + Number(pixel < paperBrightness - MIN_INK_CONTRAST),
    0,
  );
  return (
    paperBrightness >= MIN_PAPER_BRIGHTNESS &&
    inkPixelCount / pixels.length <= MAX_BLANK_INK_RATIO
  );
}

/** A page that can't be rendered counts as content, so that it is never proposed for dropping. */
export async function analysePage(
  document: PagedDocument,
  pageIndex: number,
): Promise<PageAnalysis> {
  try {
    const bitmap = await document.renderPage(pageIndex, ANALYSIS_EDGE_PIXELS);
    const separator = await findSeparator(bitmap);
    if (separator) {
      return { kind: 'separator', unitId: separator.unitId };
    }
    return {
      kind: (await isBlank(bitmap)) ? 'blank' : 'content',
      unitId: null,
    };
  } catch (error) {
    if (error instanceof DomainError) {
      return { kind: 'content', unitId: null };
    }
    throw error;
  }
}
