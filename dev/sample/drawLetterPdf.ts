import { PDFDocument, PageSizes, rgb, StandardFonts } from 'pdf-lib';

export interface PrintedLetter {
  senderName: string;
  senderOrganisation: string | null;
  senderAddress: string;
  externalRef: string | null;
  writtenAt: number;
  subject: string;
  text: string;
}

const MARGIN = 72;
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const HEADING_COLOR = rgb(0.12, 0.23, 0.42);
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long' });

/** A one-page business letter with a text layer. Its text must be in the Windows-1252 character set. */
export async function drawLetterPdf(
  letter: PrintedLetter,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A4);
  const regular = await document.embedFont(StandardFonts.TimesRoman);
  const bold = await document.embedFont(StandardFonts.TimesRomanBold);
  function drawBlock(text: string, top: number, options = {}): void {
    page.drawText(text, {
      x: MARGIN,
      y: PAGE_HEIGHT - top,
      font: regular,
      size: 12,
      lineHeight: 17,
      maxWidth: PAGE_WIDTH - 2 * MARGIN,
      ...options,
    });
  }

  drawBlock(letter.senderOrganisation ?? letter.senderName, 80, {
    font: bold,
    size: 22,
    color: HEADING_COLOR,
  });
  drawBlock(letter.senderAddress.replaceAll('\n', ', '), 100, { size: 10 });
  page.drawRectangle({
    x: MARGIN,
    y: PAGE_HEIGHT - 114,
    width: PAGE_WIDTH - 2 * MARGIN,
    height: 1,
    color: HEADING_COLOR,
  });
  drawBlock('Wexcombe County Council\n12 Castle Street\nWexcombe WX1 2AB', 160);
  drawBlock(DATE_FORMAT.format(letter.writtenAt), 235);
  drawBlock(letter.externalRef ? `Our ref: ${letter.externalRef}` : '', 252);
  drawBlock(`Subject: ${letter.subject}`, 295, { font: bold });
  drawBlock('Dear Sir or Madam,', 345);
  drawBlock(letter.text, 375);
  drawBlock(
    'I would be grateful for your answer at your earliest convenience.',
    460,
  );
  drawBlock('Yours faithfully,', 495);
  drawBlock(letter.senderName, 545, { font: bold });
  return document.save();
}
