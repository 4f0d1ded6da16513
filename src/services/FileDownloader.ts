import type { TransferOptions } from './MediaStore';

export interface FileDownloader {
  /**
   * Saves `url` at `targetUri`, which exists only once the download is complete.
   * A failed or aborted download rejects with `common.unavailable`.
   */
  download(
    url: string,
    targetUri: string,
    options?: TransferOptions,
  ): Promise<void>;
}
