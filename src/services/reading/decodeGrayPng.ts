// The JavaScript image decoders are synchronous, and block Hermes for seconds
// on a full page. This one unfilters a single channel, and yields between slices.
import { Unzlib } from 'fflate';
import type { GrayImage } from '../../../domain/reading/image/GrayImage';
import { createTimeSlicer } from '../../../domain/reading/createTimeSlicer';

interface PngHeader {
  width: number;
  height: number;
  bytesPerPixel: number;
  /** The offset in a pixel of the high byte of its grey or green sample. */
  sampleOffset: number;
}

const SIGNATURE_BYTES = 8;
/** The length and type before a chunk's data, and the checksum after it. */
const CHUNK_PREFIX_BYTES = 8;
const CHUNK_SUFFIX_BYTES = 4;
const IDAT_CHUNK_TYPE = 0x49444154;
const CHANNEL_COUNT_BY_COLOR_TYPE: Record<number, number> = {
  0: 1,
  2: 3,
  4: 2,
  6: 4,
};
const FILTERS = { sub: 1, up: 2, average: 3, paeth: 4 };
const SLICE_BYTES = 8 * 1024;

function parseHeader(view: DataView): PngHeader {
  const bitDepth = view.getUint8(24);
  const colorType = view.getUint8(25);
  const interlaceMethod = view.getUint8(28);
  const channelCount = CHANNEL_COUNT_BY_COLOR_TYPE[colorType];
  if (
    !channelCount ||
    (bitDepth !== 8 && bitDepth !== 16) ||
    interlaceMethod !== 0
  ) {
    throw new Error(
      `Unsupported PNG: bitDepth=${bitDepth} colorType=${colorType} interlaceMethod=${interlaceMethod}`,
    );
  }
  const bytesPerSample = bitDepth / 8;
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    bytesPerPixel: channelCount * bytesPerSample,
    sampleOffset: channelCount >= 3 ? bytesPerSample : 0,
  };
}

function listCompressedSlices(png: Uint8Array, view: DataView): Uint8Array[] {
  const slices: Uint8Array[] = [];
  let chunkStart = SIGNATURE_BYTES;
  while (chunkStart < png.length) {
    const dataStart = chunkStart + CHUNK_PREFIX_BYTES;
    const dataEnd = dataStart + view.getUint32(chunkStart);
    if (view.getUint32(chunkStart + 4) === IDAT_CHUNK_TYPE) {
      for (let start = dataStart; start < dataEnd; start += SLICE_BYTES) {
        slices.push(
          png.subarray(start, Math.min(start + SLICE_BYTES, dataEnd)),
        );
      }
    }
    chunkStart = dataEnd + CHUNK_SUFFIX_BYTES;
  }
  return slices;
}

function predictSample(
  filter: number,
  left: number,
  above: number,
  aboveLeft: number,
): number {
  switch (filter) {
    case FILTERS.paeth: {
      const leftError = (above - aboveLeft) * (above - aboveLeft);
      const aboveError = (left - aboveLeft) * (left - aboveLeft);
      const cornerDistance = left + above - 2 * aboveLeft;
      const cornerError = cornerDistance * cornerDistance;
      if (leftError <= aboveError && leftError <= cornerError) {
        return left;
      }
      return aboveError <= cornerError ? above : aboveLeft;
    }
    case FILTERS.sub:
      return left;
    case FILTERS.up:
      return above;
    case FILTERS.average:
      return Math.floor((left + above) / 2);
    default:
      return 0;
  }
}

function unfilterRow(
  scanline: Uint8Array,
  rowAbove: Uint8Array,
  { width, bytesPerPixel, sampleOffset }: PngHeader,
): Uint8Array {
  const filter = scanline[0] ?? 0;
  const row = new Uint8Array(width);
  let left = 0;
  let aboveLeft = 0;
  for (let x = 0; x < width; x += 1) {
    const above = rowAbove[x] ?? 0;
    const difference = scanline[1 + x * bytesPerPixel + sampleOffset] ?? 0;
    left = (difference + predictSample(filter, left, above, aboveLeft)) % 256;
    row[x] = left;
    aboveLeft = above;
  }
  return row;
}

/** Decodes the green channel of a non-interlaced grey or RGB PNG, as iOS and Android write them. */
export async function decodeGrayPng(png: Uint8Array): Promise<GrayImage> {
  const yieldIfDue = createTimeSlicer();
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const header = parseHeader(view);
  const { width, height } = header;
  const scanlineBytes = 1 + width * header.bytesPerPixel;

  const scanlines = new Uint8Array(scanlineBytes * height);
  let byteCount = 0;
  const inflater = new Unzlib(bytes => {
    scanlines.set(bytes, byteCount);
    byteCount += bytes.length;
  });
  for (const slice of listCompressedSlices(png, view)) {
    inflater.push(slice);
    await yieldIfDue();
  }
  if (byteCount !== scanlines.length) {
    throw new Error(
      `Truncated PNG: byteCount=${byteCount} expected=${scanlines.length}`,
    );
  }

  const pixels = new Uint8Array(width * height);
  let row: Uint8Array = new Uint8Array(width);
  for (let y = 0; y < height; y += 1) {
    row = unfilterRow(scanlines.subarray(y * scanlineBytes), row, header);
    pixels.set(row, y * width);
    await yieldIfDue();
  }
  return { width, height, pixels };
}
