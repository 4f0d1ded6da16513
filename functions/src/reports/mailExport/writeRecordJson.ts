import { CONTACT_FIELDS } from '../../../../domain/correspondents/Correspondent';
import type { MailExport } from './MailExport';

const FORMAT_VERSION = 1;

const ITEM_FIELDS = [
  'reference',
  'direction',
  'channel',
  'status',
  'priority',
  'confidentiality',
  'subject',
  ...CONTACT_FIELDS,
  'externalRef',
  'letterDate',
  'dueDate',
  'timeZone',
  'ownerUnitName',
  'sendingUnitName',
  'assigneeName',
  'linkedReference',
  'createdByName',
  'body',
] as const;

const EVENT_FIELDS = [
  'type',
  'action',
  'fromUserName',
  'onBehalfOfName',
  'toUserName',
  'toUnitName',
  'relatedReference',
  'comment',
  'changes',
] as const;

const FILE_FIELDS = [
  'path',
  'fileName',
  'purpose',
  'mime',
  'sizeBytes',
  'sha256',
] as const;

function pickFields<Source>(source: Source, fields: readonly (keyof Source)[]) {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

function formatInstant(instant: number | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

export function writeRecordJson({
  item,
  events,
  files,
  ...source
}: MailExport): string {
  const record = {
    formatVersion: FORMAT_VERSION,
    organisationName: source.organisationName,
    exportedByName: source.exporterName,
    exportedAt: formatInstant(source.exportedAt),
    item: {
      ...pickFields(item, ITEM_FIELDS),
      receivedAt: formatInstant(item.receivedAt),
      createdAt: formatInstant(item.createdAt),
      closedAt: formatInstant(item.closedAt),
      sentDate: item.dispatch?.sentDate ?? null,
      trackingNumber: item.dispatch?.trackingNumber ?? null,
    },
    events: events.map(event => ({
      at: formatInstant(event.at),
      ...pickFields(event, EVENT_FIELDS),
    })),
    files: files.map(file => ({
      ...pickFields(file, FILE_FIELDS),
      uploadedAt: formatInstant(file.uploadedAt),
    })),
  };
  return `${JSON.stringify(record, null, 2)}\n`;
}
