import decodeHeic from 'heic-decode';
import pLimit from 'p-limit';
import { MAX_HEIC_MEGAPIXELS } from '../../../../domain/files/limits';
import { loadBitmap, resizeToBitmap } from './bitmaps';
import { assertPixelCount, reportAsDamaged } from './documentErrors';
import type { NamedContent, PagedDocument, PixelSize } from './PagedDocument';

/** The decoder holds the full-size image in memory, so a process decodes one at a time. */
const limitDecoding = pLimit(1);

async function readPixelSize(content: Buffer): Promise<PixelSize> {
  const images = await decodeHeic.all({ buffer: content });
  const [image] = images;
  images.dispose();
  if (!image) {
    throw new Error('The HEIC container holds no image');
  }
  return { width: image.width, height: image.height };
}

async function renderImage(content: Buffer, maxEdgePixels: number) {
  const { data, ...size } = await decodeHeic({ buffer: content });
  return resizeToBitmap(
    loadBitmap({ ...size, data: new Uint8Array(data.buffer) }),
    size,
    maxEdgePixels,
  );
}

export async function openHeic(file: NamedContent): Promise<PagedDocument> {
  const pixelSize = await reportAsDamaged(file, () =>
    readPixelSize(file.content),
  );
  assertPixelCount(file, pixelSize, MAX_HEIC_MEGAPIXELS);
  return {
    pageCount: 1,
    pixelSize,
    renderPage: (_pageIndex, maxEdgePixels) =>
      reportAsDamaged(file, () =>
        limitDecoding(renderImage, file.content, maxEdgePixels),
      ),
    readPageText: async () => '',
    close() {},
  };
}
