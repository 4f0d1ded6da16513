import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { sumBy } from '../../../../domain/common/arrays';
import { getTextDirection } from '../../../../domain/letters/textDirection';
import {
  splitIntoRuns,
  splitParagraphs,
  wrapParagraph,
  type TextDirection,
  type TextRun,
} from './textLayout';

const FONT_PATHS = {
  'latin-regular':
    '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  'latin-bold':
    '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  'arabic-regular':
    '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  'arabic-bold':
    '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
};

export const PDF_COLORS = {
  brand: '#007A3A',
  text: '#111827',
  muted: '#4B5563',
  rule: '#D1D5DB',
  shade: '#F3F4F6',
  brandTint: '#E6F4EC',
};

export interface TextStyle {
  size: number;
  weight: 'regular' | 'bold';
  color: string;
}

export interface TextLine {
  text: string;
  /** The direction of the line's paragraph. */
  direction: TextDirection;
}

/** In points from the top left corner of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
}

/** Draws Latin and Arabic text in reading order, which PDFKit doesn't do by itself. */
export class PdfWriter {
  private readonly document: PDFKit.PDFDocument;

  constructor(options: PDFKit.PDFDocumentOptions) {
    this.document = new PDFDocument({
      ...options,
      margin: 0,
      autoFirstPage: false,
    });
    for (const [name, path] of Object.entries(FONT_PATHS)) {
      this.document.registerFont(name, require.resolve(path));
    }
  }

  addPage(): void {
    this.document.addPage();
  }

  fillRectangle({ x, y, width }: Box, height: number, color: string): void {
    this.document.rect(x, y, width, height).fill(color);
  }

  wrapText(text: string, maxWidth: number, style: TextStyle): TextLine[] {
    return splitParagraphs(text).flatMap(paragraph => {
      const direction = getTextDirection(paragraph);
      const lines = wrapParagraph(paragraph, maxWidth, part =>
        this.measureRuns(splitIntoRuns(part, direction), style),
      );
      return lines.map(line => ({ text: line, direction }));
    });
  }

  /** By default the line is aligned to the side of `box` on which its script starts. */
  drawLine(
    line: TextLine,
    box: Box,
    style: TextStyle,
    align: 'left' | 'right' = line.direction === 'rtl' ? 'right' : 'left',
  ): void {
    if (line.text === '') {
      return;
    }
    const runs = splitIntoRuns(line.text, line.direction);
    let x =
      align === 'right'
        ? box.x + box.width - this.measureRuns(runs, style)
        : box.x;
    this.document.fillColor(style.color);
    for (const run of runs) {
      this.selectFont(run, style).text(run.text, x, box.y + style.size, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += this.measureRuns([run], style);
    }
  }

  toBuffer(): Promise<Buffer> {
    this.document.end();
    return buffer(this.document);
  }

  private selectFont({ script }: TextRun, { weight, size }: TextStyle) {
    return this.document.font(`${script}-${weight}`, size);
  }

  private measureRuns(runs: TextRun[], style: TextStyle): number {
    return sumBy(runs, run =>
      this.selectFont(run, style).widthOfString(run.text),
    );
  }
}
