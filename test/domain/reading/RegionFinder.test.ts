import { expect, test } from 'vitest';
import { RegionFinder } from '../../../domain/reading/detection/RegionFinder';

function findRegions(...rows: string[]) {
  const finder = new RegionFinder();
  return rows
    .flatMap((row, index) =>
      finder.addRow(
        Float32Array.from(row, pixel => Number(pixel === '#')),
        index,
        0,
      ),
    )
    .concat(finder.closeRegions());
}

test('branches that meet in a later row are one region', () => {
  expect(findRegions('#.#.#', '#.#.#', '#####', '#...#')).toHaveLength(1);
});

test('a blank row or column separates regions', () => {
  expect(findRegions('##.##', '.....', '#####')).toHaveLength(3);
});
