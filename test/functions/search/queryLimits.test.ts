import { expect, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import { buildMailItem, seedMail } from '../../../dev/backend/seedMail';
import { USERS } from '../../../domain/organisation/User';
import {
  MAX_QUERY_WORD_COUNT,
  searchMailContract,
  type SearchCriteria,
} from '../../../domain/search/contracts';
import { READ_BUDGET } from '../../../functions/src/search/scanPage';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, units, sites } = await setUpBackend({
  triggersJobs: false,
});

const RECEIVED_AT = Date.UTC(2026, 2, 2);
const readableItem = buildMailItem(sites.hq, units.finance, 1, {
  receivedAt: RECEIVED_AT,
});
await seedMail(backend, [readableItem]);

// These queries also feed the index check, which reads the shapes that the emulator served.
test('every combination of filters finds an item that meets them all', async () => {
  const filters: Partial<SearchCriteria>[] = [
    { text: 'building permit' },
    { fromDate: '2026-03-02' },
    { toDate: '2026-03-02' },
    { direction: 'in' },
    { status: 'registered' },
    { unitId: units.root.id },
    { includesArchived: true },
  ];
  const combinations = filters.reduce<Partial<SearchCriteria>[]>(
    (subsets, filter) =>
      subsets.flatMap(subset => [subset, { ...subset, ...filter }]),
    [{}],
  );
  for (const criteria of combinations) {
    expect(
      (await backend.call(users.manager, searchMailContract, { criteria }))
        .rows,
      JSON.stringify(criteria),
    ).toHaveLength(1);
  }
});

test('a query of too many words is refused', async () => {
  const text = Array.from(
    { length: MAX_QUERY_WORD_COUNT + 1 },
    (_, index) => index,
  ).join(' ');
  expect(
    await getOutcome(
      backend.call(users.clerk, searchMailContract, { criteria: { text } }),
    ),
  ).toBe('search.tooManyWords');
});

test('a search that exhausts its read budget says so, and continues from its cursor', async () => {
  const otherSiteIds = Array.from(
    { length: 39 },
    (_, index) => `site-${index}`,
  );
  const clerk = buildUser(units.root, {
    role: 'clerk',
    siteIds: [sites.hq.id, ...otherSiteIds],
  });
  await backend.putDocuments(USERS, [clerk]);
  await seedMail(
    backend,
    Array.from({ length: READ_BUDGET + 30 }, (_, index) =>
      buildMailItem(sites.branch, units.branch, index + 1, {
        subject: 'x',
        correspondentName: 'y',
      }),
    ),
  );

  const firstPage = await backend.call(clerk, searchMailContract, {
    criteria: {},
  });
  const secondPage = await backend.call(clerk, searchMailContract, {
    criteria: {},
    cursor: firstPage.nextCursor,
  });

  expect(firstPage).toMatchObject({ rows: [], isBudgetExhausted: true });
  expect(secondPage).toMatchObject({
    rows: [{ summary: { id: readableItem.id } }],
    isBudgetExhausted: false,
  });
});
