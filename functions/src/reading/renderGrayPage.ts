import {
  convertRgbaToGray,
  MAX_IMAGE_SIDE,
  type GrayImage,
} from '../../../domain/reading/image/GrayImage';
import type { PagedDocument } from '../files/documents/PagedDocument';

export async function renderGrayPage(
  document: PagedDocument,
  pageIndex: number,
): Promise<GrayImage> {
  return convertRgbaToGray(
    await document.renderPage(pageIndex, MAX_IMAGE_SIDE),
  );
}
