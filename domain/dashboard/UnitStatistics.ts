import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  addCalendarDays,
  getDateInTimeZone,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../common/calendar';
import { defineCollection } from '../common/collection';
import { isOpen, type Confidentiality, type MailItem } from '../mail/MailItem';

export const CLOSING_WINDOW_DAY_COUNT = 30;
const CHART_WEEK_COUNT = 12;

/** What a counter counts. All but `status` are counted by date. */
export type Metric =
  'status' | 'due' | 'closed' | 'closingMs' | MailItem['direction'];

/** Keyed by `getCounterKey`. */
export type Counters = Record<string, number>;

/** Running totals of the items owned by one unit. Every change of an item adjusts them in the same commit. */
export interface UnitStatistics extends Pick<
  MailItem,
  'siteId' | 'timeZone' | 'ownerUnitId' | 'unitPath'
> {
  counters: Partial<Record<Confidentiality, Counters>>;
}

export const UNIT_STATISTICS =
  defineCollection<UnitStatistics>('unitStatistics');

export function getCounterKey(metric: Metric, value: string): string {
  return `${metric}:${value}`;
}

export function parseCounterKey(key: string): {
  metric: Metric;
  value: string;
} {
  const [metric, value = ''] = key.split(':');
  return { metric: metric as Metric, value };
}

function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(toLocalDate(date)));
}

/** The Mondays of the charted weeks, oldest first. */
export function listChartWeeks(today: CalendarDate): CalendarDate[] {
  const lastWeekStart = getWeekStart(today);
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    addCalendarDays(lastWeekStart, 7 * (index + 1 - CHART_WEEK_COUNT)),
  );
}

export function getClosingWindowStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1 - CLOSING_WINDOW_DAY_COUNT);
}

/** What `item` adds to its unit's counters. */
export function getItemCounters(
  item: Pick<
    MailItem,
    'status' | 'direction' | 'dueDate' | 'receivedAt' | 'closedAt' | 'timeZone'
  >,
): Counters {
  const weekStart = getWeekStart(
    getDateInTimeZone(item.receivedAt, item.timeZone),
  );
  const counters = {
    [getCounterKey('status', item.status)]: 1,
    [getCounterKey(item.direction, weekStart)]: 1,
  };
  if (item.dueDate && isOpen(item)) {
    counters[getCounterKey('due', item.dueDate)] = 1;
  }
  if (item.closedAt !== null) {
    const closedDate = getDateInTimeZone(item.closedAt, item.timeZone);
    counters[getCounterKey('closed', closedDate)] = 1;
    counters[getCounterKey('closingMs', closedDate)] = Math.max(
      0,
      item.closedAt - item.receivedAt,
    );
  }
  return counters;
}

/** `minuend` less `subtrahend`, without the keys that cancel out. */
export function subtractCounters(
  minuend: Counters,
  subtrahend: Counters,
): Counters {
  const keys = Object.keys({ ...minuend, ...subtrahend });
  const differences = keys.map(
    key => [key, (minuend[key] ?? 0) - (subtrahend[key] ?? 0)] as const,
  );
  return Object.fromEntries(
    differences.filter(([, difference]) => difference !== 0),
  );
}

/** Drops the counters that no dashboard can show again, so that a document doesn't grow with the archive. */
export function pruneCounters(
  counters: Counters,
  today: CalendarDate,
): Counters {
  const oldestDate = addCalendarDays(today, -7 * (CHART_WEEK_COUNT + 1));
  const liveEntries = Object.entries(counters).filter(([key, count]) => {
    const { metric, value } = parseCounterKey(key);
    return (
      count !== 0 &&
      (metric === 'status' || metric === 'due' || value >= oldestDate)
    );
  });
  return Object.fromEntries(liveEntries);
}
