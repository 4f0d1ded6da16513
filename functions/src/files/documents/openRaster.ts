import sharp, { type Metadata } from 'sharp';
import { MAX_IMAGE_MEGAPIXELS } from '../../../../domain/files/limits';
import { resizeToBitmap } from './bitmaps';
import { assertPixelCount, reportAsDamaged } from './documentErrors';
import type { PagedDocument, PixelSize, TypedContent } from './PagedDocument';
import { readTiffPixelAspect } from './readTiffPixelAspect';

/** EXIF orientations from this value up exchange width and height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

function getDisplaySize(
  { width, height, orientation = 1 }: Metadata,
  pixelAspect: number,
): PixelSize {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { width: height * pixelAspect, height: width }
    : { width, height: height * pixelAspect };
}

/** Reads the page's header only. */
async function openPage(file: TypedContent, pageIndex: number) {
  // Faxes and scans often have recoverable errors. assertPixelCount replaces sharp's own limit.
  const image = sharp(file.content, {
    page: pageIndex,
    autoOrient: true,
    failOn: 'none',
    limitInputPixels: false,
  });
  const metadata = await reportAsDamaged(file, () => image.metadata());
  assertPixelCount(file, metadata, MAX_IMAGE_MEGAPIXELS);
  return { image, metadata };
}

/** Opens a JPEG, PNG or TIFF file. */
export async function openRaster(file: TypedContent): Promise<PagedDocument> {
  const isTiff = file.mime === 'image/tiff';
  const firstPage = await openPage(file, 0);
  return {
    pageCount: isTiff ? (firstPage.metadata.pages ?? 1) : 1,
    pixelSize: firstPage.metadata.autoOrient,
    async renderPage(pageIndex, maxEdgePixels) {
      const { image, metadata } = await openPage(file, pageIndex);
      return reportAsDamaged(file, () => {
        const pixelAspect = isTiff
          ? readTiffPixelAspect(file.content, pageIndex)
          : 1;
        return resizeToBitmap(
          image,
          getDisplaySize(metadata, pixelAspect),
          maxEdgePixels,
        );
      });
    },
    readPageText: async () => '',
    close() {},
  };
}
