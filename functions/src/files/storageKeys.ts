import type { PageImageSize } from '../../../domain/files/contracts';

export const STAGING_PREFIX = 'staging/';
export const DOWNLOADS_PREFIX = 'downloads/';
export const PREVIEWS_PREFIX = 'previews/';
/** Holds a marker, named by attachment id, for each original whose command may not have committed. */
export const UNCONFIRMED_PREFIX = 'unconfirmed/';

export function getStagingKey(userId: string, uploadId: string): string {
  return `${STAGING_PREFIX}${userId}/${uploadId}`;
}

export function getOriginalKey(fileId: string): string {
  return `originals/${fileId}`;
}

export function getPreviewPrefix(storageKey: string): string {
  return `${PREVIEWS_PREFIX}${storageKey}/`;
}

export function getPageImageKey(
  storageKey: string,
  size: PageImageSize,
  pageIndex: number,
): string {
  return `${getPreviewPrefix(storageKey)}${size}-${pageIndex}.jpg`;
}
