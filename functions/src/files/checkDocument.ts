import { DomainError } from '../../../domain/common/DomainError';
import { assertFileSize } from '../../../domain/files/assertFileSize';
import {
  isDocumentMime,
  PREVIEW_ERROR_CODES,
  type DocumentMime,
  type StoredFile,
} from '../../../domain/files/StoredFile';
import type { NamedContent } from './documents/PagedDocument';
import { withDocument } from './documents/withDocument';

/** PDF readers accept a header anywhere in this many leading bytes. */
const PDF_HEADER_WINDOW_BYTES = 1024;

export type FileDescription = Pick<
  StoredFile,
  'mime' | 'pageCount' | 'previewError'
>;

/** Returns null unless `content` is one of the five accepted types. */
export async function detectDocumentMime(
  content: Buffer,
): Promise<DocumentMime | null> {
  const { fileTypeFromBuffer } = await import('file-type');
  const mime = (await fileTypeFromBuffer(content))?.mime;
  if (mime === undefined) {
    return content.subarray(0, PDF_HEADER_WINDOW_BYTES).includes('%PDF-')
      ? 'application/pdf'
      : null;
  }
  if (mime === 'image/heif') {
    return 'image/heic';
  }
  return isDocumentMime(mime) ? mime : null;
}

/**
 * Refuses a file of the wrong size or type, or past the page or pixel limit.
 * A locked or damaged file passes, with `previewError` set.
 */
export async function checkDocument({
  fileName,
  content,
}: NamedContent): Promise<FileDescription> {
  assertFileSize({ fileName, sizeBytes: content.length }, 'attachment');
  const mime = await detectDocumentMime(content);
  if (!mime) {
    throw new DomainError('files.wrongType', { fileName });
  }
  try {
    const pageCount = await withDocument(
      { fileName, content, mime },
      async document => document.pageCount,
    );
    return { mime, pageCount, previewError: null };
  } catch (error) {
    const previewError = PREVIEW_ERROR_CODES.find(
      code => error instanceof DomainError && error.code === code,
    );
    if (!previewError) {
      throw error;
    }
    return { mime, pageCount: 0, previewError };
  }
}
