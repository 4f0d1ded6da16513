import { v4 as createUuid } from 'uuid';
import { getExtension } from './fileNames';

// URIs are relative to a storage root because iOS changes the absolute path
// of an app's container on each update.

/** Files that stay until the app removes them. */
export const DURABLE_ROOT = 'durable:';
/** Files that the operating system may remove when storage is low. */
export const CACHE_ROOT = 'cache:';

export function getDurableUri(...segments: string[]): string {
  return [DURABLE_ROOT, ...segments].join('/');
}

export function getCacheUri(...segments: string[]): string {
  return [CACHE_ROOT, ...segments].join('/');
}

/** Holds picked, captured and generated files. Move a file out to keep it. */
export const TEMPORARY_DIRECTORY_URI = getCacheUri('temporary');

/** Returns an unused URI with the extension of `fileName`. */
export function createTemporaryUri(fileName: string): string {
  const extension = getExtension(fileName) || 'bin';
  return `${TEMPORARY_DIRECTORY_URI}/${createUuid()}.${extension}`;
}
