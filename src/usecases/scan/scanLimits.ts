import type { ResizeOptions } from '../../services/ImageResizer';

export const MAX_SCAN_PAGE_COUNT = 60;

/** About 200 dpi for an A4 page that fills the frame. */
export const PAGE_ENCODING: ResizeOptions = {
  maxEdgePixels: 2339,
  quality: 75,
};

/** Tried in order on a page that is too large. The last is 150 dpi, the floor for small print. */
export const SMALLER_PAGE_ENCODINGS: readonly ResizeOptions[] = [
  { maxEdgePixels: 2339, quality: 50 },
  { maxEdgePixels: 1754, quality: 50 },
  { maxEdgePixels: 1754, quality: 30 },
];

export const THUMBNAIL_ENCODING: ResizeOptions = {
  maxEdgePixels: 240,
  quality: 70,
};
