import type { Box } from '../image/Box';

/** Small boxes stacked with no gap, and the box around them all. */
export interface GlyphColumn {
  parts: Box[];
  box: Box;
}

const MAX_GLYPH_ASPECT_RATIO = 2.5;
const MIN_GLYPH_COUNT = 4;

function isStacked(upper: Box, lower: Box): boolean {
  const gap = lower.centerY - upper.centerY - (upper.height + lower.height) / 2;
  return (
    Math.abs(lower.centerX - upper.centerX) < upper.width / 4 &&
    gap < upper.width / 3
  );
}

function encloseColumn(parts: Box[]): Box {
  const left = Math.min(...parts.map(box => box.centerX - box.width / 2));
  const right = Math.max(...parts.map(box => box.centerX + box.width / 2));
  const top = Math.min(...parts.map(box => box.centerY - box.height / 2));
  const bottom = Math.max(...parts.map(box => box.centerY + box.height / 2));
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
    angle: 0,
  };
}

/** The detector often splits a number stamped sideways into one box for each digit. A table column looks the same. */
export function findGlyphColumns(boxes: Box[]): GlyphColumn[] {
  const columns: Box[][] = [];
  const glyphBoxes = boxes
    .filter(({ width, height }) => width <= height * MAX_GLYPH_ASPECT_RATIO)
    .sort((a, b) => a.centerY - b.centerY);
  for (const box of glyphBoxes) {
    const column = columns.find(parts =>
      parts.some(part => isStacked(part, box)),
    );
    if (column) {
      column.push(box);
    } else {
      columns.push([box]);
    }
  }
  return columns
    .filter(parts => parts.length >= MIN_GLYPH_COUNT)
    .map(parts => ({ parts, box: encloseColumn(parts) }));
}
