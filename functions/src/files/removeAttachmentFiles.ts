import pLimit from 'p-limit';
import type { StoredFile } from '../../../domain/files/StoredFile';
import { getPreviewPrefix } from './storageKeys';
import type { StorageServices } from './storedFiles';

const limitDeletions = pLimit(16);

export async function deleteObjects(
  { objectStore }: StorageServices,
  keys: string[],
): Promise<void> {
  await Promise.all(
    keys.map(key => limitDeletions(() => objectStore.deleteObject(key))),
  );
}

/** Deletes the originals and their page images. Idempotent. Call it after the documents' deletion has committed. */
export async function removeAttachmentFiles(
  services: StorageServices,
  attachments: readonly Pick<StoredFile, 'storageKey'>[],
): Promise<void> {
  for (const { storageKey } of attachments) {
    await services.objectStore.deleteObject(storageKey);
    for await (const entries of services.objectStore.listObjects(
      getPreviewPrefix(storageKey),
    )) {
      await deleteObjects(
        services,
        entries.map(entry => entry.key),
      );
    }
  }
}
