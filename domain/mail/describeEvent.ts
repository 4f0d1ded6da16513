import { getDateInTimeZone, type CalendarDate } from '../common/calendar';
import type en from './locales/en.json';
import type { FieldChange, RoutingEvent } from './RoutingEvent';

/** The texts that both the screens and the server's exports use. The app adds them to its `mail` namespace. */
export type MailTerms = typeof en;

export type MailTermKey = {
  [Group in keyof MailTerms]: `${Group}.${keyof MailTerms[Group] & string}`;
}[keyof MailTerms];

type TranslateMailTerm = (
  key: MailTermKey,
  params?: Record<string, string>,
) => string;

interface DateContext {
  formatDate(date: CalendarDate): string;
  timeZone: string;
}

export function describeEvent(
  translate: TranslateMailTerm,
  event: RoutingEvent,
  actor: string,
): string {
  const recipient =
    event.toUserName ??
    event.toUnitName ??
    translate(
      event.type === 'approval_requested'
        ? 'timeline.anAdministrator'
        : 'timeline.theRegistry',
    );
  return translate(`events.${event.action}`, { actor, recipient });
}

function describeFieldValue(
  translate: TranslateMailTerm,
  field: FieldChange['field'],
  value: FieldChange['after'],
  { formatDate, timeZone }: DateContext,
): string {
  if (typeof value === 'number') {
    return formatDate(getDateInTimeZone(value, timeZone));
  }
  if (!value) {
    return translate('timeline.emptyValue');
  }
  switch (field) {
    case 'letterDate':
    case 'dueDate':
      return formatDate(value);
    case 'channel':
    case 'priority':
    case 'confidentiality':
      return translate(`${field}.${value}` as MailTermKey);
    default:
      return value;
  }
}

export function describeFieldChange(
  translate: TranslateMailTerm,
  { field, before, after }: FieldChange,
  dateContext: DateContext,
): string {
  return field === 'attachment'
    ? translate('timeline.addedFile', { fileName: String(after) })
    : translate('timeline.change', {
        field: translate(`fields.${field}`),
        before: describeFieldValue(translate, field, before, dateContext),
        after: describeFieldValue(translate, field, after, dateContext),
      });
}
