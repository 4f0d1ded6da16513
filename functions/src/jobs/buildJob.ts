import type { Job } from '../../../domain/common/Job';
import type { JobEndpoint } from '../runtime/Endpoint';

/** A queued job. Writing it to `JOBS` starts it, so commit it with the change that needs it. */
export function buildJob<Input, Cursor, Result>(
  endpoint: JobEndpoint<Input, Cursor, Result>,
  fields: Pick<Job<NoInfer<Input>>, 'id' | 'input' | 'createdBy' | 'createdAt'>,
): Job<Input, Cursor, Result> {
  return {
    ...fields,
    kind: endpoint.kind,
    status: 'queued',
    cursor: null,
    doneCount: 0,
    totalCount: null,
    result: null,
    error: null,
    attemptCount: 0,
    leaseExpiresAt: null,
  };
}
