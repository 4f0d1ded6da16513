import {
  getCountFromServer,
  getDocsFromServer,
  limit,
  query,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { sumBy } from '../../domain/common/arrays';
import { toDomainError } from '../api/toDomainError';
import type { ListQuery } from './ListQuery';
import type { Observer, Unsubscribe } from './Observer';
import {
  buildQueries,
  createRowSource,
  toRowEntry,
} from './paging/firestoreQueries';
import { createComparator, mergeEntries } from './paging/ordering';
import { PagedList, type LoadedRows } from './paging/PagedList';

async function runQueries<Row, Result>(
  queries: Query<Row>[],
  maxCount: number,
  runQuery: (limitedQuery: Query<Row>) => Promise<Result>,
): Promise<Result[]> {
  try {
    return await Promise.all(
      queries.map(baseQuery => runQuery(query(baseQuery, limit(maxCount)))),
    );
  } catch (error) {
    throw toDomainError(error);
  }
}

/** Reads the first `maxCount` rows once. */
export async function listRows<Row>(
  firestore: Firestore,
  listQuery: ListQuery<Row>,
  maxCount: number,
): Promise<Row[]> {
  const queries = buildQueries(firestore, listQuery);
  const snapshots = await runQueries(queries, maxCount, limitedQuery =>
    getDocsFromServer(limitedQuery),
  );
  return mergeEntries(
    snapshots.flatMap(snapshot => snapshot.docs.map(toRowEntry)),
    createComparator<Row>(listQuery.orderBy),
  )
    .slice(0, maxCount)
    .map(entry => entry.row);
}

/**
 * Counts rows up to `maxCount`, for one billed read a query and thousand rows.
 * A row that matches two `anyOf` branches counts twice.
 */
export async function countRows<Row>(
  firestore: Firestore,
  listQuery: ListQuery<Row>,
  maxCount: number,
): Promise<number> {
  const queries = buildQueries(firestore, listQuery, { avoidsOverlap: true });
  const snapshots = await runQueries(queries, maxCount, getCountFromServer);
  const total = sumBy(snapshots, snapshot => snapshot.data().count);
  return Math.min(total, maxCount);
}

function createSources<Row>(
  firestore: Firestore,
  listQuery: ListQuery<Row>,
  onChange?: () => void,
) {
  return buildQueries(firestore, listQuery).map(baseQuery =>
    createRowSource<Row>(baseQuery, listQuery.orderBy, onChange),
  );
}

/** Starts a live list, which the caller must close. `onChange` reports changes to loaded rows, not new pages. */
export function watchRows<Row>(
  firestore: Firestore,
  listQuery: ListQuery<Row>,
  pageSize: number,
  observer: Observer<LoadedRows<Row>> & { onChange?(): void },
): PagedList<Row> {
  const sources = createSources(firestore, listQuery, observer.onChange);
  const compare = createComparator<Row>(listQuery.orderBy);
  return new PagedList({ sources, compare, pageSize }, observer);
}

/** Calls `onChange` whenever the first row of one of the list's Firestore queries changes. */
export function watchFirstRows<Row>(
  firestore: Firestore,
  listQuery: ListQuery<Row>,
  onChange: () => void,
): Unsubscribe {
  const subscriptions = createSources(firestore, listQuery, onChange).map(
    source =>
      source(
        { startAfter: null, endAt: null, limit: 1 },
        { onData: () => undefined, onError: onChange },
      ),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
