import type { SortOrder } from '../ListQuery';
import type { Comparator, RowEntry } from './RowSource';

/** Firestore's order of value types. `object` stands for null. */
const TYPE_ORDER = ['object', 'boolean', 'number', 'string'];

/** Firestore orders strings by UTF-8 bytes, which equals code point order but not UTF-16 order. */
function compareStrings(left: string, right: string): number {
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index += 1;
  }
  return (left.codePointAt(index) ?? -1) - (right.codePointAt(index) ?? -1);
}

function compareValues(left: unknown, right: unknown): number {
  if (typeof left === 'string' && typeof right === 'string') {
    return compareStrings(left, right);
  }
  return (
    TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right) ||
    Number(left) - Number(right)
  );
}

/** Firestore breaks ties by document id, in the direction of the last sort order. */
export function getIdDirection<Row>(orderBy: readonly SortOrder<Row>[]) {
  return orderBy.at(-1)?.[1] ?? 'asc';
}

/** Orders entries exactly as Firestore does. */
export function createComparator<Row>(
  orderBy: readonly SortOrder<Row>[],
): Comparator<Row> {
  const idSign = getIdDirection(orderBy) === 'asc' ? 1 : -1;
  return (left, right) => {
    for (const [field, direction] of orderBy) {
      const difference = compareValues(left.row[field], right.row[field]);
      if (difference !== 0) {
        return direction === 'asc' ? difference : -difference;
      }
    }
    return idSign * compareStrings(left.id, right.id);
  };
}

/** Sorts `entries`, keeping one entry for each id. */
export function mergeEntries<Row>(
  entries: RowEntry<Row>[],
  compare: Comparator<Row>,
): RowEntry<Row>[] {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  return [...entriesById.values()].sort(compare);
}
