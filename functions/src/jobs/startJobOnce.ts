import { JOBS, type Job } from '../../../domain/common/Job';
import { getDocumentRef } from '../runtime/collections';
import { ignoreContention } from '../runtime/contention';
import type { JobEndpoint } from '../runtime/Endpoint';
import type { WorkContext } from '../runtime/Services';
import { buildJob } from './buildJob';

/** Starts a job on the server's own behalf, unless one with `id` was ever started. */
export async function startJobOnce<Input, Cursor, Result>(
  { firestore, now }: WorkContext,
  endpoint: JobEndpoint<Input, Cursor, Result>,
  { id, input }: Pick<Job<NoInfer<Input>>, 'id' | 'input'>,
): Promise<void> {
  await getDocumentRef(firestore, JOBS, id)
    .create(buildJob(endpoint, { id, input, createdBy: null, createdAt: now }))
    .catch(ignoreContention);
}
