import {
  degrees,
  PageSizes,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFPage,
} from 'pdf-lib';
import type { LetterPage } from '../../../../domain/intake/batchLayout';
import { encodeJpeg, scaleToEdge } from '../../files/documents/bitmaps';
import type { TypedContent } from '../../files/documents/PagedDocument';
import { withDocument } from '../../files/documents/withDocument';

/** 300 dpi for A4. */
const MAX_IMAGE_EDGE_PIXELS = 3_508;
const [, A4_HEIGHT_POINTS] = PageSizes.A4;

/** Builds a PDF of some pages of a batch. The same pages always give the same bytes. */
export type PageExtractor = (pages: LetterPage[]) => Promise<Buffer>;

function addRenderedPages(
  file: TypedContent,
  target: PDFDocument,
  pageIndexes: number[],
): Promise<void> {
  return withDocument(file, async document => {
    for (const pageIndex of pageIndexes) {
      const bitmap = await document.renderPage(
        pageIndex,
        MAX_IMAGE_EDGE_PIXELS,
      );
      const image = await target.embedJpg(
        new Uint8Array(await encodeJpeg(bitmap)),
      );
      const size = scaleToEdge(bitmap, A4_HEIGHT_POINTS);
      target.addPage([size.width, size.height]).drawImage(image, size);
    }
  });
}

function rotatePage(page: PDFPage, quarterTurns: number): void {
  page.setRotation(
    degrees((page.getRotation().angle + quarterTurns * 90) % 360),
  );
}

/**
 * A copied page takes along all that it refers to. With a shared image
 * dictionary or a link, that includes the pages of other letters.
 */
function hasSelfContainedPages(pdf: PDFDocument): boolean {
  const pages = pdf.getPages();
  const imageLists = pages
    .map(page => page.node.Resources()?.lookupMaybe(PDFName.XObject, PDFDict))
    .map(images => images?.values() ?? [])
    .filter(images => images.length > 0)
    .map(images => images.join());
  return (
    new Set(imageLists).size === imageLists.length &&
    pages.every(page => !page.node.Annots()?.size())
  );
}

/** Null if the pages can't be copied safely, or pdf-lib can't read them, as with an owner password. */
async function loadPdf(
  file: TypedContent,
  pageCount: number,
): Promise<PDFDocument | null> {
  try {
    const pdf = await PDFDocument.load(file.content, { updateMetadata: false });
    return pdf.getPageCount() === pageCount && hasSelfContainedPages(pdf)
      ? pdf
      : null;
  } catch {
    return null;
  }
}

/** Copies a PDF's pages without loss, text layer included. Other pages are rendered as images. */
export async function createPageExtractor(
  file: TypedContent,
  pageCount: number,
): Promise<PageExtractor> {
  const sourcePdf =
    file.mime === 'application/pdf' ? await loadPdf(file, pageCount) : null;
  return async pages => {
    const target = await PDFDocument.create({ updateMetadata: false });
    const pageIndexes = pages.map(page => page.pageIndex);
    if (sourcePdf) {
      const copies = await target.copyPages(sourcePdf, pageIndexes);
      copies.forEach(copy => target.addPage(copy));
    } else {
      await addRenderedPages(file, target, pageIndexes);
    }
    pages.forEach(({ quarterTurns }, index) =>
      rotatePage(target.getPage(index), quarterTurns),
    );
    return Buffer.from(await target.save());
  };
}
