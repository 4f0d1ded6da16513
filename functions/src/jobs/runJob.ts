import { MINUTE_MS } from '../../../domain/common/calendar';
import {
  ERROR_KINDS,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import { JOBS, type Job } from '../../../domain/common/Job';
import { getDocumentRef } from '../runtime/collections';
import { ignoreContention } from '../runtime/contention';
import type { Endpoint } from '../runtime/Endpoint';
import { buildExpiry, type Expiring } from '../runtime/expiry';
import { logFailure } from '../runtime/logFailure';
import { RESOURCE_PROFILES } from '../runtime/resourceProfiles';
import { createWorkContext, type Services } from '../runtime/Services';

export const MAX_JOB_ATTEMPT_COUNT = 5;
/** As long as the function can live, so two workers never run one job. */
const LEASE_MS = RESOURCE_PROFILES.compute.timeoutSeconds * 1000;
/** A job that runs longer is queued again, to continue in a new invocation. */
const RUN_BUDGET_MS = 5 * MINUTE_MS;
const DONE_RETENTION_DAYS = 7;
/** Longer, because a failed job can still be resumed. */
const UNFINISHED_RETENTION_DAYS = 365;

type JobPatch = Partial<Job & Expiring>;

/** Runs one step and returns the fields to update. Never throws. */
async function runNextStep(
  services: Services,
  endpoints: Endpoint[],
  job: Job,
): Promise<JobPatch> {
  try {
    const endpoint = endpoints
      .filter(candidate => candidate.type === 'job')
      .find(({ kind }) => kind === job.kind);
    if (!endpoint) {
      throw new Error(`No job endpoint has kind=${job.kind}`);
    }
    const step = await endpoint.runStep(createWorkContext(services), job);
    if (step.isDone) {
      return {
        status: 'done',
        result: step.result,
        doneCount: job.totalCount ?? job.doneCount,
        leaseExpiresAt: null,
        ...buildExpiry(services.getNow(), DONE_RETENTION_DAYS),
      };
    }
    return {
      cursor: step.cursor,
      doneCount: step.doneCount,
      totalCount: step.totalCount,
      attemptCount: 1,
    };
  } catch (cause) {
    logFailure(`Job step failed: jobId=${job.id} kind=${job.kind}`, cause);
    const error = toErrorDetails(cause);
    const isRetryable =
      ERROR_KINDS[error.code] === 'unavailable' &&
      job.attemptCount < MAX_JOB_ATTEMPT_COUNT;
    return isRetryable
      ? {
          error,
          leaseExpiresAt:
            services.getNow() + (job.attemptCount - 1) * MINUTE_MS,
        }
      : { error, status: 'failed', leaseExpiresAt: null };
  }
}

/** Claims a queued job and runs its steps. Does nothing if another worker claims it first. */
export async function runJob(
  services: Services,
  endpoints: Endpoint[],
  jobId: string,
): Promise<void> {
  const jobRef = getDocumentRef(services.firestore, JOBS, jobId);
  const snapshot = await jobRef.get();
  const queuedJob = snapshot.data();
  if (queuedJob?.status !== 'queued') {
    return;
  }
  let job: Job = queuedJob;
  let lastUpdateTime = snapshot.updateTime;
  async function updateJob(patch: JobPatch): Promise<void> {
    lastUpdateTime = (await jobRef.update(patch, { lastUpdateTime })).writeTime;
    job = { ...job, ...patch };
  }

  const startedAt = services.getNow();
  try {
    await updateJob({
      status: 'running',
      error: null,
      attemptCount: job.attemptCount + 1,
      leaseExpiresAt: startedAt + LEASE_MS,
      ...buildExpiry(startedAt, UNFINISHED_RETENTION_DAYS),
    });
    while (job.status === 'running' && !job.error) {
      const isOverBudget = services.getNow() - startedAt > RUN_BUDGET_MS;
      await updateJob(
        isOverBudget
          ? { status: 'queued', attemptCount: 0, leaseExpiresAt: null }
          : await runNextStep(services, endpoints, job),
      );
    }
  } catch (error) {
    ignoreContention(error);
  }
}
