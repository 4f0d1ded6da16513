import { isPresent, removeDuplicates, sumBy } from '../common/arrays';
import {
  DAY_MS,
  getDateInTimeZone,
  type CalendarDate,
} from '../common/calendar';
import { CONFIDENTIALITIES, MAIL_STATUSES } from '../mail/MailItem';
import type { CommandContext } from '../mail/moves/MoveContext';
import type { Directory } from '../organisation/Directory';
import type { Dashboard, Figure, UnitOverdue } from './contracts';
import {
  countFigure,
  isInScope,
  isOverseenBy,
  sumClosingWindow,
  type MailGroup,
} from './figures';
import {
  listChartWeeks,
  type Counters,
  type UnitStatistics,
} from './UnitStatistics';

interface CountedGroup extends MailGroup {
  counters: Counters;
  today: CalendarDate;
}

function toCountedGroups(
  statistics: UnitStatistics,
  now: number,
): CountedGroup[] {
  const today = getDateInTimeZone(now, statistics.timeZone);
  return CONFIDENTIALITIES.map(confidentiality => ({
    ...statistics,
    confidentiality,
    today,
    counters: statistics.counters[confidentiality] ?? {},
  })).filter(({ counters }) =>
    Object.values(counters).some(count => count > 0),
  );
}

function countGroups(groups: CountedGroup[], figure: Figure): number {
  return sumBy(groups, group =>
    countFigure(group.counters, figure, group.today),
  );
}

/** The number of leading units that all of `unitPaths` share. */
function getSharedDepth(unitPaths: string[][]): number {
  const [firstPath = []] = unitPaths;
  const differingIndex = firstPath.findIndex((unitId, index) =>
    unitPaths.some(path => path[index] !== unitId),
  );
  return differingIndex < 0 ? firstPath.length : differingIndex;
}

/** One row for each branch where the tree first divides, and one for the mail of the unit at the fork. */
async function listOverdueByUnit(
  directory: Directory,
  groups: CountedGroup[],
): Promise<UnitOverdue[]> {
  const depth = getSharedDepth(groups.map(group => group.unitPath));
  const branchIds = removeDuplicates(
    groups.map(group => group.unitPath[depth]).filter(isPresent),
  );
  const forkGroup = groups.find(group => group.unitPath.length === depth);
  const scopes = [
    ...(forkGroup
      ? [{ unitId: forkGroup.ownerUnitId, includesSubUnits: false }]
      : []),
    ...branchIds.map(unitId => ({ unitId, includesSubUnits: true })),
  ];
  const rows = await Promise.all(
    scopes.map(async scope => {
      const scopeGroups = groups.filter(group => isInScope(group, scope));
      return {
        ...scope,
        unitName: (await directory.getUnit(scope.unitId)).name,
        overdueCount: countGroups(scopeGroups, { kind: 'overdue' }),
        hasSubUnits: scopeGroups.some(
          group => group.ownerUnitId !== scope.unitId,
        ),
      };
    }),
  );
  return rows.sort(
    (first, second) =>
      second.overdueCount - first.overdueCount ||
      first.unitName.localeCompare(second.unitName),
  );
}

/** `statistics` must hold every unit in scope, and may hold others. */
export async function buildDashboard(
  { caller, directory, now }: CommandContext,
  statistics: UnitStatistics[],
  unitId: string | null,
): Promise<Dashboard> {
  const groups = statistics
    .flatMap(unitStatistics => toCountedGroups(unitStatistics, now))
    .filter(
      group =>
        isOverseenBy(caller, group) &&
        isInScope(group, { unitId, includesSubUnits: true }),
    );
  const recentlyClosedCount = countGroups(groups, { kind: 'recentlyClosed' });
  const closingMs = sumBy(groups, group =>
    sumClosingWindow(group.counters, 'closingMs', group.today),
  );
  const latestToday =
    groups
      .map(group => group.today)
      .sort()
      .at(-1) ?? getDateInTimeZone(now, 'UTC');
  return {
    statusCounts: MAIL_STATUSES.map(status => ({
      status,
      count: countGroups(groups, { kind: 'status', status }),
    })),
    overdueCount: countGroups(groups, { kind: 'overdue' }),
    overdueByUnit: await listOverdueByUnit(directory, groups),
    recentlyClosedCount,
    averageDaysToClose:
      recentlyClosedCount > 0 ? closingMs / recentlyClosedCount / DAY_MS : null,
    weeks: listChartWeeks(latestToday).map(startDate => ({
      startDate,
      in: countGroups(groups, { kind: 'week', direction: 'in', startDate }),
      out: countGroups(groups, { kind: 'week', direction: 'out', startDate }),
    })),
  };
}
