import { z } from 'zod';
import type { CalendarDate } from '../common/calendar';
import { defineContract } from '../common/contract';
import {
  calendarDateSchema,
  createOptionalSchema,
  idSchema,
} from '../common/schemas';
import { MAIL_STATUSES, type MailStatus } from '../mail/MailItem';
import type { MailSummary } from '../mail/MailSummary';
import { pageCursorSchema, type ResultPage } from '../search/contracts';

const figureSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('status'), status: z.enum(MAIL_STATUSES) }),
  z.object({ kind: z.literal('overdue') }),
  z.object({ kind: z.literal('recentlyClosed') }),
  z.object({
    kind: z.literal('week'),
    direction: z.enum(['in', 'out']),
    startDate: calendarDateSchema,
  }),
]);

const scopeSchema = z.object({
  /** Null covers everything that the caller oversees. */
  unitId: createOptionalSchema(idSchema),
  includesSubUnits: z.boolean().default(true),
});

/** One number on the dashboard. */
export type Figure = z.output<typeof figureSchema>;
export type FigureScope = z.output<typeof scopeSchema>;

export interface UnitOverdue extends FigureScope {
  unitId: string;
  unitName: string;
  overdueCount: number;
  /** True when the unit's own dashboard breaks the count down further. */
  hasSubUnits: boolean;
}

export interface WeekVolume {
  startDate: CalendarDate;
  in: number;
  out: number;
}

export interface Dashboard {
  statusCounts: { status: MailStatus; count: number }[];
  overdueCount: number;
  /** Highest count first. The counts add up to `overdueCount`. */
  overdueByUnit: UnitOverdue[];
  recentlyClosedCount: number;
  /** From receipt to closing. Null when nothing was closed. */
  averageDaysToClose: number | null;
  weeks: WeekVolume[];
}

export const getDashboardContract = defineContract<Dashboard>()(
  'getDashboard',
  z.object({ unitId: createOptionalSchema(idSchema) }),
);

/** The items that a figure counts. */
export const listFigureMailContract = defineContract<ResultPage<MailSummary>>()(
  'listFigureMail',
  z.object({
    figure: figureSchema,
    scope: scopeSchema,
    cursor: pageCursorSchema,
  }),
);
