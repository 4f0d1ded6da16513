import {
  REGISTER_JOB_KIND,
  REGISTER_JOBS,
  type RegisterJob,
} from '../../domain/reports/contracts';
import type { ListQuery } from './ListQuery';

export function buildRegisterJobsQuery(userId: string): ListQuery<RegisterJob> {
  return {
    collection: REGISTER_JOBS,
    filters: [
      ['createdBy', '==', userId],
      ['kind', '==', REGISTER_JOB_KIND],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}
