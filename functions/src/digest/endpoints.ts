import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  getDateInTimeZone,
  HOUR_MS,
  type CalendarDate,
} from '../../../domain/common/calendar';
import { DomainError } from '../../../domain/common/DomainError';
import { SITES } from '../../../domain/organisation/Site';
import {
  hasAnyRole,
  MAIL_ROLES,
  USERS,
} from '../../../domain/organisation/User';
import { startJobOnce } from '../jobs/startJobOnce';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineJob, defineSchedule, type Endpoint } from '../runtime/Endpoint';
import { getStartOfDay } from '../runtime/getStartOfDay';
import { sendDigest } from './sendDigest';

const DIGEST_HOUR = 7;
const STEP_USER_COUNT = 50;
const CONCURRENCY = 3;

interface DigestJobInput {
  siteId: string;
  date: CalendarDate;
}

/** The cursor is the id of the last user handled. A user of several sites belongs to the first. */
const digestJob = defineJob<DigestJobInput, string, null>(
  'sendDigests',
  async (context, { input, cursor, doneCount }) => {
    const site = await context.directory.getSite(input.siteId);
    const query = getCollection(context.firestore, USERS)
      .where('siteIds', 'array-contains', site.id)
      .orderBy(FieldPath.documentId())
      .limit(STEP_USER_COUNT);
    const users = await listDocuments(
      cursor ? query.startAfter(cursor) : query,
    );
    const lastUser = users.at(-1);
    if (!lastUser) {
      return { isDone: true, result: null };
    }
    if (!(await context.mailer.isReachable())) {
      throw new DomainError('common.unavailable');
    }
    const recipients = users.filter(
      user =>
        user.active &&
        user.siteIds[0] === site.id &&
        hasAnyRole(user, MAIL_ROLES),
    );
    await pMap(
      recipients,
      user => sendDigest(context, user, input.date, site.language),
      { concurrency: CONCURRENCY },
    );
    return {
      isDone: false,
      cursor: lastUser.id,
      doneCount: doneCount + users.length,
      totalCount: null,
    };
  },
);

const startDigestJobs = defineSchedule(
  { name: 'startDigestJobs', schedule: '0 * * * *', profile: 'light' },
  async context => {
    const sites = await listDocuments(getCollection(context.firestore, SITES));
    for (const site of sites) {
      const date = getDateInTimeZone(context.now, site.timeZone);
      if (
        context.now >=
        getStartOfDay(date, site.timeZone) + DIGEST_HOUR * HOUR_MS
      ) {
        await startJobOnce(context, digestJob, {
          id: `digest-${site.id}-${date}`,
          input: { siteId: site.id, date },
        });
      }
    }
  },
);

export const digestEndpoints: Endpoint[] = [digestJob, startDigestJobs];
