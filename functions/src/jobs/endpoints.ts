import type { QuerySnapshot } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../domain/common/calendar';
import { DomainError } from '../../../domain/common/DomainError';
import { JOBS, retryJobContract, type Job } from '../../../domain/common/Job';
import { ROLES } from '../../../domain/organisation/User';
import { getCollection, getDocumentRef } from '../runtime/collections';
import {
  defineCallable,
  defineSchedule,
  type Endpoint,
} from '../runtime/Endpoint';
import { MAX_JOB_ATTEMPT_COUNT } from './runJob';

const MAX_RESUMED_JOB_COUNT = 500;
const RETRY_FIELDS: Partial<Job> = {
  status: 'queued',
  error: null,
  attemptCount: 0,
  leaseExpiresAt: null,
};

function getExpiredJobFields(job: Job): Partial<Job> {
  return job.attemptCount < MAX_JOB_ATTEMPT_COUNT
    ? { status: 'queued', leaseExpiresAt: null }
    : {
        status: 'failed',
        leaseExpiresAt: null,
        error: job.error ?? { code: 'common.unavailable', params: {} },
      };
}

/** Skips a job that changed after `snapshot` was read. The next run checks it again. */
async function updateUnchangedJobs(
  snapshot: QuerySnapshot<Job>,
  getFields: (job: Job) => Partial<Job>,
): Promise<void> {
  await Promise.allSettled(
    snapshot.docs.map(document =>
      document.ref.update(getFields(document.data()), {
        lastUpdateTime: document.updateTime,
      }),
    ),
  );
}

/** Queues again the jobs whose worker crashed, or whose retry delay has passed. */
const resumeJobs = defineSchedule(
  { name: 'resumeJobs', schedule: '* * * * *', profile: 'light' },
  async ({ firestore, now }) => {
    const expired = await getCollection(firestore, JOBS)
      .where('leaseExpiresAt', '<=', now)
      .limit(MAX_RESUMED_JOB_COUNT)
      .get();
    await updateUnchangedJobs(expired, getExpiredJobFields);
  },
);

/** No user can resume a job that the server started, so a failed one is retried for a day. */
const retryServerJobs = defineSchedule(
  { name: 'retryServerJobs', schedule: '*/30 * * * *', profile: 'light' },
  async ({ firestore, now }) => {
    const failed = await getCollection(firestore, JOBS)
      .where('createdBy', '==', null)
      .where('status', '==', 'failed')
      .where('createdAt', '>', now - DAY_MS)
      .limit(MAX_RESUMED_JOB_COUNT)
      .get();
    await updateUnchangedJobs(failed, () => RETRY_FIELDS);
  },
);

const retryJob = defineCallable(
  retryJobContract,
  { roles: ROLES },
  async ({ caller, firestore, reader }, { jobId }) => {
    const job = await reader.get(JOBS, jobId);
    if (job.createdBy !== caller.id) {
      throw new DomainError('common.forbidden');
    }
    if (job.error) {
      await getDocumentRef(firestore, JOBS, jobId).update(
        RETRY_FIELDS,
        reader.getPrecondition(JOBS, jobId),
      );
    }
    return null;
  },
);

export const jobsEndpoints: Endpoint[] = [
  resumeJobs,
  retryServerJobs,
  retryJob,
];
