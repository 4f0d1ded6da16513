import {
  documentId,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { isPresent } from '../../../domain/common/arrays';
import { toDomainError } from '../../api/toDomainError';
import { getCollectionRef } from '../firestore';
import type { ListQuery, SortOrder } from '../ListQuery';
import { getIdDirection } from './ordering';
import { planQueries, type PlanOptions } from './planQueries';
import type { RowEntry, RowRange, RowSource } from './RowSource';

export function buildQueries<Row>(
  firestore: Firestore,
  listQuery: ListQuery<Row>,
  options?: PlanOptions,
): Query<Row>[] {
  return planQueries(listQuery, options).map(filters =>
    query(
      getCollectionRef(firestore, listQuery.collection),
      ...filters.map(([field, operator, value]) =>
        where(field, operator, value),
      ),
      ...listQuery.orderBy.map(sortOrder => orderBy(...sortOrder)),
      orderBy(documentId(), getIdDirection<Row>(listQuery.orderBy)),
    ),
  );
}

export function toRowEntry<Row>(
  document: QueryDocumentSnapshot<Row>,
): RowEntry<Row> {
  return { id: document.id, row: document.data() };
}

function restrictToRange<Row>(
  baseQuery: Query<Row>,
  sortOrders: readonly SortOrder<Row>[],
  range: RowRange<Row>,
): Query<Row> {
  function toCursor({ id, row }: RowEntry<Row>) {
    return [...sortOrders.map(([field]) => row[field]), id];
  }
  const constraints = [
    range.startAfter && startAfter(...toCursor(range.startAfter)),
    range.endAt && endAt(...toCursor(range.endAt)),
    limit(range.limit),
  ];
  return query(baseQuery, ...constraints.filter(isPresent));
}

/** `onChange` is called when rows change after a listener's first snapshot. */
export function createRowSource<Row>(
  baseQuery: Query<Row>,
  sortOrders: readonly SortOrder<Row>[],
  onChange?: () => void,
): RowSource<Row> {
  return (range, observer) => {
    // Applying only the changes keeps the identity of the other rows, so their views don't render again.
    const entries: RowEntry<Row>[] = [];
    let hasEmitted = false;
    return onSnapshot(
      restrictToRange(baseQuery, sortOrders, range),
      { includeMetadataChanges: true },
      snapshot => {
        const changes = snapshot.docChanges();
        if (hasEmitted && changes.length > 0) {
          onChange?.();
        }
        for (const change of changes) {
          if (change.type !== 'added') {
            entries.splice(change.oldIndex, 1);
          }
          if (change.type !== 'removed') {
            entries.splice(change.newIndex, 0, toRowEntry(change.doc));
          }
        }
        // A snapshot from the SDK's cache may lack rows.
        if (!snapshot.metadata.fromCache) {
          hasEmitted = true;
          observer.onData([...entries]);
        }
      },
      error => observer.onError(toDomainError(error)),
    );
  };
}
