import { SITES, type Site } from '../../../domain/organisation/Site';
import type { Filter } from '../ListQuery';
import {
  fitsOneQuery,
  listTokenFilters,
  matchesSearch,
  type NameSearch,
} from './nameSearch';

export interface SiteScope {
  /** Limits the list to these sites. */
  siteIds?: readonly string[];
  includesInactive?: boolean;
}

export function buildSiteSearch(
  { siteIds, includesInactive }: SiteScope,
  searchText: string,
): NameSearch<Site> {
  const filters: Filter<Site>[] = [...listTokenFilters(searchText)];
  if (fitsOneQuery(siteIds)) {
    filters.push(['id', 'in', siteIds]);
  }
  return {
    listQuery: { collection: SITES, filters, orderBy: [['sortName', 'asc']] },
    isMatch: site =>
      (site.active || Boolean(includesInactive)) &&
      (siteIds?.includes(site.id) ?? true) &&
      matchesSearch(site, searchText),
  };
}
