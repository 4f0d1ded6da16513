import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../../domain/mail/MailSummary';
import type { Filter } from '../../../src/repositories/ListQuery';
import {
  planQueries,
  type PlanOptions,
} from '../../../src/repositories/paging/planQueries';

function buildValues(prefix: string, length: number): string[] {
  return Array.from({ length }, (_, index) => `${prefix}${index}`);
}

function planInbox(
  siteCount: number,
  keyCount: number,
  equalityCount = 0,
  options?: PlanOptions,
) {
  const filters: Filter<MailSummary>[] = [
    ['siteId', 'in', buildValues('site', siteCount)],
    ['waitingFor', 'array-contains-any', buildValues('key', keyCount)],
    ...Array<Filter<MailSummary>>(equalityCount).fill([
      'priority',
      '==',
      'urgent',
    ]),
  ];
  return planQueries(
    { collection: MAIL_SUMMARIES, filters, orderBy: [['updatedAt', 'desc']] },
    options,
  );
}

function listDisjunctions([
  keyFilter,
  siteFilter,
]: Filter<MailSummary>[]): string[] {
  const keys = [keyFilter?.[2]].flat();
  return [siteFilter?.[2]]
    .flat()
    .flatMap(site => keys.map(key => `${site}/${key}`));
}

const sizesArbitrary = fc.tuple(
  fc.integer({ min: 1, max: 60 }),
  fc.integer({ min: 1, max: 40 }),
  fc.nat(4),
);
const PARAMETERS = { seed: 30, numRuns: 50 };

test('a plan covers each pair of site and key exactly once', () => {
  fc.assert(
    fc.property(sizesArbitrary, ([siteCount, keyCount, equalityCount]) => {
      const disjunctions = planInbox(
        siteCount,
        keyCount,
        equalityCount,
      ).flatMap(listDisjunctions);
      expect(disjunctions).toHaveLength(siteCount * keyCount);
      expect(new Set(disjunctions).size).toBe(siteCount * keyCount);
    }),
    PARAMETERS,
  );
});

test('each query has at most 30 disjunctions and 100 components', () => {
  const sortOrderCount = 2;
  fc.assert(
    fc.property(sizesArbitrary, sizes => {
      for (const filters of planInbox(...sizes)) {
        const disjunctionCount = listDisjunctions(filters).length;
        expect(disjunctionCount).toBeLessThanOrEqual(30);
        expect(
          disjunctionCount * filters.length + sortOrderCount,
        ).toBeLessThanOrEqual(100);
      }
    }),
    PARAMETERS,
  );
});

test.each([
  [10, 3, 1],
  [40, 2, 3],
  [40, 3, 4],
  [1, 31, 2],
  [0, 3, 0],
  [3, 0, 0],
])(
  '%i sites and %i keys take %i queries',
  (siteCount, keyCount, expectedCount) => {
    expect(planInbox(siteCount, keyCount)).toHaveLength(expectedCount);
  },
);

test('a plan for counting keeps the keys together, so no row matches two queries', () => {
  const plan = planInbox(2, 16, 0, { avoidsOverlap: true });
  expect(plan.map(filters => filters[0]?.[2])).toEqual([
    buildValues('key', 16),
    buildValues('key', 16),
  ]);
});
