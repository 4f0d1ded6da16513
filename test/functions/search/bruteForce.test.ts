import { describe, expect, test } from 'vitest';
import { seedMail } from '../../../dev/backend/seedMail';
import { SeededRandom } from '../../../dev/SeededRandom';
import { sumBy } from '../../../domain/common/arrays';
import {
  addCalendarDays,
  countDaysBetween,
  DAY_MS,
  getDateInTimeZone,
} from '../../../domain/common/calendar';
import {
  getDashboardContract,
  listFigureMailContract,
  type Figure,
  type FigureScope,
} from '../../../domain/dashboard/contracts';
import { changeMail } from '../../../domain/mail/MailChange';
import {
  DIRECTIONS,
  MAIL_ITEMS,
  MAIL_STATUSES,
  type MailItem,
} from '../../../domain/mail/MailItem';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import {
  searchMailContract,
  type ResultPage,
  type SearchCriteria,
} from '../../../domain/search/contracts';
import { updateMailItem } from '../../../functions/src/mail/mailStore';
import { createWorkContext } from '../../../functions/src/runtime/Services';
import { setUpEmptyBackend } from '../../support/setUpBackend';
import { buildRandomMinistry, NOW, VOCABULARY } from './randomMinistry';

const random = new SeededRandom(7);
const backend = await setUpEmptyBackend({ triggersJobs: false });
const ministry = buildRandomMinistry(random, 200);
backend.clock.freezeTime(NOW);
await backend.putDocuments(SITES, ministry.sites);
await backend.putDocuments(UNITS, ministry.units);
await backend.putDocuments(USERS, ministry.users);
await seedMail(backend, ministry.items);

// Some items take the unit and state of another, so that the counters are adjusted as well as created.
for (const { id } of ministry.items.slice(0, 40)) {
  const {
    status,
    closedAt,
    confidentiality,
    siteId,
    timeZone,
    ownerUnitId,
    unitPath,
  } = random.pickItem(ministry.items);
  const patch = {
    status,
    closedAt: closedAt && NOW,
    confidentiality,
    siteId,
    timeZone,
    ownerUnitId,
    unitPath,
  };
  await updateMailItem(createWorkContext(backend.services), id, ({ item }) => [
    changeMail({ caller: null, now: NOW }, item, patch, {
      action: 'reorganise',
    }),
  ]);
}
await backend.runSchedule('pruneStatistics');
const items = await backend.listDocuments(MAIL_ITEMS);

const getLocalDate = (item: MailItem, instant: number) =>
  getDateInTimeZone(instant, item.timeZone);

function isOverseen(user: User, item: MailItem): boolean {
  const unitIds =
    item.confidentiality === 'normal' ? item.unitPath : [item.ownerUnitId];
  return (
    user.siteIds.includes(item.siteId) &&
    (user.role === 'admin' ||
      unitIds.some(id => user.managedUnitIds.includes(id)))
  );
}

function isReadable(user: User, item: MailItem): boolean {
  const isInvolved =
    item.confidentiality === 'restricted'
      ? item.assigneeId === user.id
      : user.role === 'clerk' ||
        item.participantIds.includes(user.id) ||
        (user.role === 'processor' && user.unitId === item.ownerUnitId);
  return (
    isOverseen(user, item) || (user.siteIds.includes(item.siteId) && isInvolved)
  );
}

function matchesCriteria(item: MailItem, criteria: SearchCriteria): boolean {
  const receivedDate = getLocalDate(
    ministry.items.find(({ id }) => id === item.id) ?? item,
    item.receivedAt,
  );
  const matchesWord = (word: string) =>
    word === item.body ||
    `${item.reference} ${item.subject}`
      .toLowerCase()
      .split(/[- ]/)
      .some(headingWord => headingWord.startsWith(word));
  return (
    criteria.text.split(' ').every(matchesWord) &&
    receivedDate >= (criteria.fromDate ?? receivedDate) &&
    receivedDate <= (criteria.toDate ?? receivedDate) &&
    item.direction === (criteria.direction ?? item.direction) &&
    (criteria.status
      ? item.status === criteria.status
      : criteria.includesArchived || item.status !== 'archived') &&
    item.unitPath.includes(criteria.unitId ?? item.ownerUnitId)
  );
}

function drawCriteria(): SearchCriteria {
  const drawOptional = <Value>(value: Value) =>
    random.drawChance(0.3) ? value : null;
  const words = Array.from({ length: random.drawIndex(3) }, () =>
    random.pickItem(VOCABULARY).slice(0, random.pickItem([2, 20])),
  );
  return {
    text: words.join(' '),
    fromDate: drawOptional(addCalendarDays('2026-04-20', random.drawIndex(25))),
    toDate: drawOptional(addCalendarDays('2026-05-20', random.drawIndex(25))),
    direction: drawOptional(random.pickItem(DIRECTIONS)),
    status: drawOptional(random.pickItem(MAIL_STATUSES)),
    unitId: drawOptional(random.pickItem(ministry.units.slice(0, 6)).id),
    includesArchived: random.drawChance(0.5),
  };
}

