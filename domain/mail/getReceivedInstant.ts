import { getDateInTimeZone, type CalendarDate } from '../common/calendar';

/** An instant that falls on `date` in `timeZone`. It is `now` for today. */
export function getReceivedInstant(
  date: CalendarDate,
  timeZone: string,
  now: number,
): number {
  const utcNoon = Date.parse(`${date}T12:00:00Z`);
  const utcMidnight = Date.parse(`${date}T00:00:00Z`);
  // Noon UTC is on the next day only at UTC+12 and beyond, where midnight UTC is on `date`.
  return (
    [now, utcNoon].find(
      instant => getDateInTimeZone(instant, timeZone) === date,
    ) ?? utcMidnight
  );
}
