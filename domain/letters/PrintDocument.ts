import type { Letterhead } from '../organisation/Site';

/** These styles share one line height, so a page can end between any two of their lines. */
export type PrintTextStyle = 'body' | 'strong' | 'muted';

export interface PrintText {
  text: string;
  style?: PrintTextStyle;
  /** Without it, text is aligned to the side on which its script starts. */
  align?: 'left' | 'center' | 'right';
}

export interface PrintCell extends PrintText {
  /** The cell's share of the row's width. Defaults to 1. */
  flex?: number;
}

type PrintContent =
  | ({ kind: 'text' } & PrintText)
  | ({ kind: 'title' } & Omit<PrintText, 'style'>)
  | { kind: 'row'; cells: PrintCell[]; hasRule?: boolean }
  | { kind: 'space'; lineCount: number }
  /** A centred, filled SVG path in a square view box, such as a QR code. */
  | {
      kind: 'graphic';
      path: string;
      viewBoxSize: number;
      sizeMillimetres: number;
    }
  | { kind: 'pageBreak' };

export type PrintBlock = PrintContent & {
  /** Keeps the end of this block on the same page as the start of the next. */
  keepWithNext?: boolean;
};

/** Content for A4 pages. */
export interface PrintDocument {
  /** The PDF's title and file name. It is also printed beside each page number. */
  title: string;
  /** Its heading opens the first page, and its footer closes every page. */
  letterhead: Letterhead | null;
  blocks: PrintBlock[];
}

/** iOS can't draw a text view taller than its texture limit, so longer paragraphs are split at a space. */
const PARAGRAPH_PART_PATTERN = /.{1,4000}(?:\s|$)|.{1,4000}/gu;

/** One block for each line of typed text, so that each paragraph has its own direction. */
export function toParagraphBlocks(text: string): PrintBlock[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((line): PrintBlock[] => {
    const parts = line.trimEnd().match(PARAGRAPH_PART_PATTERN);
    return parts
      ? parts.map(part => ({ kind: 'text', text: part }))
      : [{ kind: 'space', lineCount: 1 }];
  });
}
