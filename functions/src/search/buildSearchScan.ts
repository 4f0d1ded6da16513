import { FieldPath, Filter, type Query } from 'firebase-admin/firestore';
import { isPresent } from '../../../domain/common/arrays';
import { getMaxDisjunctionCount } from '../../../domain/common/queryLimits';
import type { SearchCriteria } from '../../../domain/search/contracts';
import {
  getEntryIdPrefix,
  listSearchKeys,
  SEARCH_ENTRIES,
  type SearchEntry,
} from '../../../domain/search/SearchEntry';
import { buildWordTokens } from '../../../domain/search/tokens';
import { getCollection } from '../runtime/collections';
import type { CallContext } from '../runtime/Services';
import type { Scan } from './scanPage';

const RESULT_FIELDS = ['siteId', 'readers', 'summary', 'excerpt'] as const;
/** The reader, the site and the two date bounds. */
const RESERVED_FILTER_COUNT = 4;
/** Sorts after every character that follows the date in an entry id. */
const ID_UPPER_BOUND = '~';

export type SearchResultEntry = Pick<
  SearchEntry,
  (typeof RESULT_FIELDS)[number]
>;

function createFlagFilter(
  field: 'tokens' | 'readers' | 'units',
  key: string,
): Filter {
  return Filter.where(new FieldPath(field, key), '==', true);
}

function listCriteriaFilters({
  text,
  direction,
  status,
  unitId,
  includesArchived,
}: SearchCriteria): Filter[] {
  return [
    ...buildWordTokens(text).map(token => createFlagFilter('tokens', token)),
    direction ? Filter.where('direction', '==', direction) : null,
    status ? Filter.where('status', '==', status) : null,
    status || includesArchived ? null : Filter.where('isArchived', '==', false),
    unitId ? createFlagFilter('units', unitId) : null,
  ].filter(isPresent);
}

/** As much of the access check as one query can hold. `isMatch` applies all of it. */
function listAccessFilters(
  keys: string[],
  siteIds: string[],
  criteriaFilterCount: number,
): Filter[] {
  const maxDisjunctionCount = getMaxDisjunctionCount(
    criteriaFilterCount + RESERVED_FILTER_COUNT,
    1,
  );
  if (keys.length > maxDisjunctionCount) {
    return [];
  }
  const readerFilter = Filter.or(
    ...keys.map(key => createFlagFilter('readers', key)),
  );
  const canFilterSites =
    siteIds.length > 0 && keys.length * siteIds.length <= maxDisjunctionCount;
  return canFilterSites
    ? [readerFilter, Filter.where('siteId', 'in', siteIds)]
    : [readerFilter];
}

export function buildSearchScan(
  { firestore, caller, now }: CallContext,
  criteria: SearchCriteria,
): Scan<SearchResultEntry> {
  const keys = listSearchKeys(caller, now);
  const criteriaFilters = listCriteriaFilters(criteria);
  let query = getCollection(firestore, SEARCH_ENTRIES).select(
    ...RESULT_FIELDS,
  ) as Query<SearchResultEntry>;
  for (const filter of [
    ...criteriaFilters,
    ...listAccessFilters(keys, caller.siteIds, criteriaFilters.length),
  ]) {
    query = query.where(filter);
  }
  if (criteria.toDate) {
    query = query.where(
      FieldPath.documentId(),
      '>=',
      getEntryIdPrefix(criteria.toDate),
    );
  }
  if (criteria.fromDate) {
    query = query.where(
      FieldPath.documentId(),
      '<',
      getEntryIdPrefix(criteria.fromDate) + ID_UPPER_BOUND,
    );
  }
  return {
    query,
    isMatch: entry =>
      caller.siteIds.includes(entry.siteId) &&
      keys.some(key => entry.readers[key] === true),
  };
}
