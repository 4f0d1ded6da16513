import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { MINUTE_MS } from '../../../domain/common/calendar';
import {
  DomainError,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import { SITES } from '../../../domain/organisation/Site';
import type { Unit } from '../../../domain/organisation/Unit';
import { hasRole } from '../../../domain/organisation/User';
import { useFirestore } from '../../context/FirebaseContext';
import { useSession } from '../../context/SessionContext';
import { findDocument } from '../../repositories/firestore';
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
  type UnitChoice,
} from '../../repositories/organisation/unitCache';
import {
  buildUnitSearch,
  type UnitScope,
} from '../../repositories/organisation/unitRepository';
import { useIsOnline } from '../useIsOnline';
import { useStableValue } from '../useStableValue';

const SITE_STALE_TIME_MS = 10 * MINUTE_MS;

function useAddSiteNames(siteIds: UnitScope['siteIds']) {
  const firestore = useFirestore();
  const queryClient = useQueryClient();
  const hasOneSite = siteIds?.length === 1;
  return useCallback(
    (units: Unit[]): Promise<UnitChoice[]> => {
      async function findSiteName(siteId: string) {
        const site = await queryClient.fetchQuery({
          queryKey: [SITES.name, siteId],
          queryFn: () => findDocument(firestore, SITES, siteId),
          staleTime: SITE_STALE_TIME_MS,
        });
        return site?.name ?? null;
      }
      return Promise.all(
        units.map(async unit => ({
          ...unit,
          siteName: hasOneSite ? null : await findSiteName(unit.siteId),
        })),
      );
    },
    [firestore, queryClient, hasOneSite],
  );
}

/** Returns a page loader. Without a connection it searches the units cached on the device. */
export function useUnitChoices(scope: UnitScope) {
  const firestore = useFirestore();
  const { cache } = useSession();
  const isOnline = useIsOnline();
  const addSiteNames = useAddSiteNames(scope.siteIds);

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
  ): Promise<NamePage<UnitChoice>> => {
    const search = buildUnitSearch(scope, searchText);
    if (!isOnline && !cursor) {
      return searchCache(search);
    }
    try {
      const page = await readNamePage(firestore, search, cursor);
      const items = await addSiteNames(page.items);
      addCachedUnits(cache, items);
      return { ...page, items };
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
  const addSiteNames = useAddSiteNames(siteIds);
  const isEnabled = useIsOnline() && hasRole(user, 'clerk');
  useEffect(() => {
    if (isEnabled) {
      // After a failure the previous copy stays, and the next connection tries again.
      refreshCachedUnits(firestore, cache, siteIds, addSiteNames).catch(
        () => undefined,
      );
    }
  }, [firestore, cache, siteIds, addSiteNames, isEnabled]);
}
