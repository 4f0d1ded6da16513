import type { Firestore } from 'firebase-admin/firestore';
import pWaitFor from 'p-wait-for';
import { JOBS } from '../../domain/common/Job';
import { runJob } from '../../functions/src/jobs/runJob';
import { getCollection } from '../../functions/src/runtime/collections';
import type { Endpoint } from '../../functions/src/runtime/Endpoint';
import type { Services } from '../../functions/src/runtime/Services';

export interface JobTrigger {
  /** Runs each job as soon as it is queued, as the Firestore trigger does. */
  start(): void;
  /** Runs the queued jobs, and resolves when none is queued or being run. */
  waitForJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** `firestore` is used for watching only, so that the handlers' read counts stay exact. */
export function createJobTrigger(
  firestore: Firestore,
  services: Services,
  endpoints: Endpoint[],
): JobTrigger {
  const queuedJobs = getCollection(firestore, JOBS).where(
    'status',
    '==',
    'queued',
  );
  const activeRuns = new Set<Promise<void>>();
  let startedRunCount = 0;
  let unsubscribe: (() => void) | undefined;

  function startRun(jobId: string): void {
    const run = runJob(services, endpoints, jobId)
      .catch(error => console.error(`Job run failed: jobId=${jobId}`, error))
      .finally(() => activeRuns.delete(run));
    activeRuns.add(run);
    startedRunCount += 1;
  }

  async function isQueueDrained(): Promise<boolean> {
    const previousRunCount = startedRunCount;
    await Promise.all(activeRuns);
    (await queuedJobs.get()).forEach(job => startRun(job.id));
    return startedRunCount === previousRunCount;
  }

  return {
    start() {
      unsubscribe = queuedJobs.onSnapshot(snapshot => {
        const changes = snapshot
          .docChanges()
          .filter(({ type }) => type !== 'removed');
        changes.forEach(change => startRun(change.doc.id));
      });
    },
    waitForJobs: () => pWaitFor(isQueueDrained),
    async stop() {
      unsubscribe?.();
      await Promise.all(activeRuns);
    },
  };
}
