/** A rectangle in image pixels, rotated clockwise by `angle` radians around its centre. */
export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

export interface Point {
  x: number;
  y: number;
}

const MIN_VERTICAL_ASPECT_RATIO = 2;

/** Rotates clockwise around the origin, with y pointing down. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function isVertical(box: Box): boolean {
  return box.height > box.width * MIN_VERTICAL_ASPECT_RATIO;
}

/** The same area, read in a direction a quarter turn clockwise. */
export function rotateBox(box: Box): Box {
  return {
    ...box,
    width: box.height,
    height: box.width,
    angle: box.angle + Math.PI / 2,
  };
}

/** The same area, read from its other end. */
export function flipBox(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI };
}

/** `offset` is along the axes of `box`. */
export function shiftBox(box: Box, offset: Point): Box {
  const { x, y } = rotatePoint(offset, box.angle);
  return { ...box, centerX: box.centerX + x, centerY: box.centerY + y };
}

/** The leading part of `box`, at most `maxAspectRatio` times as wide as it is high. */
export function truncateBox(box: Box, maxAspectRatio: number): Box {
  const width = Math.min(box.width, box.height * maxAspectRatio);
  return { ...shiftBox(box, { x: (width - box.width) / 2, y: 0 }), width };
}

export function scaleBox(box: Box, factor: number): Box {
  return {
    centerX: box.centerX * factor,
    centerY: box.centerY * factor,
    width: box.width * factor,
    height: box.height * factor,
    angle: box.angle,
  };
}
