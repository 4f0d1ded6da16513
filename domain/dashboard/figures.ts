/** A figure and the list behind it are both defined here, so they can't disagree. */
import { getDateInTimeZone, type CalendarDate } from '../common/calendar';
import { isRestricted, type MailItem } from '../mail/MailItem';
import type { MailSummary } from '../mail/MailSummary';
import { managesAnyUnit } from '../mail/permissions';
import { hasRole, isActiveAtSite, type User } from '../organisation/User';
import type { Figure, FigureScope } from './contracts';
import {
  getClosingWindowStart,
  getCounterKey,
  getItemCounters,
  parseCounterKey,
  type Counters,
  type Metric,
} from './UnitStatistics';

export type MailGroup = Pick<
  MailItem,
  'siteId' | 'ownerUnitId' | 'unitPath' | 'confidentiality'
>;

/** True for the mail that `user` can read as admin or as manager of its unit. */
export function isOverseenBy(user: User, group: MailGroup): boolean {
  const unitIds = isRestricted(group) ? [group.ownerUnitId] : group.unitPath;
  return (
    isActiveAtSite(user, group.siteId) &&
    (hasRole(user, 'admin') || managesAnyUnit(user, unitIds))
  );
}

export function isInScope(
  group: MailGroup,
  { unitId, includesSubUnits }: FigureScope,
): boolean {
  if (unitId === null) {
    return true;
  }
  return includesSubUnits
    ? group.unitPath.includes(unitId)
    : group.ownerUnitId === unitId;
}

function sumDatedCounters(
  counters: Counters,
  metric: Metric,
  isIncluded: (date: CalendarDate) => boolean,
): number {
  return Object.entries(counters).reduce((sum, [key, count]) => {
    const counter = parseCounterKey(key);
    return counter.metric === metric && isIncluded(counter.value)
      ? sum + count
      : sum;
  }, 0);
}

export function sumClosingWindow(
  counters: Counters,
  metric: 'closed' | 'closingMs',
  today: CalendarDate,
): number {
  const startDate = getClosingWindowStart(today);
  return sumDatedCounters(counters, metric, date => date >= startDate);
}

export function countFigure(
  counters: Counters,
  figure: Figure,
  today: CalendarDate,
): number {
  switch (figure.kind) {
    case 'status':
      return counters[getCounterKey('status', figure.status)] ?? 0;
    case 'week':
      return counters[getCounterKey(figure.direction, figure.startDate)] ?? 0;
    case 'overdue':
      return sumDatedCounters(counters, 'due', date => date < today);
    case 'recentlyClosed':
      return sumClosingWindow(counters, 'closed', today);
  }
}

export function isCountedByFigure(
  summary: MailSummary,
  figure: Figure,
  now: number,
): boolean {
  return (
    countFigure(
      getItemCounters(summary),
      figure,
      getDateInTimeZone(now, summary.timeZone),
    ) > 0
  );
}
