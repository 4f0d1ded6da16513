import { useEffect } from 'react';
import {
  DomainError,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import type { Unit } from '../../../domain/organisation/Unit';
import { hasRole } from '../../../domain/organisation/User';
import { useFirestore } from '../../context/FirebaseContext';
import { useSession } from '../../context/SessionContext';
import {
  readNamePage,
  type NameCursor,
  type NamePage,
  type NameSearch,
} from '../../repositories/organisation/nameSearch';
import {
  addCachedUnits,
  readCachedUnits,
  refreshCachedUnits,
} from '../../repositories/organisation/unitCache';
import {
  buildUnitSearch,
  type UnitScope,
} from '../../repositories/organisation/unitRepository';
import { useIsOnline } from '../useIsOnline';
import { useStableValue } from '../useStableValue';

/** Returns a page loader. Without a connection it searches the units cached on the device. */
export function useUnitChoices(scope: UnitScope) {
  const firestore = useFirestore();
  const { cache } = useSession();
  const isOnline = useIsOnline();

  async function searchCache(search: NameSearch<Unit>) {
    const units = await readCachedUnits(cache);
    if (units.length === 0) {
      throw new DomainError('common.unavailable');
    }
    const items = units
      .filter(search.isMatch)
      .sort((a, b) => (a.sortName < b.sortName ? -1 : 1));
    return { items, nextCursor: null };
  }

  return async (
    searchText: string,
    cursor: NameCursor | null,
  ): Promise<NamePage<Unit>> => {
    const search = buildUnitSearch(scope, searchText);
    if (!isOnline && !cursor) {
      return searchCache(search);
    }
    try {
      const page = await readNamePage(firestore, search, cursor);
      addCachedUnits(cache, page.items);
      return page;
    } catch (error) {
      if (cursor || toErrorDetails(error).code !== 'common.unavailable') {
        throw error;
      }
      return searchCache(search);
    }
  };
}

/** Caches a clerk's units in the background, so that the first offline registration can name one. */
export function useUnitCacheRefresh(): void {
  const firestore = useFirestore();
  const { user, cache } = useSession();
  const siteIds = useStableValue(user.siteIds);
  const isEnabled = useIsOnline() && hasRole(user, 'clerk');
  useEffect(() => {
    if (isEnabled) {
      // After a failure the previous copy stays, and the next connection tries again.
      refreshCachedUnits(firestore, cache, siteIds).catch(() => undefined);
    }
  }, [firestore, cache, siteIds, isEnabled]);
}
