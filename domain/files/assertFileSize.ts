import { DomainError } from '../common/DomainError';
import { BYTES_PER_MEGABYTE } from './limits';
import { MAX_BYTES_BY_UPLOAD_KIND, type UploadKind } from './StagedUpload';

/** Throws `files.empty` or `files.tooLarge`. */
export function assertFileSize(
  { fileName, sizeBytes }: { fileName: string; sizeBytes: number },
  kind: UploadKind,
): void {
  const maxBytes = MAX_BYTES_BY_UPLOAD_KIND[kind];
  if (sizeBytes === 0) {
    throw new DomainError('files.empty', { fileName });
  }
  if (sizeBytes > maxBytes) {
    throw new DomainError('files.tooLarge', {
      fileName,
      maxMegabytes: maxBytes / BYTES_PER_MEGABYTE,
    });
  }
}
