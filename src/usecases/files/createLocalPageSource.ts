import {
  MAX_EDGE_PIXELS_BY_SIZE,
  type PageImageSize,
} from '../../../domain/files/contracts';
import type { StagedUpload } from '../../../domain/files/StagedUpload';
import type { LocalFile } from '../../services/LocalFile';
import { fetchPageImages, toPageImages } from './fetchPageImages';
import type { FileServices } from './FileServices';
import { toJpegDataUrl, type PageImages, type PageSource } from './PageSource';
import { getUploadLocator, uploadFile } from './uploadFile';

const DEVICE_IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/heic'];

/** The image that shows `file` without the server: the file itself, or a scan's first page. */
export function findDeviceImage(file: LocalFile): LocalFile | null {
  if (file.previewUri) {
    return { ...file, uri: file.previewUri, mime: 'image/jpeg' };
  }
  return DEVICE_IMAGE_MIMES.includes(file.mime) ? file : null;
}

async function renderOnDevice(
  { imageResizer, fileSystem }: FileServices,
  image: LocalFile,
  size: PageImageSize,
): Promise<PageImages> {
  const jpeg = await imageResizer.resizeToJpeg(image, {
    maxEdgePixels: MAX_EDGE_PIXELS_BY_SIZE[size],
    quality: 80,
  });
  const base64 = await fileSystem.readBase64(jpeg.uri);
  await fileSystem.remove(jpeg.uri);
  return { pageCount: 1, imagesByIndex: { 0: toJpegDataUrl(base64) } };
}

/** A device can't render PDF or TIFF pages, so such a file is staged once and rendered by the server. */
export function createLocalPageSource(
  services: FileServices,
  file: LocalFile,
): PageSource {
  let pendingUpload: Promise<StagedUpload> | null = null;

  async function renderOnServer(
    size: PageImageSize,
    pageIndexes: number[],
  ): Promise<PageImages> {
    pendingUpload ??= uploadFile(services, file).catch(error => {
      pendingUpload = null;
      throw error;
    });
    const locator = getUploadLocator((await pendingUpload).uploadId);
    return toPageImages(
      await fetchPageImages(services.api, locator, size, pageIndexes),
    );
  }

  const image = findDeviceImage(file);
  return {
    id: file.uri,
    fileName: file.fileName,
    loadPages: image
      ? size => renderOnDevice(services, image, size)
      : renderOnServer,
  };
}
