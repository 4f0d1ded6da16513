import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { decodeGrayPng } from '../../../src/services/reading/decodeGrayPng';

const SIZE = { width: 61, height: 200 };
const rgb = Uint8Array.from(
  fc.sample(fc.nat(255), { seed: 3, numRuns: SIZE.width * SIZE.height * 3 }),
);
const createImage = () => sharp(rgb, { raw: { ...SIZE, channels: 3 } });

test.each<[string, Sharp]>([
  ['RGB', createImage()],
  ['smooth RGBA', createImage().blur(2).ensureAlpha()],
  ['16-bit RGB', createImage().toColourspace('rgb16')],
  ['grey', createImage().toColourspace('b-w')],
])('decodes %s as libvips does', async (_name, image) => {
  const png = await image.png({ adaptiveFiltering: true }).toBuffer();
  const green = await sharp(png)
    .toColourspace('srgb')
    .extractChannel('green')
    .raw()
    .toBuffer();
  expect(await decodeGrayPng(png)).toEqual({
    ...SIZE,
    pixels: new Uint8Array(green),
  });
});

test('rejects a palette image', async () => {
  const png = await createImage().png({ palette: true }).toBuffer();
  await expect(decodeGrayPng(png)).rejects.toThrow('Unsupported PNG');
});

test('rejects a truncated file', async () => {
  const png = await createImage().png().toBuffer();
  await expect(decodeGrayPng(png.subarray(0, 5000))).rejects.toThrow(
    'Truncated PNG',
  );
});
