import { fromByteArray } from 'base64-js';
import { DomainError } from '../../../domain/common/DomainError';
import type { Api } from '../../api/Api';
import type { PageImageCache } from '../../repositories/pageImageCache';
import { fetchPageImages } from './fetchPageImages';
import { toJpegDataUrl, type PageImages, type PageSource } from './PageSource';
import { getFileLocator, type RemoteFile } from './RemoteFile';

/** `cache` must be null for a restricted file. */
export function createRemotePageSource(
  api: Api,
  cache: PageImageCache | null,
  file: RemoteFile,
): PageSource {
  const { id: fileId, parentId, fileName, pageCount, previewError } = file;
  return {
    id: fileId,
    fileName,
    async loadPages(size, pageIndexes) {
      if (previewError) {
        throw new DomainError(previewError, { fileName });
      }
      const imagesByIndex: PageImages['imagesByIndex'] = {};
      const missingIndexes: number[] = [];
      for (const pageIndex of pageIndexes.filter(index => index < pageCount)) {
        const base64 = await cache?.readBase64({
          parentId,
          fileId,
          size,
          pageIndex,
        });
        if (base64) {
          imagesByIndex[pageIndex] = toJpegDataUrl(base64);
        } else {
          missingIndexes.push(pageIndex);
        }
      }
      if (missingIndexes.length > 0) {
        const { images } = await fetchPageImages(
          api,
          getFileLocator(file),
          size,
          missingIndexes,
        );
        for (const { pageIndex, bytes } of images) {
          imagesByIndex[pageIndex] = toJpegDataUrl(fromByteArray(bytes));
          await cache?.writeBytes({ parentId, fileId, size, pageIndex }, bytes);
        }
      }
      return { pageCount, imagesByIndex };
    },
  };
}
