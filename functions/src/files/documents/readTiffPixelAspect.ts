const CLASSIC_TIFF_VERSION = 42;
const ENTRY_BYTES = 12;
const X_RESOLUTION_TAG = 282;
const Y_RESOLUTION_TAG = 283;
/** Fax modes stay within this ratio. A larger one is a wrong tag. */
const MAX_PIXEL_ASPECT = 5;

/**
 * The height of a page's pixels divided by their width: about 2 for a fax at
 * 204×98 dpi, and 1 without resolution tags. sharp exposes only the horizontal
 * resolution, so the tags are read here (TIFF 6.0, section 2).
 */
export function readTiffPixelAspect(
  content: Buffer,
  pageIndex: number,
): number {
  const view = new DataView(
    content.buffer,
    content.byteOffset,
    content.byteLength,
  );
  const isLittleEndian = content.toString('latin1', 0, 2) === 'II';
  const readShort = (offset: number) => view.getUint16(offset, isLittleEndian);
  const readLong = (offset: number) => view.getUint32(offset, isLittleEndian);
  const getEntriesEnd = (offset: number) =>
    offset + 2 + readShort(offset) * ENTRY_BYTES;

  if (readShort(2) !== CLASSIC_TIFF_VERSION) {
    return 1;
  }
  let directoryOffset = readLong(4);
  for (let index = 0; index < pageIndex; index += 1) {
    directoryOffset = readLong(getEntriesEnd(directoryOffset));
  }

  function readRational(tag: number): number {
    const entriesEnd = getEntriesEnd(directoryOffset);
    for (
      let offset = directoryOffset + 2;
      offset < entriesEnd;
      offset += ENTRY_BYTES
    ) {
      if (readShort(offset) === tag) {
        const valueOffset = readLong(offset + 8);
        return readLong(valueOffset) / readLong(valueOffset + 4);
      }
    }
    return NaN;
  }

  const aspect =
    readRational(X_RESOLUTION_TAG) / readRational(Y_RESOLUTION_TAG);
  return aspect >= 1 / MAX_PIXEL_ASPECT && aspect <= MAX_PIXEL_ASPECT
    ? aspect
    : 1;
}