function isCounted(item: MailItem, figure: Figure): boolean {
  const today = getLocalDate(item, NOW);
  switch (figure.kind) {
    case 'status':
      return item.status === figure.status;
    case 'overdue':
      return item.closedAt === null && String(item.dueDate) < today;
    case 'recentlyClosed':
      return (
        item.closedAt !== null &&
        countDaysBetween(getLocalDate(item, item.closedAt), today) < 30
      );
    case 'week': {
      const dayIndex = countDaysBetween(
        figure.startDate,
        getLocalDate(item, item.receivedAt),
      );
      return (
        item.direction === figure.direction && dayIndex >= 0 && dayIndex < 7
      );
    }
  }
}

async function listAllRows<Row>(
  loadPage: (cursor: string | null) => Promise<ResultPage<Row>>,
  cursor: string | null = null,
): Promise<Row[]> {
  const { rows, nextCursor } = await loadPage(cursor);
  return nextCursor
    ? [...rows, ...(await listAllRows(loadPage, nextCursor))]
    : rows;
}

const listSortedIds = (rows: { id: string }[]) =>
  rows.map(row => row.id).sort();

test.each(ministry.users)(
  'search equals brute force for a $role of $siteIds.length sites',
  async user => {
    for (const criteria of Array.from({ length: 6 }, drawCriteria)) {
      const hits = await listAllRows(cursor =>
        backend.call(user, searchMailContract, { criteria, cursor }),
      );
      const expectedItems = items.filter(
        item => isReadable(user, item) && matchesCriteria(item, criteria),
      );
      expect(
        listSortedIds(hits.map(hit => hit.summary)),
        JSON.stringify(criteria),
      ).toEqual(listSortedIds(expectedItems));
    }
  },
);

describe.each(
  ministry.users.filter(({ role }) => role === 'admin' || role === 'manager'),
)('the dashboard of a $role of $siteIds.length sites', user => {
  const WHOLE_SCOPE = { unitId: null, includesSubUnits: true };

  function listExpectedItems(
    figure: Figure,
    { unitId, includesSubUnits }: FigureScope = WHOLE_SCOPE,
  ): MailItem[] {
    const isInScope = (item: MailItem) =>
      !unitId ||
      (includesSubUnits ? item.unitPath : [item.ownerUnitId]).includes(unitId);
    return items.filter(
      item =>
        isOverseen(user, item) && isInScope(item) && isCounted(item, figure),
    );
  }

  test('has the figures of a brute-force count', async () => {
    const dashboard = await backend.call(user, getDashboardContract, {});
    const closedItems = listExpectedItems({ kind: 'recentlyClosed' });
    const closingDays =
      sumBy(closedItems, item => Number(item.closedAt) - item.receivedAt) /
      DAY_MS;
    expect(dashboard).toEqual({
      statusCounts: MAIL_STATUSES.map(status => ({
        status,
        count: listExpectedItems({ kind: 'status', status }).length,
      })),
      overdueCount: listExpectedItems({ kind: 'overdue' }).length,
      overdueByUnit: dashboard.overdueByUnit.map(row => ({
        ...row,
        overdueCount: listExpectedItems({ kind: 'overdue' }, row).length,
      })),
      recentlyClosedCount: closedItems.length,
      averageDaysToClose:
        closedItems.length > 0
          ? expect.closeTo(closingDays / closedItems.length)
          : null,
      weeks: dashboard.weeks.map(({ startDate }) => ({
        startDate,
        in: listExpectedItems({ kind: 'week', direction: 'in', startDate })
          .length,
        out: listExpectedItems({ kind: 'week', direction: 'out', startDate })
          .length,
      })),
    });
    expect(sumBy(dashboard.overdueByUnit, row => row.overdueCount)).toBe(
      dashboard.overdueCount,
    );
  });

  test.each<Figure>([
    { kind: 'status', status: 'assigned' },
    { kind: 'overdue' },
    { kind: 'recentlyClosed' },
    { kind: 'week', direction: 'in', startDate: '2026-06-08' },
  ])('lists the items behind $kind', async figure => {
    const rows = await listAllRows(cursor =>
      backend.call(user, listFigureMailContract, {
        figure,
        scope: WHOLE_SCOPE,
        cursor,
      }),
    );
    expect(listSortedIds(rows)).toEqual(
      listSortedIds(listExpectedItems(figure)),
    );
  });
});
