import { DomainError } from '../../../../domain/common/DomainError';
import { assertFileSize } from '../../../../domain/files/assertFileSize';
import type { EntryOrigin } from '../../../../domain/intake/IntakeEntry';
import {
  BATCH_MIMES,
  MAX_BATCH_PAGE_COUNT,
  type ScanBatch,
} from '../../../../domain/intake/ScanBatch';
import { detectDocumentMime } from '../../files/checkDocument';
import type { NamedContent } from '../../files/documents/PagedDocument';
import { withDocument } from '../../files/documents/withDocument';
import { buildStoredFile, type StorageServices } from '../../files/storedFiles';

/** Checks and stores the file, and returns its batch, uncommitted. Idempotent for one `origin.id`. */
export async function storeScanBatch(
  { objectStore }: StorageServices,
  { id, siteId, receivedAt, sourceId, sourceName }: EntryOrigin,
  source: NamedContent,
): Promise<ScanBatch> {
  const { fileName, content } = source;
  const mime = await detectDocumentMime(content);
  if (!mime || !BATCH_MIMES.includes(mime)) {
    throw new DomainError('intake.batchWrongType', { fileName });
  }
  assertFileSize({ fileName, sizeBytes: content.length }, 'scanBatch');
  const pageCount = await withDocument(
    { fileName, content, mime },
    async document => document.pageCount,
  );
  if (pageCount > MAX_BATCH_PAGE_COUNT) {
    throw new DomainError('files.tooManyPages', {
      fileName,
      maxPageCount: MAX_BATCH_PAGE_COUNT,
    });
  }
  const file = buildStoredFile(id, source, {
    mime,
    pageCount,
    previewError: null,
  });
  await objectStore.putObject(file.storageKey, content, mime);
  return {
    id,
    siteId,
    receivedAt,
    sourceId,
    sourceName,
    state: 'analysing',
    file,
    pages: [],
    registeredEntryIds: [],
    version: 0,
  };
}
