import { sumBy } from '../../common/arrays';
import { rotatePoint, type Box } from '../image/Box';
import { getWeightedMedian } from '../statistics';
import type { Region } from './RegionFinder';

const MIN_REGION_PROBABILITY = 0.5;
const MIN_REGION_AREA = 12;
/** A shorter region says too little about its own direction. */
const MIN_LINE_ASPECT_RATIO = 6;
/** The detector marks a shrunken core of each line. These scale the margin that restores it. */
const HORIZONTAL_EXPANSION = 2;
const VERTICAL_EXPANSION = 1.3;

function getArea(region: Region): number {
  return sumBy(region, ({ start, end }) => end - start);
}

function isText(region: Region): boolean {
  const area = getArea(region);
  const probability = sumBy(region, run => run.probabilitySum) / area;
  return area >= MIN_REGION_AREA && probability >= MIN_REGION_PROBABILITY;
}

/** The direction of the principal axis, reduced to within 45 degrees of horizontal. */
function getPrincipalAngle(region: Region): number {
  const area = getArea(region);
  const meanX =
    sumBy(region, ({ start, end }) => (end ** 2 - start ** 2) / 2) / area;
  const meanY =
    sumBy(region, ({ row, start, end }) => row * (end - start)) / area;
  let varianceX = 0;
  let varianceY = 0;
  let covariance = 0;
  for (const { row, start, end } of region) {
    const length = end - start;
    const offsetX = (start + end) / 2 - meanX;
    const offsetY = row - meanY;
    varianceX += length * (offsetX ** 2 + length ** 2 / 12);
    varianceY += length * offsetY ** 2;
    covariance += length * offsetX * offsetY;
  }
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const quarterTurn = Math.PI / 2;
  return angle - Math.round(angle / quarterTurn) * quarterTurn;
}

function getEnclosingBox(region: Region, angle: number): Box {
  const points = region.flatMap(({ row, start, end }) => [
    rotatePoint({ x: start + 0.5, y: row + 0.5 }, -angle),
    rotatePoint({ x: end - 0.5, y: row + 0.5 }, -angle),
  ]);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const center = rotatePoint(
    { x: (left + right) / 2, y: (top + bottom) / 2 },
    angle,
  );
  return {
    centerX: center.x,
    centerY: center.y,
    width: right - left + 1,
    height: bottom - top + 1,
    angle,
  };
}

function isLong({ width, height }: Box): boolean {
  return Math.max(width / height, height / width) >= MIN_LINE_ASPECT_RATIO;
}

function expandBox(box: Box): Box {
  const margin = (box.width * box.height) / (box.width + box.height);
  return {
    ...box,
    width: box.width + margin * HORIZONTAL_EXPANSION,
    height: box.height + margin * VERTICAL_EXPANSION,
  };
}

/** The angle that most of the text in `boxes` follows. */
export function estimateTilt(boxes: Box[]): number {
  return getWeightedMedian(
    boxes.map(({ angle, width }) => ({ value: angle, weight: width })),
  );
}

/** A long region's box follows its own tilt, and a short region's that of the page's long boxes. */
export function fitBoxes(regions: Region[], earlierBoxes: Box[]): Box[] {
  const fits = regions.filter(isText).map(region => ({
    region,
    box: getEnclosingBox(region, getPrincipalAngle(region)),
  }));
  const tilt = estimateTilt(
    fits
      .map(({ box }) => box)
      .concat(earlierBoxes)
      .filter(isLong),
  );
  return fits.map(({ region, box }) =>
    expandBox(isLong(box) ? box : getEnclosingBox(region, tilt)),
  );
}
