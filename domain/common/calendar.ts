import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export interface WorkCalendar {
  /** Days of the week, where 0 is Sunday. */
  weekendDays: number[];
  holidays: CalendarDate[];
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat;
}

/** Uses only `format`, the part of Intl.DateTimeFormat that Hermes has on both platforms. */
export function getDateInTimeZone(
  instant: number,
  timeZone: string,
): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Noon of `date` in the runtime's time zone, for pickers and formatters. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function isWorkingDay(
  date: CalendarDate,
  calendar: WorkCalendar,
): boolean {
  return (
    !calendar.weekendDays.includes(toLocalDate(date).getDay()) &&
    !calendar.holidays.includes(date)
  );
}

export function addWorkingDays(
  date: CalendarDate,
  dayCount: number,
  calendar: WorkCalendar,
): CalendarDate {
  if (new Set(calendar.weekendDays).size >= 7) {
    throw new RangeError(
      'calendar.weekendDays must leave at least one working day',
    );
  }
  let result = date;
  let remainingDayCount = dayCount;
  while (remainingDayCount > 0) {
    result = addCalendarDays(result, 1);
    if (isWorkingDay(result, calendar)) {
      remainingDayCount -= 1;
    }
  }
  return result;
}
