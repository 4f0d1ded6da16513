import {
  addCalendarDays,
  addWorkingDays,
  countDaysBetween,
  DAY_MS,
  getDateInTimeZone,
  type CalendarDate,
} from '../common/calendar';
import { DomainError } from '../common/DomainError';
import type { OrganisationSettings } from '../organisation/OrganisationSettings';
import type { Site } from '../organisation/Site';
import { isOpen, isPairedReply, type MailItem } from './MailItem';

export function getDefaultDueDate(
  { receivedAt, priority }: Pick<MailItem, 'receivedAt' | 'priority'>,
  site: Pick<Site, 'timeZone' | 'weekendDays' | 'holidays'>,
  settings: OrganisationSettings,
): CalendarDate {
  const receivedDate = getDateInTimeZone(receivedAt, site.timeZone);
  const dayCount =
    priority === 'urgent'
      ? settings.urgentDeadlineDays
      : settings.normalDeadlineDays;
  return settings.countsWorkingDays
    ? addWorkingDays(receivedDate, dayCount, site)
    : addCalendarDays(receivedDate, dayCount);
}

/** The date by which lists show and sort an item. Until a reply leaves, it has its original's. */
export function getEffectiveDueDate(item: MailItem): CalendarDate | null {
  return isPairedReply(item) ? item.originalDueDate : item.dueDate;
}

/** Days past the due date at the item's site. Zero if due today or later, closed or archived. */
export function countOverdueDays(
  item: Pick<MailItem, 'dueDate' | 'status' | 'timeZone'>,
  now: number,
): number {
  if (!item.dueDate || !isOpen(item)) {
    return 0;
  }
  return Math.max(
    0,
    countDaysBetween(item.dueDate, getDateInTimeZone(now, item.timeZone)),
  );
}

/** The date rules that need the site's time zone and a clock. The error's `field` param names the input. */
export function findDateError(
  { receivedAt, dueDate }: Pick<MailItem, 'receivedAt' | 'dueDate'>,
  timeZone: string,
  now: number,
): DomainError | null {
  // One day of tolerance covers a device in another time zone or with a fast clock.
  if (receivedAt > now + DAY_MS) {
    return new DomainError('mail.dateInFuture', { field: 'receivedAt' });
  }
  if (dueDate && dueDate < getDateInTimeZone(receivedAt, timeZone)) {
    return new DomainError('mail.dueBeforeReceived', { field: 'dueDate' });
  }
  return null;
}

export function assertValidDates(
  details: Pick<MailItem, 'receivedAt' | 'dueDate'>,
  timeZone: string,
  now: number,
): void {
  const error = findDateError(details, timeZone, now);
  if (error) {
    throw error;
  }
}
