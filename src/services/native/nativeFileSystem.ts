import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { resolveMime } from '../fileNames';
import type { DirectoryEntry, FileSystem } from '../FileSystem';
import { createTemporaryUri } from '../fileUris';
import type { LocalFile } from '../LocalFile';
import { parseNativePath, toFileUrl, toNativePath } from './nativePaths';

const WRITE_CHUNK_BYTES = 256 * 1024;

async function removeIfExists(uri: string): Promise<void> {
  const path = toNativePath(uri);
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/**
 * Returns the native path of `uri`, with its parent directory created and any
 * existing file removed, since iOS refuses to copy or move onto one.
 */
export async function prepareTargetPath(uri: string): Promise<string> {
  const path = toNativePath(uri);
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  await removeIfExists(uri);
  return path;
}

async function transferFile(
  operation: (sourcePath: string, targetPath: string) => Promise<void>,
  sourceUri: string,
  targetUri: string,
): Promise<void> {
  const sourcePath = toNativePath(sourceUri);
  // Rejects a missing source before the target is removed.
  await fs.stat(sourcePath);
  if (sourceUri !== targetUri) {
    await operation(sourcePath, await prepareTargetPath(targetUri));
  }
}

async function listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
  const path = toNativePath(directoryUri);
  const items = (await fs.exists(path)) ? await fs.readDir(path) : [];
  return items.map(item => ({
    uri: `${directoryUri}/${item.name}`,
    name: item.name,
    isDirectory: item.isDirectory(),
    sizeBytes: item.isDirectory() ? 0 : item.size,
    modifiedAt: item.mtime?.getTime() ?? 0,
  }));
}

function readBase64(uri: string): Promise<string> {
  return fs.readFile(toNativePath(uri), 'base64');
}

/** Encodes in chunks to keep the screen responsive. `uri` never holds a partial file. */
async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const partialUri = createTemporaryUri('write.part');
  const partialPath = await prepareTargetPath(partialUri);
  try {
    await fs.writeFile(partialPath, '');
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
      await fs.appendFile(partialPath, fromByteArray(chunk), 'base64');
    }
    await transferFile(fs.moveFile, partialUri, uri);
  } finally {
    await removeIfExists(partialUri);
  }
}

export const nativeFileSystem: FileSystem = {
  exists: uri => fs.exists(toNativePath(uri)),
  copy: (sourceUri, targetUri) =>
    transferFile(fs.copyFile, sourceUri, targetUri),
  move: (sourceUri, targetUri) =>
    transferFile(fs.moveFile, sourceUri, targetUri),
  readBytes: async uri => toByteArray(await readBase64(uri)),
  readBase64,
  writeBytes,
  remove: removeIfExists,
  getSize: async uri => (await fs.stat(toNativePath(uri))).size,
  list: listDirectory,
  computeSha256: uri => fs.hash(toNativePath(uri), 'sha256'),
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  getDisplayUri: async uri => toFileUrl(uri),
};

/** Moves a file that a native library wrote into the temporary directory. */
export async function importNativeFile(
  pathOrUrl: string,
  fileName: string,
  reportedMime?: string | null,
): Promise<LocalFile> {
  const uri = createTemporaryUri(fileName);
  await fs.moveFile(parseNativePath(pathOrUrl), await prepareTargetPath(uri));
  return {
    uri,
    fileName,
    mime: resolveMime(fileName, reportedMime),
    sizeBytes: await nativeFileSystem.getSize(uri),
  };
}
