import { crc32, deflateSync } from 'node:zlib';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  PDFNumber,
} from 'pdf-lib';
import { createImage } from '../support/documentFixtures';

const PNG_HEADER = {
  typeOffset: 12,
  widthOffset: 16,
  heightOffset: 20,
  crcOffset: 29,
};
const TIFF_SIZE_TAGS = [256, 257, 278];
const TIFF_SHORT_TYPE = 3;
/** PDFium decodes this row by row. */
const RGB_ENCODING = {
  ColorSpace: 'DeviceRGB',
  BitsPerComponent: 8,
  Filter: 'FlateDecode',
};
/** PDFium allocates the whole image for this. */
export const JBIG2_ENCODING = {
  ColorSpace: 'DeviceGray',
  BitsPerComponent: 1,
  Filter: 'JBIG2Decode',
};

/** A small PNG whose header declares `edgePixels` on each side. */
export async function createOversizedPng(edgePixels: number): Promise<Buffer> {
  const { typeOffset, widthOffset, heightOffset, crcOffset } = PNG_HEADER;
  const content = await createImage(8, 8).png().toBuffer();
  content.writeUInt32BE(edgePixels, widthOffset);
  content.writeUInt32BE(edgePixels, heightOffset);
  content.writeUInt32BE(
    crc32(content.subarray(typeOffset, crcOffset)),
    crcOffset,
  );
  return content;
}

/** A small TIFF whose width, height and rows for each strip are `edgePixels`. */
export async function createOversizedTiff(edgePixels: number): Promise<Buffer> {
  const content = await createImage(8, 8)
    .tiff({ compression: 'deflate' })
    .toBuffer();
  for (const tag of TIFF_SIZE_TAGS) {
    const entryStart = Buffer.from(
      Uint16Array.of(tag, TIFF_SHORT_TYPE, 1, 0).buffer,
    );
    content.writeUInt16LE(
      edgePixels,
      content.indexOf(entryStart) + entryStart.length,
    );
  }
  return content;
}

/** A small PDF with an image that declares `edgePixels` on each side, and holds only its first row. */
export async function createImagePdf(
  edgePixels: number,
  { hasIndirectSize = false, encoding = RGB_ENCODING } = {},
): Promise<Buffer> {
  const document = await PDFDocument.create();
  const { context } = document;
  const edge = hasIndirectSize
    ? context.register(PDFNumber.of(edgePixels))
    : edgePixels;
  const image = context.stream(deflateSync(Buffer.alloc(edgePixels * 3)), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: edge,
    Height: edge,
    ...encoding,
  });
  const page = document.addPage([500, 500]);
  page.pushOperators(
    concatTransformationMatrix(500, 0, 0, 500, 0, 0),
    drawObject(page.node.newXObject('Scan', context.register(image))),
  );
  return Buffer.from(await document.save());
}

/** A one-page PDF just under `sizeBytes`. */
export async function createLargePdf(sizeBytes: number): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.addPage();
  document.context.register(
    document.context.stream(new Uint8Array(sizeBytes - 2_000)),
  );
  return Buffer.from(await document.save());
}
