import { fromByteArray } from 'base64-js';
import type {
  DirectoryEntry,
  FileSystem,
} from '../../../src/services/FileSystem';
import { listFileUris, readBlob, removeBlobs, writeBlob } from './blobStorage';

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  await writeBlob(targetUri, await readBlob(sourceUri));
}

async function listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
  const entriesByName = new Map<string, DirectoryEntry>();
  for (const fileUri of await listFileUris(directoryUri)) {
    const [name = ''] = fileUri.slice(directoryUri.length + 1).split('/');
    const uri = `${directoryUri}/${name}`;
    const isDirectory = uri !== fileUri;
    const file = await readBlob(fileUri);
    entriesByName.set(name, {
      uri,
      name,
      isDirectory,
      sizeBytes: isDirectory ? 0 : file.size,
      modifiedAt: file.lastModified,
    });
  }
  return [...entriesByName.values()];
}

export const browserFileSystem: FileSystem = {
  exists: async uri => (await listFileUris(uri)).length > 0,
  copy: copyFile,
  async move(sourceUri, targetUri) {
    if (sourceUri !== targetUri) {
      await copyFile(sourceUri, targetUri);
      await removeBlobs(sourceUri);
    }
  },
  readBytes,
  readBase64: async uri => fromByteArray(await readBytes(uri)),
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  remove: removeBlobs,
  getSize: async uri => (await readBlob(uri)).size,
  list: listDirectory,
  async computeSha256(uri) {
    const digest = await crypto.subtle.digest('SHA-256', await readBytes(uri));
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getDisplayUri: async uri => URL.createObjectURL(await readBlob(uri)),
};
