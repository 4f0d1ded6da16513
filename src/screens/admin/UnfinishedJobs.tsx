import { useTranslation } from 'react-i18next';
import { IMPORT_JOB_KIND } from '../../../domain/admin/import/ImportReport';
import { ERROR_KINDS } from '../../../domain/common/DomainError';
import type { Job } from '../../../domain/common/Job';
import { useSession } from '../../context/SessionContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { buildUnfinishedJobsQuery } from '../../repositories/organisation/adminJobRepository';
import { JobProgress } from './JobProgress';

const MAX_SHOWN_JOB_COUNT = 3;

/** An import that was refused, for example because its file expired, can only be started anew. */
function canResume({ kind, error }: Job): boolean {
  return (
    kind !== IMPORT_JOB_KIND ||
    !error ||
    ERROR_KINDS[error.code] === 'unavailable'
  );
}

/** The admin's imports and reorganisations that are running or have failed. */
export function UnfinishedJobs() {
  const { t } = useTranslation('admin');
  const { user } = useSession();
  const { data: jobs = [] } = useLiveQuery(buildUnfinishedJobsQuery(user.id), {
    limit: MAX_SHOWN_JOB_COUNT,
  });
  return jobs
    .filter(canResume)
    .map(({ id, kind }) => (
      <JobProgress
        key={id}
        jobId={id}
        title={t(
          kind === IMPORT_JOB_KIND ? 'jobs.importing' : 'jobs.reorganising',
        )}
      />
    ));
}
