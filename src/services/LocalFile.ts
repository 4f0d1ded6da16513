/** A file in the app's own storage. */
export interface LocalFile {
  /**
   * A `FileSystem` URI, such as `durable:/queue/scan.jpg`. It is safe to
   * persist. To render the file, call `FileSystem.getDisplayUri`.
   */
  uri: string;
  /** The name shown to users, which may differ from the last segment of `uri`. */
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** For a PDF joined from camera pages: a temporary JPEG of its first page. */
  previewUri?: string;
  /** Text that the device recognised on the file's first page. */
  ocrText?: string;
}
