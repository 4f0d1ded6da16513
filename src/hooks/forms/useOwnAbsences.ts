import type { CalendarDate } from '../../../domain/common/calendar';
import {
  getStartOfYear,
  MAX_ABSENCE_COUNT,
  toAbsences,
  type Absence,
} from '../../../domain/forms/leave';
import { useSession } from '../../context/SessionContext';
import { buildOwnLeaveQuery } from '../../repositories/formsRepository';
import { useLiveQuery } from '../useLiveQuery';

/** The user's leave from the year of `date` onwards. Undefined until it is known. */
export function useOwnAbsences(date: CalendarDate): Absence[] | undefined {
  const { user } = useSession();
  const { data } = useLiveQuery(
    buildOwnLeaveQuery(user.id, getStartOfYear(date)),
    { limit: MAX_ABSENCE_COUNT, isCached: true },
  );
  return data && toAbsences(data);
}
