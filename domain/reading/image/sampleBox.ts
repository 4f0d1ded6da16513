import type { Tensor } from '../OcrEngine';
import { rotatePoint, type Box } from './Box';
import type { GrayImage } from './GrayImage';

const CHANNEL_COUNT = 3;

/**
 * Resamples `box` bilinearly into a model input of `width` by `height` pixels,
 * with values from -1 to 1. Points outside `image` take its nearest pixel.
 * The inner loop calls no function, because Hermes would not inline it.
 */
export function sampleBox(
  image: GrayImage,
  box: Box,
  width: number,
  height: number,
): Tensor {
  const { pixels, width: stride } = image;
  const maxX = image.width - 1;
  const maxY = image.height - 1;
  const scaleX = box.width / width;
  const scaleY = box.height / height;
  const { x: stepX, y: stepY } = rotatePoint({ x: scaleX, y: 0 }, box.angle);
  const planeSize = width * height;
  const data = new Float32Array(planeSize * CHANNEL_COUNT);

  for (let row = 0; row < height; row += 1) {
    const rowStart = rotatePoint(
      { x: (0.5 - width / 2) * scaleX, y: (row + 0.5 - height / 2) * scaleY },
      box.angle,
    );
    let sourceX = box.centerX + rowStart.x - 0.5;
    let sourceY = box.centerY + rowStart.y - 0.5;
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index += 1) {
      const x = sourceX < 0 ? 0 : sourceX > maxX ? maxX : sourceX;
      const y = sourceY < 0 ? 0 : sourceY > maxY ? maxY : sourceY;
      /* eslint-disable no-bitwise -- `| 0` truncates without a call to Math.floor. */
      const left = x | 0;
      const top = y | 0;
      /* eslint-enable no-bitwise */
      const offset = top * stride + left;
      const topLeft = pixels[offset] ?? 0;
      const bottomLeft = pixels[offset + stride] ?? 0;
      const upper =
        topLeft + ((pixels[offset + 1] ?? 0) - topLeft) * (x - left);
      const lower =
        bottomLeft +
        ((pixels[offset + stride + 1] ?? 0) - bottomLeft) * (x - left);
      data[index] = (upper + (lower - upper) * (y - top)) / 127.5 - 1;
      sourceX += stepX;
      sourceY += stepY;
    }
  }

  for (let channel = 1; channel < CHANNEL_COUNT; channel += 1) {
    data.copyWithin(channel * planeSize, 0, planeSize);
  }
  return { data, dims: [1, CHANNEL_COUNT, height, width] };
}
