import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Firestore,
} from 'firebase/firestore';
import type { Searchable } from '../../../domain/organisation/Searchable';
import { buildWordTokens } from '../../../domain/search/tokens';
import { toDomainError } from '../../api/toDomainError';
import type { Filter, ListQuery } from '../ListQuery';
import { buildQueries } from '../paging/firestoreQueries';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';

export const NAME_PAGE_SIZE = 20;

export type NamedRow = Searchable & { id: string };

/** A list in name order that takes one Firestore query. `isMatch` checks what that query can't. */
export interface NameSearch<Row extends NamedRow> {
  listQuery: ListQuery<Row>;
  isMatch(row: Row): boolean;
}

export type NameCursor = readonly [sortName: string, id: string];

export interface NamePage<Item, Cursor = NameCursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** The longest word, which narrows the query most. An address's domain is left out: colleagues share it. */
export function getQueryToken(searchText: string): string {
  const [localPart] = searchText.split('@');
  return buildWordTokens(localPart || searchText).reduce(
    (longest, token) => (token.length > longest.length ? token : longest),
    '',
  );
}

export function matchesSearch(row: Searchable, searchText: string): boolean {
  return buildWordTokens(searchText).every(token =>
    row.nameTokens.includes(token),
  );
}

export function listTokenFilters(searchText: string): Filter<Searchable>[] {
  const token = getQueryToken(searchText);
  return token ? [['nameTokens', 'array-contains', token]] : [];
}

/** Longer lists of values are left to `isMatch`, so that a page still costs one query. */
export function fitsOneQuery(
  values: readonly string[] | undefined,
): values is readonly string[] {
  return values !== undefined && values.length <= MAX_DISJUNCTION_COUNT;
}

export async function readNamePage<Row extends NamedRow>(
  firestore: Firestore,
  search: NameSearch<Row>,
  cursor: NameCursor | null,
  pageSize = NAME_PAGE_SIZE,
): Promise<NamePage<Row>> {
  const [baseQuery] = buildQueries(firestore, search.listQuery);
  if (!baseQuery) {
    return { items: [], nextCursor: null };
  }
  const pageQuery = query(baseQuery, limit(pageSize));
  try {
    const { docs } = await getDocsFromServer(
      cursor ? query(pageQuery, startAfter(...cursor)) : pageQuery,
    );
    const rows = docs.map(document => document.data());
    const lastOfFullPage = rows[pageSize - 1];
    return {
      items: rows.filter(search.isMatch),
      nextCursor: lastOfFullPage
        ? [lastOfFullPage.sortName, lastOfFullPage.id]
        : null,
    };
  } catch (error) {
    throw toDomainError(error);
  }
}
