import type { Query } from 'firebase-admin/firestore';
import {
  DAY_MS,
  getDateInTimeZone,
  HOUR_MS,
} from '../../../domain/common/calendar';
import { getMaxDisjunctionCount } from '../../../domain/common/queryLimits';
import type { Figure, FigureScope } from '../../../domain/dashboard/contracts';
import {
  isCountedByFigure,
  isInScope,
  isOverseenBy,
} from '../../../domain/dashboard/figures';
import { CLOSING_WINDOW_DAY_COUNT } from '../../../domain/dashboard/UnitStatistics';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../../domain/mail/MailSummary';
import { getCollection } from '../runtime/collections';
import type { CallContext } from '../runtime/Services';
import type { Scan } from '../search/scanPage';
import { listScopeFilters } from './listScopeFilters';

/** Query bounds are widened by this, to cover every site's time zone. `isMatch` applies the exact dates. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_FILTER_COUNT = 4;
const ORDER_COUNT = 2;

function filterByFigure(
  query: Query<MailSummary>,
  figure: Figure,
  now: number,
): Omit<Scan<MailSummary>, 'isMatch'> {
  switch (figure.kind) {
    case 'status':
      return {
        query: query.where('status', '==', figure.status),
        order: { field: 'receivedAt', direction: 'desc' },
      };
    case 'overdue':
      return {
        query: query.where(
          'openDueDate',
          '<',
          getDateInTimeZone(now + MAX_UTC_OFFSET_MS, 'UTC'),
        ),
        order: { field: 'openDueDate', direction: 'asc' },
      };
    case 'recentlyClosed':
      return {
        query: query.where(
          'closedAt',
          '>=',
          now - (CLOSING_WINDOW_DAY_COUNT + 1) * DAY_MS,
        ),
        order: { field: 'closedAt', direction: 'desc' },
      };
    case 'week': {
      const weekStartMs = Date.parse(figure.startDate);
      return {
        query: query
          .where('direction', '==', figure.direction)
          .where('receivedAt', '>=', weekStartMs - MAX_UTC_OFFSET_MS)
          .where(
            'receivedAt',
            '<',
            weekStartMs + 7 * DAY_MS + MAX_UTC_OFFSET_MS,
          ),
        order: { field: 'receivedAt', direction: 'desc' },
      };
    }
  }
}

export function buildFigureScan(
  { firestore, caller, now }: CallContext,
  figure: Figure,
  scope: FigureScope,
): Scan<MailSummary> {
  const summaries = getCollection(firestore, MAIL_SUMMARIES);
  const [scopeFilter, ...furtherFilters] = listScopeFilters(
    caller,
    scope.unitId,
    getMaxDisjunctionCount(MAX_FILTER_COUNT, ORDER_COUNT),
  );
  // A scope too wide for one filter is left to `isMatch`.
  const query =
    scopeFilter && furtherFilters.length === 0
      ? summaries.where(scopeFilter)
      : summaries;
  return {
    ...filterByFigure(query, figure, now),
    isMatch: summary =>
      isOverseenBy(caller, summary) &&
      isInScope(summary, scope) &&
      isCountedByFigure(summary, figure, now),
  };
}
