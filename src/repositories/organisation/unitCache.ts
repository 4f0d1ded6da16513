import type { Firestore } from 'firebase/firestore';
import { DAY_MS } from '../../../domain/common/calendar';
import type { Unit } from '../../../domain/organisation/Unit';
import type { DeviceCache } from '../DeviceCache';
import { readNamePage } from './nameSearch';
import { buildUnitSearch } from './unitRepository';

const UNITS_CACHE_KEY = 'unitChoices';
const REFRESH_CACHE_KEY = 'unitChoicesRefresh';
/** Keeps the value under the cache's size limit. */
const MAX_CACHED_UNIT_COUNT = 250;

export async function readCachedUnits(cache: DeviceCache): Promise<Unit[]> {
  return (await cache.readValue<Unit[]>(UNITS_CACHE_KEY))?.data ?? [];
}

/** Keeps the most recently seen units, so that mail can be registered offline. */
export async function addCachedUnits(
  cache: DeviceCache,
  units: Unit[],
): Promise<void> {
  const unitIds = new Set(units.map(unit => unit.id));
  const otherUnits = (await readCachedUnits(cache)).filter(
    unit => !unitIds.has(unit.id),
  );
  await cache.writeValue(
    UNITS_CACHE_KEY,
    [...units, ...otherUnits].slice(0, MAX_CACHED_UNIT_COUNT),
  );
}

/** Replaces the cached units with those of `siteIds`, at most once a day. */
export async function refreshCachedUnits(
  firestore: Firestore,
  cache: DeviceCache,
  siteIds: readonly string[],
): Promise<void> {
  const lastRefresh = await cache.readValue<string>(REFRESH_CACHE_KEY);
  if (
    lastRefresh?.data === siteIds.join() &&
    Date.now() - lastRefresh.savedAt < DAY_MS
  ) {
    return;
  }
  const { items } = await readNamePage(
    firestore,
    buildUnitSearch({ siteIds }, ''),
    null,
    MAX_CACHED_UNIT_COUNT,
  );
  await cache.writeValue(UNITS_CACHE_KEY, items);
  await cache.writeValue(REFRESH_CACHE_KEY, siteIds.join());
}
