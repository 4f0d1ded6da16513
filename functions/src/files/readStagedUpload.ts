import { DomainError } from '../../../domain/common/DomainError';
import { assertFileSize } from '../../../domain/files/assertFileSize';
import type {
  StagedUpload,
  UploadKind,
} from '../../../domain/files/StagedUpload';
import { getStagingKey } from './storageKeys';
import { computeSha256, type StorageServices } from './storedFiles';

/**
 * Copies a file that `userId` staged into memory, and verifies the size and
 * SHA-256 of that copy, which a later PUT to the staging key can't change.
 */
export async function readStagedUpload(
  { objectStore }: StorageServices,
  userId: string,
  upload: Omit<StagedUpload, 'ocrText'>,
  kind: UploadKind,
): Promise<Buffer> {
  const { fileName } = upload;
  assertFileSize(upload, kind);
  const key = getStagingKey(userId, upload.uploadId);
  const sizeBytes = await objectStore.getObjectSize(key);
  if (sizeBytes === null) {
    throw new DomainError('files.uploadMissing', { fileName });
  }
  const content =
    sizeBytes === upload.sizeBytes ? await objectStore.getObject(key) : null;
  if (!content || computeSha256(content) !== upload.sha256) {
    throw new DomainError('files.uploadCorrupted', { fileName });
  }
  return content;
}
