import type { LocalFile } from './LocalFile';

/** `attachment` offers PDF, JPEG, PNG, HEIC and TIFF files. */
export type FileCategory = 'attachment' | 'csv' | 'any';

interface PickFilesOptions {
  category: FileCategory;
  allowMultiple: boolean;
}

export interface FilePicker {
  /**
   * Returns temporary copies of the chosen files, or none if the user cancels.
   * The caller validates type, size and count.
   */
  pickFiles(options: PickFilesOptions): Promise<LocalFile[]>;
}
