import { PDFDocument } from 'pdf-lib';
import { joinLines } from '../../../../domain/common/text';
import type { RegisterScope } from '../../../../domain/reports/contracts';
import type { ReportTextKey, ReportTexts } from '../createReportTexts';
import type { TableCell, TableDocument, TableRow } from '../pdf/TableDocument';
import { TablePdf } from '../pdf/TablePdf';
import type { LineContent, RegisterLine } from './RegisterLine';

const COLUMN_WEIGHTS = [116, 68, 70, 52, 124, 186, 86, 68];
const CONTENT_COLUMN_COUNT = 5;

/** A run of consecutive lines, and how much of the register precedes it. */
interface RegisterPart {
  lines: RegisterLine[];
  previousLineCount: number;
  previousPageCount: number;
  isLast: boolean;
}

function buildContentCells(
  content: LineContent,
  { formatDate }: ReportTexts,
): TableCell[] {
  const date = content.receivedDate ?? content.sentDate;
  return [
    { text: date && formatDate(date) },
    { text: content.channel },
    { text: joinLines(content.correspondentName, content.correspondentOrg) },
    { text: joinLines(content.subject, content.externalRef) },
    { text: content.unitName },
  ];
}

function buildRow(line: RegisterLine, texts: ReportTexts): TableRow {
  const contentCells: TableCell[] = line.content
    ? buildContentCells(line.content, texts)
    : [{ text: line.remark, style: 'muted', columnSpan: CONTENT_COLUMN_COUNT }];
  return {
    kind: line.content ? undefined : 'shaded',
    cells: [
      { text: line.reference, style: 'strong' },
      { text: texts.formatDate(line.registeredDate) },
      ...contentCells,
      { text: line.status },
    ],
  };
}

function buildClosingRow(
  count: number,
  { translate, formatNumber }: ReportTexts,
): TableRow {
  const text = translate('register.end', {
    count,
    lineCount: formatNumber(count),
  });
  return {
    cells: [{ text, style: 'heading', columnSpan: COLUMN_WEIGHTS.length }],
  };
}

function buildTable(
  scope: RegisterScope,
  texts: ReportTexts,
  previousPageCount: number,
): TableDocument {
  const { translate, formatLongDate } = texts;
  const isOutgoing = scope.direction === 'out';
  const titleKeys: ReportTextKey[] = [
    'reference',
    'register.registeredDate',
    isOutgoing ? 'fields.sentDate' : 'fields.receivedAt',
    'fields.channel',
    isOutgoing ? 'register.recipient' : 'register.sender',
    'fields.subject',
    'fields.ownerUnit',
    'status',
  ];
  const period = translate('register.period', {
    fromDate: formatLongDate(scope.fromDate),
    toDate: formatLongDate(scope.toDate),
  });
  return {
    orientation: 'landscape',
    language: scope.language,
    organisationName: scope.organisationName,
    title: translate(`register.title.${scope.direction}`),
    subtitle: `${period} · ${scope.siteCode} · ${scope.siteName}`,
    footer: texts.describeExport(scope.requesterName, scope.requestedAt),
    formatPageNumber: pageIndex =>
      translate('page', { pageNumber: previousPageCount + pageIndex + 1 }),
    columnWeights: COLUMN_WEIGHTS,
    columnTitles: titleKeys.map(key => translate(key)),
  };
}

/** Unless the part is the last, it leaves out its unfilled final page. `lineCount` is the number of lines drawn. */
export async function renderRegisterPart(
  scope: RegisterScope,
  texts: ReportTexts,
  part: RegisterPart,
) {
  const pdf = new TablePdf(buildTable(scope, texts, part.previousPageCount));
  const rows = part.lines.map(line => buildRow(line, texts));
  if (part.isLast) {
    rows.push(
      buildClosingRow(part.previousLineCount + part.lines.length, texts),
    );
  }
  const pages = pdf.paginateRows(rows);
  const pageCount = part.isLast
    ? pages.length
    : pages.findLastIndex(([slice]) => slice?.firstLineIndex === 0);
  return {
    content: await pdf.renderPages(pages.slice(0, pageCount)),
    pageCount,
    lineCount: pages[pageCount]?.[0]?.rowIndex ?? part.lines.length,
  };
}

export async function joinRegisterParts(
  scope: RegisterScope,
  { translate }: ReportTexts,
  parts: Buffer[],
): Promise<Buffer> {
  const register = await PDFDocument.create();
  register.setTitle(translate(`register.title.${scope.direction}`));
  register.setLanguage(scope.language);
  for (const content of parts) {
    const part = await PDFDocument.load(content);
    for (const page of await register.copyPages(part, part.getPageIndices())) {
      register.addPage(page);
    }
  }
  return Buffer.from(await register.save());
}
