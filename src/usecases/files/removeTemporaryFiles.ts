import { isPresent } from '../../../domain/common/arrays';
import type { FileSystem } from '../../services/FileSystem';
import { TEMPORARY_DIRECTORY_URI } from '../../services/fileUris';
import type { LocalFile } from '../../services/LocalFile';

/** Leaves durable files alone. A failure is ignored, because the next launch removes all temporary files. */
export async function removeTemporaryFiles(
  fileSystem: FileSystem,
  files: readonly LocalFile[],
): Promise<void> {
  const uris = files
    .flatMap(file => [file.uri, file.previewUri])
    .filter(isPresent)
    .filter(uri => uri.startsWith(TEMPORARY_DIRECTORY_URI));
  await Promise.allSettled(uris.map(uri => fileSystem.remove(uri)));
}
