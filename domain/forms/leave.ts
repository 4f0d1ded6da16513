import { sumBy } from '../common/arrays';
import {
  addCalendarDays,
  countDaysBetween,
  isWorkingDay,
  type CalendarDate,
  type WorkCalendar,
} from '../common/calendar';
import { DomainError } from '../common/DomainError';
import type { DateRange, HalfDays } from './FormInput';
import type { SubmittedForm } from './FormRequest';

const MAX_LEAVE_YEAR_COUNT = 5;
export const MAX_ABSENCE_COUNT = 500;

export type LeavePeriod = DateRange & HalfDays;

export interface Leave extends LeavePeriod {
  /** Working days on the site's calendar at submission. */
  dayCount: number;
  dayCountByYear: Record<string, number>;
}

/** A submitted or approved leave, without its reason or any other value. */
export interface Absence extends Leave {
  formId: string;
  requesterName: string;
  isApproved: boolean;
}

export interface LeaveBalance {
  year: string;
  approvedDayCount: number;
  pendingDayCount: number;
}

export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

export function getStartOfYear(date: CalendarDate): CalendarDate {
  return `${getYear(date)}-01-01`;
}

function isHalfDay(period: LeavePeriod, date: CalendarDate): boolean {
  return (
    (period.startsAtNoon && date === period.startDate) ||
    (period.endsAtNoon && date === period.endDate)
  );
}

/** Counts the working days of `period`, whose dates must be in order. Throws a DomainError for an impossible period. */
export function buildLeave(period: LeavePeriod, calendar: WorkCalendar): Leave {
  const lastDayIndex = countDaysBetween(period.startDate, period.endDate);
  if (lastDayIndex > MAX_LEAVE_YEAR_COUNT * 366) {
    throw new DomainError('forms.periodTooLong', {
      maxYearCount: MAX_LEAVE_YEAR_COUNT,
    });
  }
  if (lastDayIndex === 0 && period.startsAtNoon && period.endsAtNoon) {
    throw new DomainError('forms.invalidHalfDays');
  }
  const dayCountByYear: Record<string, number> = {};
  for (let dayIndex = 0; dayIndex <= lastDayIndex; dayIndex += 1) {
    const date = addCalendarDays(period.startDate, dayIndex);
    if (isWorkingDay(date, calendar)) {
      const year = getYear(date);
      dayCountByYear[year] =
        (dayCountByYear[year] ?? 0) + (isHalfDay(period, date) ? 0.5 : 1);
    }
  }
  return {
    ...period,
    dayCount: sumBy(Object.values(dayCountByYear), Number),
    dayCountByYear,
  };
}

function endsBefore(first: LeavePeriod, second: LeavePeriod): boolean {
  return first.endDate === second.startDate
    ? first.endsAtNoon && second.startsAtNoon
    : first.endDate < second.startDate;
}

export function listOverlaps<Period extends LeavePeriod>(
  period: LeavePeriod,
  others: Period[],
): Period[] {
  return others.filter(
    other => !endsBefore(period, other) && !endsBefore(other, period),
  );
}

/** `forms` must be submitted or approved, as any with a `leaveEndDate` is. */
export function toAbsences(
  forms: Pick<SubmittedForm, 'id' | 'requesterName' | 'status' | 'leave'>[],
): Absence[] {
  return forms.flatMap(({ id, requesterName, status, leave }) =>
    leave
      ? [
          {
            ...leave,
            formId: id,
            requesterName,
            isApproved: status === 'approved',
          },
        ]
      : [],
  );
}

export function getLeaveBalance(
  absences: Absence[],
  year: string,
): LeaveBalance {
  const countDays = (isApproved: boolean) =>
    sumBy(
      absences.filter(absence => absence.isApproved === isApproved),
      absence => absence.dayCountByYear[year] ?? 0,
    );
  return {
    year,
    approvedDayCount: countDays(true),
    pendingDayCount: countDays(false),
  };
}
