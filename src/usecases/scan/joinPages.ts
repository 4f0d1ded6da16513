import { sumBy } from '../../../domain/common/arrays';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/files/StagedUpload';
import type { ScanPage } from '../../repositories/ScanRepository';
import type { LocalImage } from '../../services/ImageResizer';
import type { ScanAdapters } from './capturePage';
import { SMALLER_PAGE_ENCODINGS } from './scanLimits';

const A4_LONG_EDGE_POINTS = 842;
/** An upper bound for a page's share of the PDF's own structure. */
const PAGE_OVERHEAD_BYTES = 2048;

/** Returns the best encoding of `image` within `maxBytes`, or else the smallest. */
async function readJpegWithin(
  { fileSystem, imageResizer }: ScanAdapters,
  image: LocalImage,
  maxBytes: number,
): Promise<Uint8Array> {
  const copies: LocalImage[] = [];
  let candidate = image;
  try {
    for (const encoding of SMALLER_PAGE_ENCODINGS) {
      if (candidate.sizeBytes > maxBytes) {
        candidate = await imageResizer.resizeToJpeg(image, encoding);
        copies.push(candidate);
      }
    }
    return await fileSystem.readBytes(candidate.uri);
  } finally {
    await Promise.all(copies.map(copy => fileSystem.remove(copy.uri)));
  }
}

/**
 * Builds a PDF of `pages`. They share the attachment size limit in proportion
 * to their sizes, and only a page above its share is recompressed.
 */
export async function joinPages(
  adapters: ScanAdapters,
  pages: readonly ScanPage[],
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const { PDFDocument, degrees } = await import('pdf-lib');
  const document = await PDFDocument.create();
  let availableBytes =
    MAX_ATTACHMENT_BYTES - pages.length * PAGE_OVERHEAD_BYTES;
  let pendingBytes = sumBy(pages, page => page.image.sizeBytes);

  for (const [index, { image, rotation }] of pages.entries()) {
    const maxBytes = (availableBytes * image.sizeBytes) / pendingBytes;
    const jpeg = await readJpegWithin(adapters, image, maxBytes);
    availableBytes -= jpeg.length;
    pendingBytes -= image.sizeBytes;

    const pdfImage = await document.embedJpg(jpeg);
    const size = pdfImage.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
    const pdfPage = document.addPage([size.width, size.height]);
    pdfPage.drawImage(pdfImage, size);
    pdfPage.setRotation(degrees(rotation));
    onProgress((index + 1) / pages.length);
  }
  return document.save();
}
