import { addCalendarDays } from '../../../../domain/common/calendar';
import { useFormatters } from '../../../i18n/useFormatters';

const REFERENCE_SUNDAY = '2023-01-01';

/** Returns a function that names a day of the week, where 0 is Sunday. */
export function useWeekdayName() {
  const { formatWeekday } = useFormatters();
  return (day: number) => formatWeekday(addCalendarDays(REFERENCE_SUNDAY, day));
}
