import Resizer from '@bam.tech/react-native-image-resizer';
import { replaceExtension } from '../fileNames';
import type { ImageResizer, LocalImage, ResizeOptions } from '../ImageResizer';
import type { LocalFile } from '../LocalFile';
import { importNativeFile, nativeFileSystem } from './nativeFileSystem';
import { toFileUrl } from './nativePaths';

async function resizeImage(
  file: LocalFile,
  { maxEdgePixels, quality, rotation = 0 }: ResizeOptions,
): Promise<LocalImage> {
  const outputPath = null;
  const keepMetadata = false;
  const { path, width, height } = await Resizer.createResizedImage(
    toFileUrl(file.uri),
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    quality,
    rotation,
    outputPath,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  const fileName = replaceExtension(file.fileName, 'jpg');
  return { ...(await importNativeFile(path, fileName)), width, height };
}

export const nativeImageResizer: ImageResizer = {
  async resizeToJpeg(file, options) {
    if (!options.rotation) {
      return resizeImage(file, options);
    }
    // On iOS a rotation replaces the EXIF orientation, so apply that first.
    const uprightImage = await resizeImage(file, {
      maxEdgePixels: options.maxEdgePixels,
      quality: 100,
    });
    try {
      return await resizeImage(uprightImage, options);
    } finally {
      await nativeFileSystem.remove(uprightImage.uri);
    }
  },
};
