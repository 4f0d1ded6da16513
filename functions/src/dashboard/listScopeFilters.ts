import { Filter } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../../domain/common/arrays';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';
import { listManagedUnitIds } from '../../../domain/mail/access';
import { hasRole, type User } from '../../../domain/organisation/User';

/** One filter for each query needed to cover a dashboard's scope, on statistics or on summaries. */
export function listScopeFilters(
  caller: User,
  unitId: string | null,
  maxValueCount = MAX_DISJUNCTION_COUNT,
): Filter[] {
  if (!unitId && hasRole(caller, 'admin')) {
    return splitIntoChunks(caller.siteIds, maxValueCount).map(siteIds =>
      Filter.where('siteId', 'in', siteIds),
    );
  }
  const rootUnitIds = unitId ? [unitId] : listManagedUnitIds(caller);
  return splitIntoChunks(rootUnitIds, maxValueCount).map(unitIds =>
    Filter.where('unitPath', 'array-contains-any', unitIds),
  );
}
