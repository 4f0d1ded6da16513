import { useMutation } from '@tanstack/react-query';
import type { Collection } from '../../domain/common/collection';
import { DomainError } from '../../domain/common/DomainError';
import { JOBS, retryJobContract, type Job } from '../../domain/common/Job';
import { useApi } from '../context/ApiContext';
import { useLiveDocument } from './useLiveDocument';

/** Follows a server job. `retry` resumes a failed job from its cursor. A null `jobId` disables the hook. */
export function useJob<Result = unknown>(jobId: string | null) {
  const api = useApi();
  const live = useLiveDocument(
    JOBS as Collection<Job<unknown, unknown, Result>>,
    jobId,
  );
  const retryJob = useMutation<null, DomainError, string>({
    mutationFn: id => api.call(retryJobContract, { jobId: id }),
  });

  const job = live.data ?? null;
  const failure =
    job?.status === 'failed' && !retryJob.isPending ? job.error : null;
  const error = failure
    ? (retryJob.error ?? new DomainError(failure.code, failure.params))
    : live.error;
  return {
    job,
    error,
    isRunning: jobId !== null && !error && job?.status !== 'done',
    retry: () => (job ? retryJob.mutate(job.id) : live.retry()),
  };
}
