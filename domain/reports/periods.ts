import { addCalendarDays, type CalendarDate } from '../common/calendar';

export const PERIOD_NAMES = [
  'today',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

interface Period {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

function getMonthUntil(toDate: CalendarDate): Period {
  return { fromDate: `${toDate.slice(0, 7)}-01`, toDate };
}

function getYearUntil(toDate: CalendarDate): Period {
  return { fromDate: `${toDate.slice(0, 4)}-01-01`, toDate };
}

export function getPeriods(
  today: CalendarDate,
): Record<(typeof PERIOD_NAMES)[number], Period> {
  const thisMonth = getMonthUntil(today);
  const thisYear = getYearUntil(today);
  return {
    today: { fromDate: today, toDate: today },
    thisMonth,
    lastMonth: getMonthUntil(addCalendarDays(thisMonth.fromDate, -1)),
    thisYear,
    lastYear: getYearUntil(addCalendarDays(thisYear.fromDate, -1)),
  };
}
