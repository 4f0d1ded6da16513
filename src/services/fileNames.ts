const EXTENSION_PATTERN = /\.([a-z0-9]{1,8})$/i;

const MIME_BY_EXTENSION: Record<string, string> = {
  csv: 'text/csv',
  heic: 'image/heic',
  heif: 'image/heic',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  tif: 'image/tiff',
  tiff: 'image/tiff',
};

/** Returns the lower-case extension without its dot, or '' if there is none. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}

/**
 * Prefers the extension, because pickers report non-standard types such as
 * `image/jpg` and `text/comma-separated-values`.
 */
export function resolveMime(
  fileName: string,
  reportedMime?: string | null,
): string {
  return (
    MIME_BY_EXTENSION[getExtension(fileName)] ||
    reportedMime ||
    'application/octet-stream'
  );
}
