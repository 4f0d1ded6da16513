import type { FileSystem } from '../src/services/FileSystem';
import { getDurableUri } from '../src/services/fileUris';
import type { MediaStore } from '../src/services/MediaStore';

function getLocalUri(key: string): string {
  return getDurableUri('media', key);
}

/**
 * Keeps files under the app's document directory. It also passes them on to
 * `serverStore`, so that the functions and other devices can read them.
 */
export function createLocalMediaStore(
  fileSystem: FileSystem,
  serverStore: MediaStore,
): MediaStore {
  return {
    async put(file, key, options) {
      await serverStore.put(file, key, options);
      await fileSystem.copy(file.uri, getLocalUri(key));
    },
    async getUrl(key) {
      const uri = getLocalUri(key);
      return (await fileSystem.exists(uri))
        ? fileSystem.getDisplayUri(uri)
        : serverStore.getUrl(key);
    },
    async remove(key) {
      await serverStore.remove(key);
      await fileSystem.remove(getLocalUri(key));
    },
  };
}
