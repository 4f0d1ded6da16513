import { DomainError } from '../common/DomainError';

/** True if a staged file has expired or changed, so that uploading it again can succeed. */
export function isStaleUploadError(error: unknown): boolean {
  return (
    error instanceof DomainError &&
    (error.code === 'files.uploadMissing' ||
      error.code === 'files.uploadCorrupted')
  );
}
