import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS } from '../../../domain/common/calendar';
import { JOBS, retryJobContract, type Job } from '../../../domain/common/Job';
import { buildJob } from '../../../functions/src/jobs/buildJob';
import { jobsEndpoints } from '../../../functions/src/jobs/endpoints';
import {
  MAX_JOB_ATTEMPT_COUNT,
  runJob,
} from '../../../functions/src/jobs/runJob';
import { defineJob } from '../../../functions/src/runtime/Endpoint';
import { setUpBackend } from '../../support/setUpBackend';

const STEP_COUNT = 3;
let completedSteps: number[] = [];
let failingStepIndex: number | null = null;

const countingJob = defineJob<null, number, string>(
  'count',
  async (_context, { cursor }) => {
    const stepIndex = cursor ?? 0;
    if (stepIndex === failingStepIndex) {
      throw new Error(`Injected failure at stepIndex=${stepIndex}`);
    }
    completedSteps.push(stepIndex);
    const doneCount = stepIndex + 1;
    return doneCount < STEP_COUNT
      ? { isDone: false, cursor: doneCount, doneCount, totalCount: STEP_COUNT }
      : { isDone: true, result: 'counted' };
  },
);

const { backend, users } = await setUpBackend({
  endpoints: [countingJob, ...jobsEndpoints],
  triggersJobs: false,
});
beforeEach(() => {
  completedSteps = [];
});

async function createJob(fields: Partial<Job> = {}): Promise<string> {
  const job = buildJob(countingJob, {
    id: randomUUID(),
    input: null,
    createdBy: users.admin.id,
    createdAt: Date.now(),
  });
  await backend.putDocuments(JOBS, [{ ...job, ...fields }]);
  return job.id;
}

async function resumeJobsLater(): Promise<void> {
  backend.clock.advanceTime(HOUR_MS);
  await backend.runSchedule('resumeJobs');
  await backend.waitForJobs();
}

test('a trigger delivered twice runs each step once', async () => {
  const jobId = await createJob();
  await Promise.all(
    [1, 2].map(() => runJob(backend.services, [countingJob], jobId)),
  );
  expect(completedSteps).toEqual([0, 1, 2]);
});

test('a job whose worker died resumes from its cursor', async () => {
  await createJob({
    status: 'running',
    cursor: 2,
    attemptCount: 1,
    leaseExpiresAt: backend.clock.getNow(),
  });
  await resumeJobsLater();
  expect(completedSteps).toEqual([2]);
});

test('a job fails after its last attempt, and Retry resumes it', async () => {
  failingStepIndex = 1;
  const jobId = await createJob();
  for (
    let attemptIndex = 0;
    attemptIndex < MAX_JOB_ATTEMPT_COUNT;
    attemptIndex += 1
  ) {
    await resumeJobsLater();
  }
  expect(await backend.getDocument(JOBS, jobId)).toMatchObject({
    status: 'failed',
    doneCount: 1,
  });

  failingStepIndex = null;
  await backend.call(users.admin, retryJobContract, { jobId });
  await backend.waitForJobs();
  expect(completedSteps).toEqual([0, 1, 2]);
});
