import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  paginateBlocks,
  type BlockSlice,
  type MeasuredBlock,
} from '../../../domain/letters/paginateBlocks';

const metrics = { contentHeight: 405, headingHeight: 63, lineHeight: 10 };

const blocksArbitrary = fc.array(
  fc.oneof(
    fc.record({
      kind: fc.constant('text'),
      height: fc
        .integer({ min: 1, max: 120 })
        .map(count => count * metrics.lineHeight),
      keepWithNext: fc.boolean(),
    }),
    fc.record({
      kind: fc.constantFrom('space', 'graphic', 'row'),
      height: fc.integer({ min: 1, max: 300 }),
      keepWithNext: fc.boolean(),
    }),
  ),
  { maxLength: 30 },
);

function assertForAllLayouts(
  assertLayout: (blocks: MeasuredBlock[], pages: BlockSlice[][]) => void,
): void {
  fc.assert(
    fc.property(blocksArbitrary, blocks =>
      assertLayout(blocks, paginateBlocks(blocks, metrics)),
    ),
    { seed: 1 },
  );
}

const sumHeights = (slices: BlockSlice[]) =>
  slices.reduce((sum, { height }) => sum + height, 0);
const listBlockIndexes = (blocks: MeasuredBlock[]) =>
  paginateBlocks(blocks, metrics).map(page =>
    page.map(slice => slice.blockIndex),
  );

test('no page overflows', () => {
  assertForAllLayouts((_blocks, pages) =>
    pages.forEach((page, pageIndex) => {
      const headingHeight = pageIndex === 0 ? metrics.headingHeight : 0;
      expect(headingHeight + sumHeights(page)).toBeLessThanOrEqual(
        metrics.contentHeight,
      );
    }),
  );
});

test('a block is cut only between lines', () => {
  assertForAllLayouts((_blocks, pages) => {
    expect(
      pages.flat().filter(({ offset }) => offset % metrics.lineHeight !== 0),
    ).toEqual([]);
  });
});

test('the slices of a block cover it exactly once', () => {
  assertForAllLayouts((blocks, pages) => {
    for (const [index, block] of [...blocks.entries()].filter(
      ([, { kind }]) => kind !== 'space',
    )) {
      const slices = pages
        .flat()
        .filter(({ blockIndex }) => blockIndex === index);
      const ends = slices.map(({ offset, height }) => offset + height);
      expect([...slices.map(({ offset }) => offset), block.height]).toEqual([
        0,
        ...ends,
      ]);
    }
  });
});

test('a split paragraph carries at least two lines over', () => {
  expect(paginateBlocks([{ kind: 'text', height: 350 }], metrics)[1]).toEqual([
    { blockIndex: 0, offset: 330, height: 20 },
  ]);
});

test('a block moves to the next page with the block that it is kept with', () => {
  expect(
    listBlockIndexes([
      { kind: 'text', height: 330 },
      { kind: 'text', height: 10, keepWithNext: true },
      { kind: 'text', height: 10 },
    ]),
  ).toEqual([[0], [1, 2]]);
});

test('a page break at the end adds no empty page', () => {
  expect(
    listBlockIndexes([
      { kind: 'graphic', height: 50 },
      { kind: 'pageBreak', height: 0 },
    ]),
  ).toEqual([[0]]);
});
