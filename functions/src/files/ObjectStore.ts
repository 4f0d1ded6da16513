export interface ObjectEntry {
  key: string;
  modifiedAt: number;
}

/** The organisation's file storage. */
export interface ObjectStore {
  /** Returns null if `key` doesn't exist. */
  getObject(key: string): Promise<Buffer | null>;
  /** Returns null if `key` doesn't exist. */
  getObjectSize(key: string): Promise<number | null>;
  putObject(key: string, content: Buffer, mime: string): Promise<void>;
  copyObject(sourceKey: string, targetKey: string): Promise<void>;
  /** Succeeds if `key` doesn't exist. */
  deleteObject(key: string): Promise<void>;
  /** Yields the objects under `prefix`, one result page at a time. */
  listObjects(prefix: string): AsyncIterable<ObjectEntry[]>;
  /** A short-lived link for a PUT of exactly `sizeBytes`. It can be reused until it expires. */
  createUploadUrl(key: string, sizeBytes: number): Promise<string>;
  /** A short-lived link for a GET. With `fileName`, the response is a download under that name. */
  createDownloadUrl(key: string, fileName?: string): Promise<string>;
}
