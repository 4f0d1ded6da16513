import type { Bounds, TextLine } from '../layout';
import { findMaxBy } from '../statistics';

// Distances are in line heights, so they hold at any resolution.

/** A value typed into a printed form often sits above or below its label's baseline. */
export const MAX_ROW_OFFSET = 0.7;
export const MAX_LINE_PITCH = 1.6;
const MAX_DISTANCE_BELOW = 2.5;
const MAX_INDENT = 6;
const MAX_OVERLAP = 2;

export function getRowOffset(from: Bounds, to: Bounds): number {
  return (to.centerY - from.centerY) / ((from.height + to.height) / 2);
}

function isLeftOf(left: Bounds, right: Bounds, maxGap: number): boolean {
  const gap = (right.left - left.right) / left.height;
  return (
    right.left > left.left &&
    gap >= -MAX_OVERLAP &&
    gap <= maxGap &&
    Math.abs(getRowOffset(left, right)) <= MAX_ROW_OFFSET
  );
}

/** True if `lower` is one single-spaced line below `upper`, in any column. */
export function isNextLine(upper: Bounds, lower: Bounds): boolean {
  const offset = getRowOffset(upper, lower);
  return offset > MAX_ROW_OFFSET && offset <= MAX_LINE_PITCH;
}

export function findLineToRight(
  lines: TextLine[],
  line: TextLine,
  maxGap: number,
): TextLine | null {
  return findMaxBy(
    lines.filter(other => isLeftOf(line, other, maxGap)),
    other => -other.left - Math.abs(other.centerY - line.centerY),
  );
}

export function findLineToLeft(
  lines: TextLine[],
  line: TextLine,
  maxGap: number,
): TextLine | null {
  return findMaxBy(
    lines.filter(other => isLeftOf(other, line, maxGap)),
    other => other.right - Math.abs(other.centerY - line.centerY),
  );
}

/** The nearest line that starts under `line`. `lines` must be in reading order. */
export function findLineBelow(
  lines: TextLine[],
  line: TextLine,
): TextLine | null {
  const below = lines.find(other => {
    const offset = getRowOffset(line, other);
    const indent = (other.left - line.left) / line.height;
    return (
      offset > MAX_ROW_OFFSET &&
      offset <= MAX_DISTANCE_BELOW &&
      indent >= -MAX_OVERLAP &&
      indent <= MAX_INDENT
    );
  });
  return below ?? null;
}
