import type { StoredFile } from '../../../domain/files/StoredFile';
import { UNCONFIRMED_PREFIX } from './storageKeys';
import type { StorageServices } from './storedFiles';

/**
 * Makes a later sweep delete each of `files` that then has no attachment document.
 * Call it before the commit that creates or deletes those documents.
 */
export async function markUnconfirmed(
  { objectStore }: StorageServices,
  files: StoredFile[],
): Promise<void> {
  await Promise.all(
    files.map(({ id, storageKey }) =>
      objectStore.putObject(
        UNCONFIRMED_PREFIX + id,
        Buffer.from(storageKey),
        'text/plain',
      ),
    ),
  );
}
