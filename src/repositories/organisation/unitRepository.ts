import { UNITS, type Unit } from '../../../domain/organisation/Unit';
import type { Filter } from '../ListQuery';
import {
  fitsOneQuery,
  listTokenFilters,
  matchesSearch,
  type NameSearch,
} from './nameSearch';

export interface UnitScope {
  /** Limits the list to the units of these sites. */
  siteIds?: readonly string[];
  includesRetired?: boolean;
}

export function buildUnitSearch(
  { siteIds, includesRetired }: UnitScope,
  searchText: string,
): NameSearch<Unit> {
  const filters: Filter<Unit>[] = [...listTokenFilters(searchText)];
  if (!includesRetired) {
    filters.push(['active', '==', true]);
  }
  if (fitsOneQuery(siteIds)) {
    filters.push(['siteId', 'in', siteIds]);
  }
  return {
    listQuery: { collection: UNITS, filters, orderBy: [['sortName', 'asc']] },
    isMatch: unit =>
      (unit.active || Boolean(includesRetired)) &&
      (siteIds?.includes(unit.siteId) ?? true) &&
      matchesSearch(unit, searchText),
  };
}

/** The root units when `parentUnitId` is null. */
export function buildChildUnitSearch(
  parentUnitId: string | null,
): NameSearch<Unit> {
  return {
    listQuery: {
      collection: UNITS,
      filters: [['parentUnitId', '==', parentUnitId]],
      orderBy: [['sortName', 'asc']],
    },
    isMatch: () => true,
  };
}
