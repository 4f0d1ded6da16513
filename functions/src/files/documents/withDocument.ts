import { DomainError } from '../../../../domain/common/DomainError';
import { MAX_PAGE_COUNT } from '../../../../domain/files/limits';
import { isDocumentMime } from '../../../../domain/files/StoredFile';
import type { PagedDocument, TypedContent } from './PagedDocument';

/** Decoders are imported on demand, so that functions that open no file don't load them. */
async function openDocument(file: TypedContent): Promise<PagedDocument> {
  if (!isDocumentMime(file.mime)) {
    throw new DomainError('files.noPreview', { fileName: file.fileName });
  }
  switch (file.mime) {
    case 'application/pdf':
      return (await import('./openPdf')).openPdf(file);
    case 'image/heic':
      return (await import('./openHeic')).openHeic(file);
    default:
      return (await import('./openRaster')).openRaster(file);
  }
}

/**
 * Opens `file` for the duration of `read`. Opening decodes no page. It throws
 * `files.needsPassword`, `files.damaged`, `files.noPreview`,
 * `files.tooManyPages` or `files.tooManyPixels`.
 */
export async function withDocument<Result>(
  file: TypedContent,
  read: (document: PagedDocument) => Promise<Result>,
): Promise<Result> {
  const { fileName } = file;
  const document = await openDocument(file);
  try {
    if (document.pageCount === 0) {
      throw new DomainError('files.damaged', { fileName });
    }
    if (document.pageCount > MAX_PAGE_COUNT) {
      throw new DomainError('files.tooManyPages', {
        fileName,
        maxPageCount: MAX_PAGE_COUNT,
      });
    }
    return await read(document);
  } finally {
    document.close();
  }
}
