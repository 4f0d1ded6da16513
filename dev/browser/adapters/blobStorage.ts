import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { resolveMime } from '../../../src/services/fileNames';
import { createTemporaryUri } from '../../../src/services/fileUris';
import type { LocalFile } from '../../../src/services/LocalFile';

const store = createStore('chancery-files', 'files');

export async function readBlob(uri: string): Promise<File> {
  const file = await get<File>(uri, store);
  if (!file) {
    throw new Error(`No file exists at ${uri}.`);
  }
  return file;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  // Copies the content, because a picked File only refers to a path on disk.
  const content = await blob.arrayBuffer();
  const type = resolveMime(uri, blob.type);
  await set(uri, new File([content], uri, { type }), store);
}

/** Returns `uri` if it is a file, or else the files in the tree below it. */
export async function listFileUris(uri: string): Promise<string[]> {
  const fileUris = await keys<string>(store);
  return fileUris.filter(
    fileUri => fileUri === uri || fileUri.startsWith(`${uri}/`),
  );
}

export async function removeBlobs(uri: string): Promise<void> {
  await delMany(await listFileUris(uri), store);
}

export async function writeTemporaryFile(
  blob: Blob,
  fileName: string,
): Promise<LocalFile> {
  const uri = createTemporaryUri(fileName);
  await writeBlob(uri, blob);
  return {
    uri,
    fileName,
    mime: resolveMime(fileName, blob.type),
    sizeBytes: blob.size,
  };
}
