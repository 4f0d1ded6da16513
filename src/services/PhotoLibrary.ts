import type { LocalFile } from './LocalFile';

export interface PhotoLibrary {
  /**
   * Returns temporary copies of the chosen photos, or none if the user cancels.
   * Older Android versions ignore `maxCount`, so the caller validates the count.
   */
  pickPhotos(options: { maxCount: number }): Promise<LocalFile[]>;
}
