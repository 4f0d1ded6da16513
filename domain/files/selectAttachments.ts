import {
  DomainError,
  toErrorDetails,
  type ErrorDetails,
} from '../common/DomainError';
import { assertFileSize } from './assertFileSize';
import { MAX_ATTACHMENT_COUNT } from './StagedUpload';
import { isDocumentMime, type StoredFile } from './StoredFile';

type FileSummary = Pick<StoredFile, 'fileName' | 'mime' | 'sizeBytes'>;

function assertAttachable(file: FileSummary, remainingCount: number): void {
  const { fileName } = file;
  if (!isDocumentMime(file.mime)) {
    throw new DomainError('files.wrongType', { fileName });
  }
  assertFileSize(file, 'attachment');
  if (remainingCount <= 0) {
    throw new DomainError('files.tooMany', {
      fileName,
      maxCount: MAX_ATTACHMENT_COUNT,
    });
  }
}

/** Accepts up to `remainingCount` valid files, and gives the cause for each other one. */
export function selectAttachments<File extends FileSummary>(
  candidates: readonly File[],
  remainingCount: number,
) {
  const accepted: File[] = [];
  const refusals: ErrorDetails[] = [];
  for (const file of candidates) {
    try {
      assertAttachable(file, remainingCount - accepted.length);
      accepted.push(file);
    } catch (error) {
      refusals.push(toErrorDetails(error));
    }
  }
  return { accepted, refusals };
}
