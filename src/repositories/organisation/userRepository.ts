import type { Firestore } from 'firebase/firestore';
import { USERS, type User } from '../../../domain/organisation/User';
import { getSiteToken } from '../../../domain/organisation/userSearch';
import type { Filter } from '../ListQuery';
import {
  fitsOneQuery,
  getQueryToken,
  listTokenFilters,
  matchesSearch,
  readNamePage,
  type NameCursor,
  type NamePage,
  type NameSearch,
} from './nameSearch';

export interface UserScope {
  /** Limits the list to those who handle mail at this site, which leaves out employees. */
  siteId?: string | null;
  /** The members of this unit come first, until a search is typed. */
  preferredUnitId?: string | null;
}

/** `members` pages through the preferred unit, and `others` through everyone else. */
export interface UserCursor {
  phase: 'members' | 'others';
  after: NameCursor | null;
}

function buildSearch(
  filters: Filter<User>[],
  isMatch: (user: User) => boolean,
): NameSearch<User> {
  return {
    listQuery: { collection: USERS, filters, orderBy: [['sortName', 'asc']] },
    isMatch,
  };
}

/** The users of an admin's sites, inactive ones included. */
export function buildUserListSearch(
  siteIds: readonly string[],
  searchText: string,
): NameSearch<User> {
  const filters: Filter<User>[] = [...listTokenFilters(searchText)];
  if (filters.length === 0 && fitsOneQuery(siteIds)) {
    filters.push(['siteIds', 'array-contains-any', siteIds]);
  }
  return buildSearch(
    filters,
    user =>
      user.siteIds.some(id => siteIds.includes(id)) &&
      matchesSearch(user, searchText),
  );
}

function listPickerFilters(
  siteId: UserScope['siteId'],
  searchText: string,
): Filter<User>[] {
  return siteId
    ? [
        [
          'nameTokens',
          'array-contains',
          getSiteToken(siteId, getQueryToken(searchText)),
        ],
      ]
    : listTokenFilters(searchText);
}

/** The two parts of a picker's list. `members` is null when no unit comes first. */
export function buildUserChoiceSearches(
  { siteId, preferredUnitId }: UserScope,
  searchText: string,
) {
  const filters = listPickerFilters(siteId, searchText);
  const unitId = searchText ? null : preferredUnitId;
  return {
    members: unitId
      ? buildSearch([...filters, ['unitId', '==', unitId]], user => user.active)
      : null,
    others: buildSearch(
      filters,
      user =>
        user.active &&
        (!unitId || user.unitId !== unitId) &&
        matchesSearch(user, searchText),
    ),
  };
}

/** One page of active users for a picker. */
export async function readUserChoices(
  firestore: Firestore,
  scope: UserScope,
  searchText: string,
  cursor: UserCursor | null,
): Promise<NamePage<User, UserCursor>> {
  const searches = buildUserChoiceSearches(scope, searchText);
  let members: User[] = [];
  if (searches.members && cursor?.phase !== 'others') {
    const page = await readNamePage(
      firestore,
      searches.members,
      cursor?.after ?? null,
    );
    if (page.nextCursor) {
      return {
        items: page.items,
        nextCursor: { phase: 'members', after: page.nextCursor },
      };
    }
    members = page.items;
  }
  const page = await readNamePage(
    firestore,
    searches.others,
    cursor?.phase === 'others' ? cursor.after : null,
  );
  return {
    items: [...members, ...page.items],
    nextCursor: page.nextCursor && { phase: 'others', after: page.nextCursor },
  };
}
