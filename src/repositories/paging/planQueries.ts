import {
  removeDuplicates,
  splitIntoChunks,
} from '../../../domain/common/arrays';
import { getMaxDisjunctionCount } from '../../../domain/common/queryLimits';
import type { DisjunctiveFilter, Filter, ListQuery } from '../ListQuery';

export interface PlanOptions {
  /** Splits an `array-contains-any` filter only if it can't fit one query, since a row may match two of its parts. */
  avoidsOverlap?: boolean;
}

function isDisjunctive<Row>(
  filter: Filter<Row>,
): filter is DisjunctiveFilter<Row> {
  return Array.isArray(filter[2]);
}

function canOverlap<Row>([, operator]: Filter<Row>): boolean {
  return operator === 'array-contains-any';
}

/** Tries every chunk size for each disjunctive filter, and keeps the split with the fewest queries. */
function splitFilters<Row>(
  [filter, ...otherFilters]: readonly Filter<Row>[],
  disjunctionLimit: number,
  options: PlanOptions,
): Filter<Row>[][] {
  if (!filter) {
    return [[]];
  }
  if (!isDisjunctive(filter)) {
    return splitFilters(otherFilters, disjunctionLimit, options).map(tail => [
      filter,
      ...tail,
    ]);
  }
  const [field, operator] = filter;
  const values = removeDuplicates(filter[2]);
  if (values.length === 0) {
    return [];
  }
  const maxSize = Math.min(values.length, disjunctionLimit);
  const minSize = options.avoidsOverlap && canOverlap(filter) ? maxSize : 1;
  const plans: Filter<Row>[][][] = [];
  for (let size = maxSize; size >= minSize; size -= 1) {
    const tailLimit = Math.floor(disjunctionLimit / size);
    const tails = splitFilters(otherFilters, tailLimit, options);
    plans.push(
      splitIntoChunks(values, size).flatMap(chunk =>
        tails.map((tail): Filter<Row>[] => [[field, operator, chunk], ...tail]),
      ),
    );
  }
  return plans.reduce((best, plan) =>
    plan.length < best.length ? plan : best,
  );
}

/** The filters of each Firestore query that `listQuery` needs. Empty when no row can match. */
export function planQueries<Row>(
  { filters, anyOf = [[]], orderBy }: ListQuery<Row>,
  options: PlanOptions = {},
): Filter<Row>[][] {
  return anyOf.flatMap(branch => {
    // The filter that is split first has the whole limit at its disposal.
    const branchFilters = [...filters, ...branch].sort(
      (left, right) => Number(canOverlap(right)) - Number(canOverlap(left)),
    );
    // The document id is one more sort order.
    const limit = getMaxDisjunctionCount(
      branchFilters.length,
      orderBy.length + 1,
    );
    return splitFilters<Row>(branchFilters, limit, options);
  });
}
