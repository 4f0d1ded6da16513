import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { DAY_MS, getDateInTimeZone } from '../../../domain/common/calendar';
import type { MailChange } from '../../../domain/mail/MailChange';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../../domain/mail/MailSummary';
import {
  archiveMail,
  closeMail,
} from '../../../domain/mail/moves/lifecycleMoves';
import type { MailPair } from '../../../domain/mail/moves/MoveContext';
import { startJobOnce } from '../jobs/startJobOnce';
import { updateMailItem } from '../mail/mailStore';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineJob, defineSchedule, type Endpoint } from '../runtime/Endpoint';

const STEP_ITEM_COUNT = 100;
const CONCURRENCY = 5;

function buildDailyChanges(
  pair: MailPair,
  closedBefore: number,
  now: number,
): MailChange[] {
  const { status, closedAt } = pair.item;
  const context = { ...pair, caller: null, now };
  if (status === 'dispatched') {
    return closeMail(context, null);
  }
  const isDue =
    status === 'closed' && closedAt !== null && closedAt <= closedBefore;
  return isDue ? archiveMail(context, null) : [];
}

/** Needs no cursor: an item that a step has changed no longer matches its queries. */
const archiveJob = defineJob<null, null, null>(
  'closeAndArchiveMail',
  async (context, job) => {
    const { archiveDelayDays } = await context.directory.getSettings();
    const closedBefore = job.createdAt - archiveDelayDays * DAY_MS;
    const summaries = getCollection(context.firestore, MAIL_SUMMARIES);
    const queries: Query<MailSummary>[] = [
      summaries.where('status', '==', 'dispatched'),
      summaries
        .where('status', '==', 'closed')
        .where('closedAt', '<=', closedBefore),
    ];
    const dueItems = (
      await Promise.all(
        queries.map(query => listDocuments(query.limit(STEP_ITEM_COUNT))),
      )
    ).flat();
    if (dueItems.length === 0) {
      return { isDone: true, result: null };
    }
    await pMap(
      dueItems,
      ({ id }) =>
        updateMailItem(context, id, (pair, { now }) =>
          buildDailyChanges(pair, closedBefore, now),
        ),
      { concurrency: CONCURRENCY },
    );
    return {
      isDone: false,
      cursor: null,
      doneCount: job.doneCount + dueItems.length,
      totalCount: null,
    };
  },
);

const startArchiveJob = defineSchedule(
  { name: 'startArchiveJob', schedule: '0 2 * * *', profile: 'light' },
  context =>
    startJobOnce(context, archiveJob, {
      id: `archive-${getDateInTimeZone(context.now, 'UTC')}`,
      input: null,
    }),
);

export const archiveEndpoints: Endpoint[] = [archiveJob, startArchiveJob];
