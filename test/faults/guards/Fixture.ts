import type { Organisation } from '../../../dev/backend/standardOrganisation';
import type { Backend } from '../../../dev/backend/startBackend';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../../domain/common/calendar';

export interface Fixture extends Organisation {
  backend: Backend;
}

/** From yesterday to tomorrow, so that a test can run across midnight. */
export function getCurrentPeriod() {
  const today = getDateInTimeZone(Date.now(), 'UTC');
  return {
    startDate: addCalendarDays(today, -1),
    endDate: addCalendarDays(today, 1),
  };
}
