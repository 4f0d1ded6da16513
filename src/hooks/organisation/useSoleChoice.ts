import type {
  NamedRow,
  NameSearch,
} from '../../repositories/organisation/nameSearch';
import {
  buildSiteSearch,
  type SiteScope,
} from '../../repositories/organisation/siteRepository';
import {
  buildUnitSearch,
  type UnitScope,
} from '../../repositories/organisation/unitRepository';
import { useLiveQuery } from '../useLiveQuery';

const PROBED_ROW_COUNT = 3;

export interface SoleChoice<Row> {
  /** Null unless the list has exactly one row. */
  sole: Row | null;
  isLoading: boolean;
}

function useSoleChoice<Row extends NamedRow>({
  listQuery,
  isMatch,
}: NameSearch<Row>): SoleChoice<Row> {
  const { data: rows = [], isLoading } = useLiveQuery(listQuery, {
    limit: PROBED_ROW_COUNT,
    isCached: true,
  });
  const [first = null, second] = rows.filter(isMatch);
  const isComplete = rows.length < PROBED_ROW_COUNT;
  return { sole: isComplete && !second ? first : null, isLoading };
}

export function useSoleSite(scope: SiteScope = {}) {
  return useSoleChoice(buildSiteSearch(scope, ''));
}

export function useSoleUnit(scope: UnitScope = {}) {
  return useSoleChoice(buildUnitSearch(scope, ''));
}
