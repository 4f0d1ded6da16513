import { sumBy } from '../../../../domain/common/arrays';
import {
  PDF_COLORS,
  PdfWriter,
  type TextLine,
  type TextStyle,
} from './PdfWriter';
import type { TableDocument, TableRow } from './TableDocument';

const PAGE_SIZES = {
  portrait: { width: 595.28, height: 841.89 },
  landscape: { width: 841.89, height: 595.28 },
};
const MARGIN = 36;
const TABLE_TOP = 96;
const FOOTER_HEIGHT = 14;
const PAGE_NUMBER_WIDTH = 60;
const LINE_HEIGHT = 12;
const CELL_PADDING = 5;
const RULE_WIDTH = 0.5;

const STYLES = {
  title: { size: 17, weight: 'bold', color: PDF_COLORS.text },
  subtitle: { size: 10, weight: 'regular', color: PDF_COLORS.muted },
  heading: { size: 8.5, weight: 'bold', color: PDF_COLORS.brand },
  strong: { size: 8.5, weight: 'bold', color: PDF_COLORS.text },
  body: { size: 8.5, weight: 'regular', color: PDF_COLORS.text },
  muted: { size: 8.5, weight: 'regular', color: PDF_COLORS.muted },
} satisfies Record<string, TextStyle>;

interface WrappedCell {
  x: number;
  width: number;
  style: TextStyle;
  lines: TextLine[];
}

/** The lines of a row that are on one page. */
export interface RowSlice extends Pick<TableRow, 'kind'> {
  rowIndex: number;
  cells: WrappedCell[];
  firstLineIndex: number;
  lineCount: number;
}

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING;
}

function countFittingLines(height: number): number {
  return Math.floor((height - 2 * CELL_PADDING) / LINE_HEIGHT);
}

/** Lays a table out on pages, then draws them. An instance makes one PDF. */
export class TablePdf {
  private readonly writer: PdfWriter;
  private readonly width: number;
  private readonly footerTop: number;
  private readonly titleRow: RowSlice | null;

  constructor(private readonly table: TableDocument) {
    const { width, height } = PAGE_SIZES[table.orientation];
    this.writer = new PdfWriter({
      size: [width, height],
      lang: table.language,
      info: { Title: table.title },
    });
    this.width = width - 2 * MARGIN;
    this.footerTop = height - MARGIN;
    this.titleRow =
      table.columnTitles &&
      this.wrapRow(
        {
          kind: 'heading',
          cells: table.columnTitles.map(text => ({ text, style: 'heading' })),
        },
        -1,
      );
  }

  /** A row is split only if it is taller than a page, or follows a heading. */
  paginateRows(rows: TableRow[]): RowSlice[][] {
    const titleHeight = this.titleRow
      ? getRowHeight(this.titleRow.lineCount)
      : 0;
    const bodyHeight = this.footerTop - FOOTER_HEIGHT - TABLE_TOP - titleHeight;
    const pages: RowSlice[][] = [];
    let freeHeight = 0;

    for (const [rowIndex, row] of rows.entries()) {
      const wrapped = this.wrapRow(row, rowIndex);
      const canSplit =
        wrapped.lineCount > countFittingLines(bodyHeight) ||
        rows[rowIndex - 1]?.kind === 'heading';
      const minHeight =
        getRowHeight(canSplit ? 1 : wrapped.lineCount) +
        (row.kind === 'heading' ? getRowHeight(1) : 0);
      let firstLineIndex = 0;
      while (firstLineIndex < wrapped.lineCount) {
        if (freeHeight < minHeight) {
          pages.push([]);
          freeHeight = bodyHeight;
        }
        const lineCount = Math.min(
          wrapped.lineCount - firstLineIndex,
          countFittingLines(freeHeight),
        );
        pages.at(-1)?.push({ ...wrapped, firstLineIndex, lineCount });
        firstLineIndex += lineCount;
        freeHeight -= getRowHeight(lineCount);
      }
    }
    return pages;
  }

  renderPages(pages: RowSlice[][]): Promise<Buffer> {
    for (const [pageIndex, slices] of pages.entries()) {
      this.writer.addPage();
      this.drawFrame(pageIndex);
      let y = TABLE_TOP;
      for (const slice of this.titleRow ? [this.titleRow, ...slices] : slices) {
        this.drawSlice(slice, y);
        y += getRowHeight(slice.lineCount);
      }
    }
    return this.writer.toBuffer();
  }

  private getColumnOffset(columnIndex: number): number {
    const { columnWeights } = this.table;
    return (
      (this.width * sumBy(columnWeights.slice(0, columnIndex), Number)) /
      sumBy(columnWeights, Number)
    );
  }

  private wrapRow(row: TableRow, rowIndex: number): RowSlice {
    let columnIndex = 0;
    const cells = row.cells.map(({ text, style = 'body', columnSpan = 1 }) => {
      const offset = this.getColumnOffset(columnIndex);
      columnIndex += columnSpan;
      const width =
        this.getColumnOffset(columnIndex) - offset - 2 * CELL_PADDING;
      return {
        x: MARGIN + offset + CELL_PADDING,
        width,
        style: STYLES[style],
        lines: this.writer.wrapText(text ?? '', width, STYLES[style]),
      };
    });
    const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
    return { rowIndex, kind: row.kind, cells, firstLineIndex: 0, lineCount };
  }

  private drawSlice(
    { kind, cells, firstLineIndex, lineCount }: RowSlice,
    y: number,
  ): void {
    const box = { x: MARGIN, y, width: this.width };
    const height = getRowHeight(lineCount);
    if (kind) {
      this.writer.fillRectangle(
        box,
        height,
        kind === 'heading' ? PDF_COLORS.brandTint : PDF_COLORS.shade,
      );
    }
    this.writer.fillRectangle(
      { ...box, y: y + height - RULE_WIDTH },
      RULE_WIDTH,
      kind === 'heading' ? PDF_COLORS.brand : PDF_COLORS.rule,
    );
    for (const { x, width, style, lines } of cells) {
      const pageLines = lines.slice(firstLineIndex, firstLineIndex + lineCount);
      for (const [index, line] of pageLines.entries()) {
        this.writer.drawLine(
          line,
          { x, width, y: y + CELL_PADDING + index * LINE_HEIGHT },
          style,
        );
      }
    }
  }

  private drawFrame(pageIndex: number): void {
    const { table, footerTop } = this;
    this.drawFrameLine(table.organisationName, MARGIN, STYLES.heading);
    this.drawFrameLine(table.title, MARGIN + 13, STYLES.title);
    this.drawFrameLine(table.subtitle, MARGIN + 37, STYLES.subtitle);
    this.drawFrameLine(table.footer, footerTop, STYLES.muted);
    this.drawFrameLine(
      table.formatPageNumber(pageIndex),
      footerTop,
      STYLES.strong,
      'right',
    );
  }

  /** Draws as much of `text` as fits on one line. */
  private drawFrameLine(
    text: string,
    y: number,
    style: TextStyle,
    align: 'left' | 'right' = 'left',
  ): void {
    const [line, nextLine] = this.writer.wrapText(
      text,
      this.width - PAGE_NUMBER_WIDTH,
      style,
    );
    if (line) {
      this.writer.drawLine(
        nextLine ? { ...line, text: `${line.text}…` } : line,
        { x: MARGIN, y, width: this.width },
        style,
        align,
      );
    }
  }
}
