import type { Query } from 'firebase-admin/firestore';
import {
  isApprover,
  listOwnApproverKeys,
} from '../../../domain/approvals/Approval';
import {
  PENDING_APPROVALS,
  type PendingApproval,
} from '../../../domain/approvals/PendingApproval';
import { splitIntoChunks } from '../../../domain/common/arrays';
import {
  addCalendarDays,
  type CalendarDate,
} from '../../../domain/common/calendar';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';
import {
  listInboxKeys,
  listManagedUnitIds,
  listWaitingKeys,
} from '../../../domain/mail/access';
import { countOverdueDays } from '../../../domain/mail/deadlines';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../../domain/mail/MailSummary';
import { listPrincipalIds, type User } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from '../runtime/collections';
import type { WorkContext } from '../runtime/Services';

/** The rows read for one section. A digest is a reminder, and the app has the full lists. */
const MAX_ROW_COUNT = 100;

export interface Digest {
  overdue: MailSummary[];
  dueSoon: MailSummary[];
  arrived: MailSummary[];
  approvals: PendingApproval[];
  unitOverdue: MailSummary[];
}

export interface DigestPeriod {
  today: CalendarDate;
  /** Mail that changed after this instant is new. */
  since: number;
}

async function listSummaries(
  query: Query<MailSummary>,
  user: User,
  field: 'waitingFor' | 'readers',
  keys: string[],
): Promise<MailSummary[]> {
  const queries = keys.flatMap(key =>
    splitIntoChunks(user.siteIds, MAX_DISJUNCTION_COUNT).map(siteIds =>
      query
        .where(field, 'array-contains', key)
        .where('siteId', 'in', siteIds)
        .limit(MAX_ROW_COUNT),
    ),
  );
  const summaries = (await Promise.all(queries.map(listDocuments))).flat();
  return [...new Map(summaries.map(summary => [summary.id, summary])).values()];
}

async function listApprovals(
  { firestore, now }: WorkContext,
  user: User,
): Promise<PendingApproval[]> {
  const approverKeys = [
    ...listOwnApproverKeys(user),
    ...listPrincipalIds(user, now),
  ];
  const rows = await Promise.all(
    approverKeys.map(key =>
      listDocuments(
        getCollection(firestore, PENDING_APPROVALS)
          .where('approverKey', '==', key)
          .limit(MAX_ROW_COUNT),
      ),
    ),
  );
  return rows
    .flat()
    .filter(
      row =>
        row.requesterId !== user.id &&
        isApprover(user, row.approverKey, row, now),
    );
}

function excludeRows<Row extends { id: string }>(
  rows: Row[],
  excludedRows: { id: string }[],
): Row[] {
  return rows.filter(row => !excludedRows.some(({ id }) => id === row.id));
}

/** No item appears in two sections. */
export async function loadDigest(
  context: WorkContext,
  user: User,
  { today, since }: DigestPeriod,
): Promise<Digest> {
  const summaries = getCollection(context.firestore, MAIL_SUMMARIES);
  const tomorrow = addCalendarDays(today, 1);
  const isOverdue = (summary: MailSummary) =>
    countOverdueDays(summary, context.now) > 0;
  const [due, changed, unitDue, approvals] = await Promise.all([
    listSummaries(
      summaries.where('dueDate', '<=', tomorrow).orderBy('dueDate'),
      user,
      'waitingFor',
      listWaitingKeys(user),
    ),
    listSummaries(
      summaries.where('updatedAt', '>', since).orderBy('updatedAt', 'desc'),
      user,
      'waitingFor',
      listInboxKeys(user),
    ),
    listSummaries(
      summaries.where('openDueDate', '<=', today).orderBy('openDueDate'),
      user,
      'readers',
      listManagedUnitIds(user),
    ),
    listApprovals(context, user),
  ]);
  return {
    overdue: due.filter(isOverdue),
    dueSoon: due.filter(summary => !isOverdue(summary)),
    approvals: excludeRows(approvals, due),
    arrived: excludeRows(changed, [...due, ...approvals]),
    unitOverdue: excludeRows(unitDue.filter(isOverdue), due),
  };
}
