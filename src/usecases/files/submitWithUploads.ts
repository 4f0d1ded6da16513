import { isStaleUploadError } from '../../../domain/files/isStaleUploadError';
import type { StagedUpload } from '../../../domain/files/StagedUpload';
import type { LocalFile } from '../../services/LocalFile';
import { uploadFile, type UploadServices } from './uploadFile';

/**
 * Uploads `files` one at a time, then calls `submit`. `uploadsByUri` records
 * finished uploads, so a retry sends no file twice and repeats the same input.
 */
export async function submitWithUploads<Result>(
  services: UploadServices,
  uploadsByUri: Map<string, StagedUpload>,
  files: readonly LocalFile[],
  submit: (uploads: StagedUpload[]) => Promise<Result>,
): Promise<Result> {
  const uploads: StagedUpload[] = [];
  for (const file of files) {
    const upload =
      uploadsByUri.get(file.uri) ?? (await uploadFile(services, file));
    uploadsByUri.set(file.uri, upload);
    uploads.push({ ...upload, ocrText: file.ocrText ?? null });
  }
  try {
    return await submit(uploads);
  } catch (error) {
    if (isStaleUploadError(error)) {
      uploadsByUri.clear();
    }
    throw error;
  }
}
