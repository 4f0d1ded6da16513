const DOCUMENT_MIMES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/tiff',
] as const;
export type DocumentMime = (typeof DOCUMENT_MIMES)[number];

export function isDocumentMime(mime: unknown): mime is DocumentMime {
  return DOCUMENT_MIMES.some(documentMime => documentMime === mime);
}

/** The reasons for which a file is kept without page images. */
export const PREVIEW_ERROR_CODES = [
  'files.needsPassword',
  'files.damaged',
  'files.noPreview',
] as const;
type PreviewErrorCode = (typeof PREVIEW_ERROR_CODES)[number];

/** A checked, immutable file in the object store. */
export interface StoredFile {
  id: string;
  fileName: string;
  /** Detected from the content, not from `fileName`. */
  mime: string;
  sizeBytes: number;
  sha256: string;
  storageKey: string;
  /** Zero when `previewError` is set. */
  pageCount: number;
  previewError: PreviewErrorCode | null;
}
