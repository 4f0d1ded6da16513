import type { LocalFile } from './LocalFile';

export interface TransferOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** A failed or aborted transfer rejects with `common.unavailable`. */
export interface MediaStore {
  put(file: LocalFile, key: string, options?: TransferOptions): Promise<void>;
  /** Returns a short-lived URL of the content under `key`. */
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

export interface UploadLink {
  url: string;
  /** Headers that the link's signature covers. */
  headers?: Record<string, string>;
}

/** The server calls that check access to a key. */
export interface MediaLinks {
  createUploadLink(key: string, file: LocalFile): Promise<UploadLink>;
  createDownloadUrl(key: string): Promise<string>;
  removeObject(key: string): Promise<void>;
}
