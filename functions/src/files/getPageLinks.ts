import { removeDuplicates } from '../../../domain/common/arrays';
import { DomainError } from '../../../domain/common/DomainError';
import {
  MAX_EDGE_PIXELS_BY_SIZE,
  type PageImageSize,
  type PageLinks,
} from '../../../domain/files/contracts';
import type { StoredFile } from '../../../domain/files/StoredFile';
import { withDocument } from './documents/withDocument';
import { getPageImageKey } from './storageKeys';
import { readStoredFile, type StorageServices } from './storedFiles';

/** Renders and stores the pages, and returns the indexes of those that can't be rendered. */
async function storePageImages(
  services: StorageServices,
  file: StoredFile,
  size: PageImageSize,
  pageIndexes: number[],
): Promise<number[]> {
  const [source, { encodeJpeg }] = await Promise.all([
    readStoredFile(services, file),
    import('./documents/bitmaps'),
  ]);
  return withDocument(source, async document => {
    const failedIndexes: number[] = [];
    for (const pageIndex of pageIndexes) {
      try {
        const image = await encodeJpeg(
          await document.renderPage(pageIndex, MAX_EDGE_PIXELS_BY_SIZE[size]),
        );
        await services.objectStore.putObject(
          getPageImageKey(file.storageKey, size, pageIndex),
          image,
          'image/jpeg',
        );
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        failedIndexes.push(pageIndex);
      }
    }
    return failedIndexes;
  });
}

/** Renders only the requested pages that no earlier call has stored. Checks no access. */
export async function getPageLinks(
  services: StorageServices,
  file: StoredFile,
  request: { size: PageImageSize; pageIndexes: number[] },
): Promise<PageLinks> {
  if (file.previewError) {
    throw new DomainError(file.previewError, { fileName: file.fileName });
  }
  const { objectStore } = services;
  const getKey = (pageIndex: number) =>
    getPageImageKey(file.storageKey, request.size, pageIndex);

  const pageIndexes = removeDuplicates(request.pageIndexes).filter(
    pageIndex => pageIndex < file.pageCount,
  );
  const storedSizes = await Promise.all(
    pageIndexes.map(pageIndex => objectStore.getObjectSize(getKey(pageIndex))),
  );
  const missingIndexes = pageIndexes.filter(
    (_, index) => storedSizes[index] === null,
  );
  const failedIndexes =
    missingIndexes.length > 0
      ? await storePageImages(services, file, request.size, missingIndexes)
      : [];

  const pages = await Promise.all(
    pageIndexes.map(async pageIndex => ({
      pageIndex,
      url: failedIndexes.includes(pageIndex)
        ? null
        : await objectStore.createDownloadUrl(getKey(pageIndex)),
    })),
  );
  return { pageCount: file.pageCount, pages };
}
