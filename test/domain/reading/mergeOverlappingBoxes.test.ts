import { expect, test } from 'vitest';
import { mergeOverlappingBoxes } from '../../../domain/reading/detection/mergeOverlappingBoxes';
import type { Box } from '../../../domain/reading/image/Box';

function buildBox(left: number, right: number, centerY = 50): Box {
  return {
    centerX: (left + right) / 2,
    centerY,
    width: right - left,
    height: 10,
    angle: 0,
  };
}

test('overlapping pieces of a line become one box', () => {
  const pieces = [buildBox(0, 40), buildBox(35, 60), buildBox(55, 200)];
  expect(mergeOverlappingBoxes(pieces)).toEqual([buildBox(0, 200)]);
});

test('cells with a gap between them stay separate', () => {
  expect(
    mergeOverlappingBoxes([buildBox(0, 40), buildBox(45, 90)]),
  ).toHaveLength(2);
});

test('consecutive lines that touch stay separate', () => {
  expect(
    mergeOverlappingBoxes([buildBox(0, 90), buildBox(0, 40, 58)]),
  ).toHaveLength(2);
});
