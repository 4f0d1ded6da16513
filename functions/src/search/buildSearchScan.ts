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
  maxDisjunctionCount: number,
): Filter[] {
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

/** The entries that match `filters` and that the caller may read. `filters` expand to `disjunctionCount` disjunctions. */
export function buildReadableScan(
  { firestore, caller, now }: CallContext,
  filters: Filter[],
  disjunctionCount = 1,
): Scan<SearchResultEntry> {
  const keys = listSearchKeys(caller, now);
  const accessFilters = listAccessFilters(
    keys,
    caller.siteIds,
    getMaxDisjunctionCount(filters.length + RESERVED_FILTER_COUNT, 1) /
      disjunctionCount,
  );
  let query = getCollection(firestore, SEARCH_ENTRIES).select(
    ...RESULT_FIELDS,
  ) as Query<SearchResultEntry>;
  for (const filter of [...filters, ...accessFilters]) {
    query = query.where(filter);
  }
  return {
    query,
    isMatch: entry =>
      caller.siteIds.includes(entry.siteId) &&
      keys.some(key => entry.readers[key] === true),
  };
}

export function buildSearchScan(
  context: CallContext,
  criteria: SearchCriteria,
): Scan<SearchResultEntry> {
  const scan = buildReadableScan(context, listCriteriaFilters(criteria));
  let { query } = scan;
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
  return { ...scan, query };
}
