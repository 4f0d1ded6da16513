import { z } from 'zod';
import { defineCollection } from './collection';
import { defineContract } from './contract';
import type { ErrorDetails } from './DomainError';
import { idSchema } from './schemas';

type JobStatus = 'queued' | 'running' | 'done' | 'failed';

/** Long-running server work, executed in resumable steps. Its creator can read it. */
export interface Job<Input = unknown, Cursor = unknown, Result = unknown> {
  id: string;
  kind: string;
  status: JobStatus;
  input: Input;
  /** Where the next step resumes. Null before the first step. */
  cursor: Cursor | null;
  doneCount: number;
  totalCount: number | null;
  result: Result | null;
  error: ErrorDetails | null;
  /** Runs started since the last step that succeeded. */
  attemptCount: number;
  /** After this instant a `running` job is queued again. */
  leaseExpiresAt: number | null;
  /** Null for a job that the server started. */
  createdBy: string | null;
  createdAt: number;
}

export const JOBS = defineCollection<Job>('jobs');

export const retryJobContract = defineContract<null>()(
  'retryJob',
  z.object({ jobId: idSchema }),
);
