import type { LocalFile } from '../../services/LocalFile';

export interface ReadableScan {
  fileUri: string;
  imageUri: string;
}

/** Android can't decode TIFF, and neither platform's image decoder opens a PDF. */
const DECODABLE_MIMES = ['image/jpeg', 'image/png', 'image/heic'];

/** The first of `files` that is a photo, or a PDF joined from camera pages. */
export function findFirstScan(
  files: readonly LocalFile[],
): ReadableScan | null {
  const file = files.find(
    ({ mime, previewUri }) => previewUri || DECODABLE_MIMES.includes(mime),
  );
  return file
    ? { fileUri: file.uri, imageUri: file.previewUri ?? file.uri }
    : null;
}
