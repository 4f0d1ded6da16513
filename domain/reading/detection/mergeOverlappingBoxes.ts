import { isVertical, rotatePoint, shiftBox, type Box } from '../image/Box';

/** In line heights. */
const MAX_VERTICAL_EXCESS = 0.2;
const MIN_OVERLAP = 0.1;

/** Returns `line` lengthened to cover `part`, or null if `part` is not an overlapping piece of the same line. */
function extendBox(line: Box, part: Box): Box | null {
  const offset = rotatePoint(
    { x: part.centerX - line.centerX, y: part.centerY - line.centerY },
    -line.angle,
  );
  const verticalExcess = Math.abs(offset.y) + (part.height - line.height) / 2;
  const overlap = (line.width + part.width) / 2 - Math.abs(offset.x);
  if (
    isVertical(line) ||
    verticalExcess > MAX_VERTICAL_EXCESS * line.height ||
    overlap < MIN_OVERLAP * line.height
  ) {
    return null;
  }
  const left = Math.min(-line.width / 2, offset.x - part.width / 2);
  const right = Math.max(line.width / 2, offset.x + part.width / 2);
  return {
    ...shiftBox(line, { x: (left + right) / 2, y: 0 }),
    width: right - left,
  };
}

/** Joins the pieces of a line that the detector split. The letters that they share would be read twice. */
export function mergeOverlappingBoxes(boxes: Box[]): Box[] {
  const lines: Box[] = [];
  const parts = [...boxes].sort((a, b) => a.width - b.width);
  for (let line = parts.pop(); line; line = parts.pop()) {
    const widest = line;
    const extensions = parts.map(part => extendBox(widest, part));
    const index = extensions.findIndex(extension => extension !== null);
    const extension = extensions[index];
    if (extension) {
      parts.splice(index, 1);
      parts.push(extension);
    } else {
      lines.push(line);
    }
  }
  return lines.sort((a, b) => a.centerY - b.centerY);
}
