import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../../src/repositories/paging/PagedList';
import { MemoryTable, type TestRow } from './MemoryTable';

const SEED = 20_270_108;

function buildRows(rowCount: number, queryCount: number): TestRow[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `row-${index}`,
    rank: index,
    queryIndexes: [index % queryCount],
  }));
}

test('the list equals the first rows of the collection after any mix of writes and paging', () => {
  const pageSize = 4;
  const rowArbitrary = fc.record({
    id: fc.nat(60).map(String),
    rank: fc.nat(20),
    queryIndexes: fc.subarray([0, 1, 2]),
  });
  const stepArbitrary = fc.record({
    row: rowArbitrary,
    loadsMore: fc.boolean(),
    snapshotCount: fc.nat(12),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(rowArbitrary, {
        selector: row => row.id,
        maxLength: 50,
        size: 'max',
      }),
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      (initialRows, steps) => {
        const table = new MemoryTable(initialRows);
        const { list, emissions } = table.openList(3, pageSize);
        let rowCount = pageSize;
        for (const { row, loadsMore, snapshotCount } of steps) {
          table.putRow(row);
          rowCount += loadsMore && list.loadMore() ? pageSize : 0;
          table.deliverSnapshots(snapshotCount);
        }
        table.deliverSnapshots();

        const matchingRows = table.rows.filter(
          row => row.queryIndexes.length > 0,
        );
        expect(emissions.at(-1)).toEqual({
          rows: matchingRows.slice(0, rowCount),
          hasMore: matchingRows.length > rowCount,
        });
      },
    ),
    { seed: SEED, numRuns: 400 },
  );
});

test('a row that an insertion pushes over a page boundary never disappears', () => {
  const table = new MemoryTable(buildRows(100, 1));
  const { list, emissions } = table.openList(1, PAGE_SIZE);
  list.loadMore();
  table.deliverSnapshots();
  emissions.length = 0;

  table.putRow({ id: 'new', rank: 1_000, queryIndexes: [0] });
  table.deliverSnapshots();

  expect(emissions).toEqual([{ rows: table.rows.slice(0, 50), hasMore: true }]);
});

test('one query reads at most 26 documents for each page', () => {
  const table = new MemoryTable(buildRows(2_000, 1));
  const { list } = table.openList(1, PAGE_SIZE);
  do {
    table.deliverSnapshots();
    expect(table.readCount).toBeLessThanOrEqual(26);
    table.readCount = 0;
  } while (list.loadMore());
});

test.each([3, 4])(
  '%i queries read at most 55 documents for the first page',
  queryCount => {
    const queryIndexesArbitrary = fc.array(fc.nat(queryCount - 1), {
      minLength: 120,
      maxLength: 120,
    });
    fc.assert(
      fc.property(
        queryIndexesArbitrary,
        fc.boolean(),
        (queryIndexes, isSkewed) => {
          const table = new MemoryTable(
            (isSkewed ? [...queryIndexes].sort() : queryIndexes).map(
              (queryIndex, rank) => ({
                id: `row-${rank}`,
                rank,
                queryIndexes: [queryIndex],
              }),
            ),
          );
          table.openList(queryCount, PAGE_SIZE);
          expect(table.readCount).toBeLessThanOrEqual(55);
        },
      ),
      { seed: SEED },
    );
  },
);

test.each([1, 3, 4])(
  'paging through 2,000 rows of %i queries reads each once, with under 100 listeners',
  queryCount => {
    const table = new MemoryTable(buildRows(2_000, queryCount));
    const { list, emissions } = table.openList(queryCount, PAGE_SIZE);
    while (list.loadMore()) {
      table.deliverSnapshots();
    }
    expect(emissions.at(-1)?.rows).toHaveLength(2_000);
    expect(table.readCount).toBe(2_000);
    expect(table.listeners.size).toBeLessThan(100);
  },
);

test('a list of no queries is empty', () => {
  const { emissions } = new MemoryTable([]).openList(0, PAGE_SIZE);
  expect(emissions).toEqual([{ rows: [], hasMore: false }]);
});

test('closing a list stops all its listeners', () => {
  const table = new MemoryTable(buildRows(100, 3));
  table.openList(3, PAGE_SIZE).list.close();
  expect(table.listeners.size).toBe(0);
});
