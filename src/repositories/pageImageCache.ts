import type { PageImageSize } from '../../domain/files/contracts';
import { BYTES_PER_MEGABYTE } from '../../domain/files/limits';
import type { FileSystem } from '../services/FileSystem';
import { USER_FILES_DIRECTORY_URI } from './DeviceCache';

export const MAX_PAGE_CACHE_BYTES = 150 * BYTES_PER_MEGABYTE;
const FORMAT_VERSION = 1;

interface PageImageId {
  /** The item or form that holds the file. */
  parentId: string;
  fileId: string;
  size: PageImageSize;
  pageIndex: number;
}

/** One user's page images, for offline reading. A disk failure is a cache miss. */
export function createPageImageCache(fileSystem: FileSystem, userId: string) {
  const directoryUri = `${USER_FILES_DIRECTORY_URI}/${userId}/pages-v${FORMAT_VERSION}`;
  const getImageUri = ({ parentId, fileId, size, pageIndex }: PageImageId) =>
    `${directoryUri}/${parentId}-${fileId}-${size}-${pageIndex}.jpg`;

  async function evictOldest(): Promise<void> {
    const entries = await fileSystem.list(directoryUri);
    entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
    let totalBytes = 0;
    for (const entry of entries) {
      totalBytes += entry.sizeBytes;
      if (totalBytes > MAX_PAGE_CACHE_BYTES) {
        await fileSystem.remove(entry.uri);
      }
    }
  }

  async function writeAtomically(
    id: PageImageId,
    bytes: Uint8Array,
  ): Promise<void> {
    const uri = getImageUri(id);
    await fileSystem.writeBytes(`${uri}.partial`, bytes);
    await fileSystem.move(`${uri}.partial`, uri);
    await evictOldest();
  }

  async function removeImages(parentIds: string[]): Promise<void> {
    for (const { name, uri } of await fileSystem.list(directoryUri)) {
      if (parentIds.some(parentId => name.startsWith(`${parentId}-`))) {
        await fileSystem.remove(uri);
      }
    }
  }

  return {
    removePages: (parentIds: string[]): Promise<void> =>
      removeImages(parentIds).catch(() => undefined),
    readBase64: (id: PageImageId): Promise<string | null> =>
      fileSystem.readBase64(getImageUri(id)).catch(() => null),
    writeBytes: (id: PageImageId, bytes: Uint8Array): Promise<void> =>
      writeAtomically(id, bytes).catch(() => undefined),
  };
}

export type PageImageCache = ReturnType<typeof createPageImageCache>;
