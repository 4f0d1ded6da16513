import type { GrayImage } from '../image/GrayImage';

export interface Span {
  left: number;
  right: number;
}

/** Low enough for faint print. Noise that exceeds it costs only time. */
const MIN_CONTRAST = 24;
const STEP = 2;

/**
 * The columns that hold any mark between two rows, or null if there is none.
 * It compares pixels vertically, so a page's side borders don't count.
 */
export function findInkSpan(
  { width, height, pixels }: GrayImage,
  startRow: number,
  endRow: number,
): Span | null {
  let left = width;
  let right = -1;
  const rowLimit = Math.min(endRow, height - STEP);
  for (let y = startRow; y < rowLimit; y += STEP) {
    for (let x = 0; x < width; x += STEP) {
      const offset = y * width + x;
      const contrast =
        (pixels[offset] ?? 0) - (pixels[offset + STEP * width] ?? 0);
      if (contrast > MIN_CONTRAST || contrast < -MIN_CONTRAST) {
        left = x < left ? x : left;
        right = x > right ? x : right;
      }
    }
  }
  return left <= right ? { left, right } : null;
}
