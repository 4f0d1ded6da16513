import { PageSizes, PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';
import sharp, { type Sharp } from 'sharp';

const MILLIMETRES_PER_INCH = 25.4;

/** Page N has the text "Page N". */
async function createPdfDocument(pageCount: number): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document
      .addPage(PageSizes.A4)
      .drawText(`Page ${pageNumber}`, { font, x: 72, y: 740 });
  }
  return document;
}

export async function createPdf(pageCount = 1): Promise<Buffer> {
  return Buffer.from(await (await createPdfDocument(pageCount)).save());
}

/** Its encryption dictionary does not match the empty password. */
export async function createLockedPdf(): Promise<Buffer> {
  const document = await createPdfDocument(1);
  const hash = PDFHexString.of('ab'.repeat(32));
  const { context } = document;
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 }),
  );
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

export function createImage(
  width: number,
  height: number,
  background = 'white',
): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A blank A4 page at 204×98 dpi. */
export function createFaxTiff(): Promise<Buffer> {
  return createImage(1728, 1143)
    .removeAlpha()
    .toColourspace('b-w')
    .tiff({
      compression: 'ccittfax4',
      bitdepth: 1,
      xres: 204 / MILLIMETRES_PER_INCH,
      yres: 98 / MILLIMETRES_PER_INCH,
    })
    .toBuffer();
}

/** A small JPEG whose frame header declares `edgePixels` on each side. */
export async function createOversizedJpeg(edgePixels: number): Promise<Buffer> {
  const content = await createImage(8, 8).jpeg().toBuffer();
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(edgePixels, frameOffset + 5);
  content.writeUInt16BE(edgePixels, frameOffset + 7);
  return content;
}
