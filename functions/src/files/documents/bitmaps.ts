import sharp, { type Sharp } from 'sharp';
import type { PageBitmap, PixelSize } from './PagedDocument';

const JPEG_QUALITY = 82;

/** The largest size with the proportions of `size` whose longer edge is `edgePixels`. */
export function scaleToEdge(size: PixelSize, edgePixels: number): PixelSize {
  const scale = edgePixels / Math.max(size.width, size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function loadBitmap({ data, width, height }: PageBitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Stretches `image` to `displaySize`, reduced to fit `maxEdgePixels`, on a white background. */
export async function resizeToBitmap(
  image: Sharp,
  displaySize: PixelSize,
  maxEdgePixels: number,
): Promise<PageBitmap> {
  const edgePixels = Math.min(
    maxEdgePixels,
    Math.max(displaySize.width, displaySize.height),
  );
  const { data, info } = await image
    .resize({ ...scaleToEdge(displaySize, edgePixels), fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function encodeJpeg(bitmap: PageBitmap): Promise<Buffer> {
  return loadBitmap(bitmap).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
