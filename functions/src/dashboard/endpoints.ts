import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { getDateInTimeZone } from '../../../domain/common/calendar';
import { buildDashboard } from '../../../domain/dashboard/buildDashboard';
import {
  getDashboardContract,
  listFigureMailContract,
} from '../../../domain/dashboard/contracts';
import {
  pruneCounters,
  UNIT_STATISTICS,
  type UnitStatistics,
} from '../../../domain/dashboard/UnitStatistics';
import { DASHBOARD_ROLES } from '../../../domain/organisation/User';
import { getCollection } from '../runtime/collections';
import {
  defineCallable,
  defineSchedule,
  type Endpoint,
} from '../runtime/Endpoint';
import { scanPage } from '../search/scanPage';
import { buildFigureScan } from './buildFigureScan';
import { listScopeFilters } from './listScopeFilters';

const getDashboard = defineCallable(
  getDashboardContract,
  { roles: DASHBOARD_ROLES },
  async (context, { unitId }) => {
    const collection = getCollection(context.firestore, UNIT_STATISTICS);
    const snapshots = await Promise.all(
      listScopeFilters(context.caller, unitId).map(filter =>
        collection.where(filter).get(),
      ),
    );
    const statisticsById = new Map(
      snapshots
        .flatMap(snapshot => snapshot.docs)
        .map(document => [document.id, document.data()]),
    );
    return buildDashboard(context, [...statisticsById.values()], unitId);
  },
);

const listFigureMail = defineCallable(
  listFigureMailContract,
  { roles: DASHBOARD_ROLES },
  (context, { figure, scope, cursor }) =>
    scanPage(context, buildFigureScan(context, figure, scope), cursor),
);

async function pruneDocument(
  document: QueryDocumentSnapshot<UnitStatistics>,
  now: number,
): Promise<void> {
  const { counters, timeZone } = document.data();
  const today = getDateInTimeZone(now, timeZone);
  const prunedCounters = {
    normal: pruneCounters(counters.normal ?? {}, today),
    restricted: pruneCounters(counters.restricted ?? {}, today),
  };
  if (!isDeepStrictEqual(counters, prunedCounters)) {
    await document.ref.update(
      { counters: prunedCounters },
      { lastUpdateTime: document.updateTime },
    );
  }
}

const pruneStatistics = defineSchedule(
  { name: 'pruneStatistics', schedule: '30 2 * * 0', profile: 'transfer' },
  async ({ firestore, now }) => {
    const { docs } = await getCollection(firestore, UNIT_STATISTICS).get();
    // A rejected update means that mail moved meanwhile. The next run prunes that document.
    await Promise.allSettled(
      docs.map(document => pruneDocument(document, now)),
    );
  },
);

export const dashboardEndpoints: Endpoint[] = [
  getDashboard,
  listFigureMail,
  pruneStatistics,
];
