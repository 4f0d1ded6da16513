import { rotatePoint, type Box } from './image/Box';

/** A position on the page once its tilt is removed. */
export interface Bounds {
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** A run of text with no wide gap in it. A row of a form or table has several. */
export interface TextLine extends Bounds {
  text: string;
}

const PLAIN_CHARACTER_WIDTH = 0.5;

export function getBounds(box: Box, tilt: number): Bounds {
  const center = rotatePoint({ x: box.centerX, y: box.centerY }, -tilt);
  return {
    left: center.x - box.width / 2,
    right: center.x + box.width / 2,
    centerY: center.y,
    height: box.height,
  };
}

function isSameRow(a: Bounds, b: Bounds): boolean {
  return Math.abs(a.centerY - b.centerY) < Math.min(a.height, b.height) / 2;
}

/** Reading order: rows from the top, each from the left. */
export function arrangeInRows<Item extends Bounds>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const item of [...items].sort((a, b) => a.centerY - b.centerY)) {
    const row = rows[rows.length - 1];
    if (row?.[0] && isSameRow(row[0], item)) {
      row.push(item);
    } else {
      rows.push([item]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

export function joinLines(lines: TextLine[]): string {
  return arrangeInRows(lines)
    .map(row => row.map(({ text }) => text).join(' '))
    .join('\n');
}

/** Lays out text that has no positions, such as a PDF's text layer, on a fixed grid. */
export function layOutPlainText(text: string): TextLine[] {
  return text
    .split(/\r\n?|\n/)
    .map(row => row.replace(/\s+/g, ' ').trim())
    .map((row, index) => ({
      text: row,
      left: 0,
      right: row.length * PLAIN_CHARACTER_WIDTH,
      centerY: index,
      height: 1,
    }))
    .filter(line => line.text !== '');
}
