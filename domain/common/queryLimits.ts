export const MAX_DISJUNCTION_COUNT = 30;
/** Firestore's limit on filters plus sort orders, counted in disjunctive normal form. */
const MAX_QUERY_COMPONENT_COUNT = 100;

/** How many disjunctions of `filterCount` filters each fit in one Firestore query. */
export function getMaxDisjunctionCount(
  filterCount: number,
  orderCount: number,
): number {
  return Math.min(
    MAX_DISJUNCTION_COUNT,
    Math.floor((MAX_QUERY_COMPONENT_COUNT - orderCount) / filterCount),
  );
}
