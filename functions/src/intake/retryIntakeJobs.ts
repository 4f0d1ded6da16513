import { JOBS, type Job } from '../../../domain/common/Job';
import { getCollection } from '../runtime/collections';
import { defineSchedule } from '../runtime/Endpoint';
import { processBatchJob } from './batches/processBatchJob';
import { readEntriesJob } from './tray/readEntriesJob';

const MAX_RETRIED_JOB_COUNT = 200;

/** Nobody owns these jobs, so nobody can retry one that a long storage outage made fail. */
export const retryIntakeJobs = defineSchedule(
  { name: 'retryIntakeJobs', schedule: '*/30 * * * *', profile: 'light' },
  async ({ firestore }) => {
    const failed = await getCollection(firestore, JOBS)
      .where('kind', 'in', [processBatchJob.kind, readEntriesJob.kind])
      .where('status', '==', 'failed')
      .limit(MAX_RETRIED_JOB_COUNT)
      .get();
    const fields: Partial<Job> = { status: 'queued', attemptCount: 0 };
    await Promise.all(failed.docs.map(job => job.ref.update(fields)));
  },
);
