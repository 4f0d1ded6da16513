import { EXPORT_RETENTION_MS } from '../../domain/reports/contracts';
import { useSession } from '../context/SessionContext';
import { buildRegisterJobsQuery } from '../repositories/registerRepository';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';

const MAX_JOB_COUNT = 10;

/** The user's latest register exports that have not expired, newest first. */
export function useRegisterJobs() {
  const { user } = useSession();
  const now = useNow();
  const { data, error, retry } = useLiveQuery(buildRegisterJobsQuery(user.id), {
    limit: MAX_JOB_COUNT,
  });
  return {
    jobs: data?.filter(job => now - job.createdAt < EXPORT_RETENTION_MS),
    error,
    retry,
  };
}
