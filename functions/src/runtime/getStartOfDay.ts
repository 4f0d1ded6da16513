import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '../../../domain/common/calendar';

/** The instant at which `date` begins in `timeZone`. Server only: Hermes lacks the Intl feature that it needs. */
export function getStartOfDay(date: CalendarDate, timeZone: string): number {
  return parseISO(date, { in: tz(timeZone) }).getTime();
}
