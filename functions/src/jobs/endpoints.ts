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

function getExpiredJobFields(job: Job): Partial<Job> {
  return job.attemptCount < MAX_JOB_ATTEMPT_COUNT
    ? { status: 'queued', leaseExpiresAt: null }
    : {
        status: 'failed',
        leaseExpiresAt: null,
        error: job.error ?? { code: 'common.unavailable', params: {} },
      };
}

/** Queues again the jobs whose worker crashed, or whose retry delay has passed. */
const resumeJobs = defineSchedule(
  { name: 'resumeJobs', schedule: '* * * * *', profile: 'light' },
  async ({ firestore, now }) => {
    const expired = await getCollection(firestore, JOBS)
      .where('leaseExpiresAt', '<=', now)
      .limit(MAX_RESUMED_JOB_COUNT)
      .get();
    // A rejected update means that the job changed meanwhile. The next run checks it again.
    await Promise.allSettled(
      expired.docs.map(document =>
        document.ref.update(getExpiredJobFields(document.data()), {
          lastUpdateTime: document.updateTime,
        }),
      ),
    );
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
      const queuedFields: Partial<Job> = {
        status: 'queued',
        error: null,
        attemptCount: 0,
        leaseExpiresAt: null,
      };
      await getDocumentRef(firestore, JOBS, jobId).update(
        queuedFields,
        reader.getPrecondition(JOBS, jobId),
      );
    }
    return null;
  },
);

export const jobsEndpoints: Endpoint[] = [resumeJobs, retryJob];
