import type { LocalFile } from '../../services/LocalFile';
import { findDeviceImage } from '../files/createLocalPageSource';

export interface ReadableScan {
  fileUri: string;
  imageUri: string;
}

/** The first of `files` that is a photo, or a PDF joined from camera pages. */
export function findFirstScan(
  files: readonly LocalFile[],
): ReadableScan | null {
  for (const file of files) {
    const image = findDeviceImage(file);
    if (image) {
      return { fileUri: file.uri, imageUri: image.uri };
    }
  }
  return null;
}
