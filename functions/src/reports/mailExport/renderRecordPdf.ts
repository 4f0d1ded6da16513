import { getDateInTimeZone } from '../../../../domain/common/calendar';
import { joinLines } from '../../../../domain/common/text';
import { CONTACT_FIELDS } from '../../../../domain/correspondents/Correspondent';
import {
  describeEvent,
  describeFieldChange,
} from '../../../../domain/mail/describeEvent';
import type { MailItem } from '../../../../domain/mail/MailItem';
import type { RoutingEvent } from '../../../../domain/mail/RoutingEvent';
import type { ReportTextKey, ReportTexts } from '../createReportTexts';
import type { TableRow } from '../pdf/TableDocument';
import { TablePdf } from '../pdf/TablePdf';
import type { MailExport } from './MailExport';

/** The actor of an event that a job recorded. */
const APP_NAME = 'Chancery';

type Detail = [label: ReportTextKey, value: string | null | undefined];

function buildLabelledRow(label: string, text: string): TableRow {
  return { cells: [{ text: label, style: 'muted' }, { text }] };
}

function buildSection(title: string, rows: TableRow[]): TableRow[] {
  const heading: TableRow = {
    kind: 'heading',
    cells: [{ text: title, style: 'heading', columnSpan: 2 }],
  };
  return rows.length > 0 ? [heading, ...rows] : [];
}

function buildDetailRows(
  item: MailItem,
  { translate, formatDate }: ReportTexts,
): TableRow[] {
  const { dispatch } = item;
  const receivedDate = getDateInTimeZone(item.receivedAt, item.timeZone);
  const details: Detail[] = [
    ['fields.subject', item.subject],
    ...CONTACT_FIELDS.map((field): Detail => [`fields.${field}`, item[field]]),
    ['fields.sendingUnit', item.sendingUnitName],
    ['fields.externalRef', item.externalRef],
    ['file.linkedMail', item.linkedReference],
    ['fields.letterDate', item.letterDate && formatDate(item.letterDate)],
    [
      'fields.receivedAt',
      item.direction === 'out' ? null : formatDate(receivedDate),
    ],
    ['fields.sentDate', dispatch?.sentDate && formatDate(dispatch.sentDate)],
    ['fields.trackingNumber', dispatch?.trackingNumber],
    ['fields.dueDate', item.dueDate && formatDate(item.dueDate)],
    ['fields.priority', translate(`priority.${item.priority}`)],
    [
      'fields.confidentiality',
      translate(`confidentiality.${item.confidentiality}`),
    ],
    ['fields.ownerUnit', item.ownerUnitName],
    ['fields.assignee', item.assigneeName],
    ['status', translate(`status.${item.status}`)],
  ];
  return details.flatMap(([label, value]) =>
    value ? [buildLabelledRow(translate(label), value)] : [],
  );
}

function buildEventRow(event: RoutingEvent, texts: ReportTexts): TableRow {
  const { translate } = texts;
  const name = event.fromUserName ?? APP_NAME;
  const actor = event.onBehalfOfName
    ? translate('file.onBehalfOf', { name, principal: event.onBehalfOfName })
    : name;
  return buildLabelledRow(
    texts.formatDateTime(event.at),
    joinLines(
      describeEvent(translate, event, actor),
      event.relatedReference,
      !event.isView && event.comment,
      ...event.changes.map(change =>
        describeFieldChange(translate, change, texts),
      ),
    ),
  );
}

export function renderRecordPdf(
  { item, events, files, ...source }: MailExport,
  texts: ReportTexts,
): Promise<Buffer> {
  const { translate } = texts;
  const bodyRows = item.body
    ? [{ cells: [{ text: item.body, columnSpan: 2 }] }]
    : [];
  const fileRows = files.map(({ sizeBytes, path, sha256 }) =>
    buildLabelledRow(
      texts.formatFileSize(sizeBytes),
      `${path}\nSHA-256 ${sha256}`,
    ),
  );
  const pdf = new TablePdf({
    orientation: 'portrait',
    language: texts.language,
    organisationName: source.organisationName,
    title: item.reference,
    subtitle: `${translate(`direction.${item.direction}`)} · ${translate(`channel.${item.channel}`)}`,
    footer: texts.describeExport(source.exporterName, source.exportedAt),
    formatPageNumber: pageIndex =>
      translate('page', { pageNumber: pageIndex + 1 }),
    columnWeights: [1, 3],
    columnTitles: null,
  });
  return pdf.renderPages(
    pdf.paginateRows([
      ...buildSection(translate('file.details'), buildDetailRows(item, texts)),
      ...buildSection(translate('file.message'), bodyRows),
      ...buildSection(translate('file.files'), fileRows),
      ...buildSection(
        translate('timeline.title'),
        events.map(event => buildEventRow(event, texts)),
      ),
    ]),
  );
}
