/** One byte a pixel, row by row, where 0 is black. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Hosts shrink a page to this many pixels on its long side before reading it. */
export const MAX_IMAGE_SIDE = 1800;

export function rotateClockwise(image: GrayImage): GrayImage {
  const { width, height, pixels } = image;
  const rotated = new Uint8Array(pixels.length);
  let targetIndex = 0;
  for (let x = 0; x < width; x += 1) {
    for (let y = height - 1; y >= 0; y -= 1) {
      rotated[targetIndex] = pixels[y * width + x] ?? 0;
      targetIndex += 1;
    }
  }
  return { width: height, height: width, pixels: rotated };
}

export function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: new Uint8Array(image.pixels).reverse() };
}

/** Keeps the green channel, which carries most of the luminance. Alpha is ignored. */
export function convertRgbaToGray(bitmap: {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}): GrayImage {
  const { width, height, data } = bitmap;
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = data[index * 4 + 1] ?? 0;
  }
  return { width, height, pixels };
}
