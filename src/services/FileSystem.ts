export interface DirectoryEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
  modifiedAt: number;
}

/**
 * The app's private storage. URIs come from `fileUris.ts`. Operations that
 * write create missing parent directories and replace an existing file.
 */
export interface FileSystem {
  exists(uri: string): Promise<boolean>;
  copy(sourceUri: string, targetUri: string): Promise<void>;
  move(sourceUri: string, targetUri: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or a directory tree. Does nothing if `uri` doesn't exist. */
  remove(uri: string): Promise<void>;
  getSize(uri: string): Promise<number>;
  /** Returns the direct children, or none if the directory doesn't exist. */
  list(directoryUri: string): Promise<DirectoryEntry[]>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(uri: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI for `<Image>`, valid until the app restarts. */
  getDisplayUri(uri: string): Promise<string>;
}
