import type { Rotation } from '../../../src/services/ImageResizer';

interface RenderOptions {
  scale: number;
  rotation: Rotation;
  /** From 1 to 100. */
  quality: number;
}

/** Encodes `bitmap` as a JPEG, and closes it. */
export async function renderJpeg(
  bitmap: ImageBitmap,
  { scale, rotation, quality }: RenderOptions,
): Promise<{ blob: Blob; width: number; height: number }> {
  const scaledWidth = Math.round(bitmap.width * scale);
  const scaledHeight = Math.round(bitmap.height * scale);
  const [width, height] =
    rotation % 180 === 0
      ? [scaledWidth, scaledHeight]
      : [scaledHeight, scaledWidth];

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2D context.');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.translate(-scaledWidth / 2, -scaledHeight / 2);
  context.drawImage(bitmap, 0, 0, scaledWidth, scaledHeight);
  bitmap.close();

  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return { blob, width, height };
}
