import { useMemo } from 'react';
import { getBatchPageLinksContract } from '../../../domain/intake/contracts';
import type { ScanBatch } from '../../../domain/intake/ScanBatch';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { useApi } from '../../context/ApiContext';
import {
  downloadPageImages,
  toPageImages,
} from '../../usecases/files/fetchPageImages';
import type { PageSource } from '../../usecases/files/PageSource';

export function useBatchPageSource({
  id: batchId,
  file: { id, fileName },
}: ScanBatch): PageSource {
  const api = useApi();
  return useMemo(
    () => ({
      id,
      fileName,
      async loadPages(size, pageIndexes) {
        const links = await api.call(
          getBatchPageLinksContract,
          { batchId, size, pageIndexes },
          { timeoutMs: TRANSFER_TIMEOUT_MS },
        );
        return toPageImages(await downloadPageImages(links));
      },
    }),
    [api, batchId, id, fileName],
  );
}
