import { createHash } from 'node:crypto';
import type { FileSystem } from '../../../src/services/FileSystem';
import type { KeyValueStore } from '../../../src/services/KeyValueStore';

export function createMemoryKeyValueStore(
  values = new Map<string, string>(),
): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createMemoryFileSystem(
  files = new Map<string, Uint8Array>(),
): FileSystem {
  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) {
      throw new Error(`No file has uri=${uri}`);
    }
    return bytes;
  }
  const listTree = (uri: string) =>
    [...files.keys()].filter(key => key === uri || key.startsWith(`${uri}/`));

  return {
    exists: async uri => listTree(uri).length > 0,
    async copy(sourceUri, targetUri) {
      files.set(targetUri, getBytes(sourceUri));
    },
    async move(sourceUri, targetUri) {
      files.set(targetUri, getBytes(sourceUri));
      files.delete(sourceUri);
    },
    readBytes: async uri => getBytes(uri),
    readBase64: async uri => Buffer.from(getBytes(uri)).toString('base64'),
    async writeBytes(uri, bytes) {
      files.set(uri, bytes);
    },
    remove: async uri => listTree(uri).forEach(key => files.delete(key)),
    async list(directoryUri) {
      const names = listTree(directoryUri).map(key =>
        key.slice(directoryUri.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)].map(name => {
        const uri = `${directoryUri}/${name}`;
        return {
          uri,
          name,
          isDirectory: !files.has(uri),
          sizeBytes: files.get(uri)?.length ?? 0,
          modifiedAt: 0,
        };
      });
    },
    getSize: async uri => getBytes(uri).length,
    computeSha256: async uri =>
      createHash('sha256').update(getBytes(uri)).digest('hex'),
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    getDisplayUri: async uri => uri,
  };
}
