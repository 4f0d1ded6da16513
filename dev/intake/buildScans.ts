import {
  grayscale,
  PageSizes,
  PDFDocument,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import sharp from 'sharp';
import { buildSeparatorGraphic } from '../../domain/intake/buildSeparatorGraphic';
import { loadBitmap } from '../../functions/src/files/documents/bitmaps';
import { withDocument } from '../../functions/src/files/documents/withDocument';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 72;
const LINE_HEIGHT = 21;
const POINTS_PER_INCH = 72;
const MILLIMETRES_PER_INCH = 25.4;

export const FAX_RESOLUTION = { horizontalDpi: 204, verticalDpi: 98 };

/** A text page is its lines, of which the first is the letterhead. No lines make a blank page. */
export type ScanPage = string[] | { separatorUnitId: string | null };

export const BLANK_PAGE: ScanPage = [];
export const PLAIN_SEPARATOR: ScanPage = { separatorUnitId: null };

export function buildLetterPage(
  sender: string,
  subject: string,
  reference: string,
  bodyLines = [
    'We write about the matter above, and would be grateful for',
    'your answer at your earliest convenience.',
  ],
): string[] {
  return [
    sender,
    '',
    `Our ref: ${reference}`,
    '14 December 2026',
    '',
    `Subject: ${subject}`,
    '',
    'Dear Sir or Madam,',
    '',
    ...bodyLines,
    '',
    'Yours faithfully,',
    sender,
  ];
}

function drawSeparator(page: PDFPage, unitId: string | null): void {
  const { path, viewBoxSize, sizeMillimetres } = buildSeparatorGraphic(unitId);
  const size = (sizeMillimetres / MILLIMETRES_PER_INCH) * POINTS_PER_INCH;
  page.drawSvgPath(path, {
    x: (PAGE_WIDTH - size) / 2,
    y: (PAGE_HEIGHT + size) / 2,
    scale: size / viewBoxSize,
    color: grayscale(0),
  });
}

function drawLines(page: PDFPage, lines: string[], headingFont: PDFFont): void {
  lines.forEach((line, index) =>
    page.drawText(line, {
      x: MARGIN,
      y: PAGE_HEIGHT - MARGIN - (index + 1) * LINE_HEIGHT,
      ...(index === 0 ? { font: headingFont, size: 21 } : { size: 14 }),
    }),
  );
}

export async function buildScanPdf(pages: ScanPage[]): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const headingFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const content of pages) {
    const page = pdf.addPage(PageSizes.A4);
    if (Array.isArray(content)) {
      drawLines(page, content, headingFont);
    } else {
      drawSeparator(page, content.separatorUnitId);
    }
  }
  return Buffer.from(await pdf.save());
}

/** A black-and-white, multi-page CCITT Group 4 TIFF. */
export async function buildScanTiff(
  pages: ScanPage[],
  { horizontalDpi, verticalDpi } = FAX_RESOLUTION,
): Promise<Buffer> {
  const width = Math.round((PAGE_WIDTH / POINTS_PER_INCH) * horizontalDpi);
  const pageHeight = Math.round((PAGE_HEIGHT / POINTS_PER_INCH) * verticalDpi);
  const pdf = {
    fileName: 'scan.pdf',
    mime: 'application/pdf',
    content: await buildScanPdf(pages),
  };
  const pagePixels: Buffer[] = [];
  await withDocument(pdf, async document => {
    for (const pageIndex of pages.keys()) {
      const image = loadBitmap(await document.renderPage(pageIndex, 2_400));
      pagePixels.push(
        await image
          .resize(width, pageHeight, { fit: 'fill' })
          .removeAlpha()
          .greyscale()
          .raw()
          .toBuffer(),
      );
    }
  });
  return sharp(Buffer.concat(pagePixels), {
    raw: { width, height: pageHeight * pages.length, pageHeight, channels: 1 },
  })
    .threshold()
    .toColourspace('b-w')
    .tiff({
      compression: 'ccittfax4',
      bitdepth: 1,
      xres: horizontalDpi / MILLIMETRES_PER_INCH,
      yres: verticalDpi / MILLIMETRES_PER_INCH,
    })
    .toBuffer();
}
