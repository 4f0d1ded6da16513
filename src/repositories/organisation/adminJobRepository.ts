import { IMPORT_JOB_KIND } from '../../../domain/admin/import/ImportReport';
import { REORGANISE_JOB_KIND } from '../../../domain/admin/workScopes';
import { JOBS, type Job } from '../../../domain/common/Job';
import type { ListQuery } from '../ListQuery';

export function buildUnfinishedJobsQuery(userId: string): ListQuery<Job> {
  return {
    collection: JOBS,
    filters: [
      ['createdBy', '==', userId],
      ['kind', 'in', [IMPORT_JOB_KIND, REORGANISE_JOB_KIND]],
      ['status', 'in', ['queued', 'running', 'failed']],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}
