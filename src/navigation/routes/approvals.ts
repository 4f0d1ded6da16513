import type { CalendarDate } from '../../../domain/common/calendar';
import type { AreaRoutes } from '../AreaRoutes';

export type ApprovalsDestinationParams = {
  Approvals: undefined;
};

export type ApprovalsStackParams = {
  Deputy: { startDate?: CalendarDate; endDate?: CalendarDate } | undefined;
};

export const approvalsRoutes: AreaRoutes = {};
