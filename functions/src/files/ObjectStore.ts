/** The organisation's file storage. */
export interface ObjectStore {
  /** Returns null if `key` doesn't exist. */
  getObject(key: string): Promise<Buffer | null>;
  putObject(key: string, content: Buffer, mime: string): Promise<void>;
  deleteObject(key: string): Promise<void>;
}
