import { v4 as createUuid } from 'uuid';
import { assertFileSize } from '../../../domain/files/assertFileSize';
import type { FileLocator } from '../../../domain/files/contracts';
import type {
  StagedUpload,
  UploadKind,
} from '../../../domain/files/StagedUpload';
import { toMediaKey } from '../../api/mediaLinks';
import type { LocalFile } from '../../services/LocalFile';
import type { TransferOptions } from '../../services/MediaStore';
import { DomainError } from '../../../domain/common/DomainError';
import type { FileServices } from './FileServices';

export type UploadServices = Pick<FileServices, 'fileSystem' | 'mediaStore'>;

export function getUploadLocator(
  uploadId: string,
  kind: UploadKind = 'attachment',
): FileLocator {
  return { parentType: 'upload', parentId: kind, fileId: uploadId };
}

/**
 * Stages one file. The result can be stored and passed to a command for three
 * days; after `files.uploadMissing` or `files.uploadCorrupted`, upload again.
 */
export async function uploadFile(
  { fileSystem, mediaStore }: UploadServices,
  file: LocalFile,
  {
    kind = 'attachment',
    ...options
  }: TransferOptions & { kind?: UploadKind } = {},
): Promise<StagedUpload> {
  const { fileName, sizeBytes } = file;
  assertFileSize(file, kind);
  if (!(await fileSystem.exists(file.uri))) {
    throw new DomainError('files.localFileMissing', { fileName });
  }
  const uploadId = createUuid();
  const sha256 = await fileSystem.computeSha256(file.uri);
  await mediaStore.put(
    file,
    toMediaKey(getUploadLocator(uploadId, kind)),
    options,
  );
  return {
    uploadId,
    fileName,
    sizeBytes,
    sha256,
    ocrText: file.ocrText ?? null,
  };
}
