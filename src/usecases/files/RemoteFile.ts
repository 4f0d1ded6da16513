import type { FileLocator } from '../../../domain/files/contracts';
import type { StoredFile } from '../../../domain/files/StoredFile';

/** An attachment, or any other stored file with the record that it belongs to. */
export type RemoteFile = Omit<StoredFile, 'sha256' | 'storageKey'> &
  Omit<FileLocator, 'fileId'>;

export function getFileLocator({
  parentType,
  parentId,
  id,
}: RemoteFile): FileLocator {
  return { parentType, parentId, fileId: id };
}
