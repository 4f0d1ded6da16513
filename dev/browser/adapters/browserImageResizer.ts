import { replaceExtension } from '../../../src/services/fileNames';
import type { ImageResizer } from '../../../src/services/ImageResizer';
import { readBlob, writeTemporaryFile } from './blobStorage';
import { renderJpeg } from './renderJpeg';

export const browserImageResizer: ImageResizer = {
  async resizeToJpeg(file, { maxEdgePixels, quality, rotation = 0 }) {
    const bitmap = await createImageBitmap(await readBlob(file.uri));
    const longerEdge = Math.max(bitmap.width, bitmap.height);
    const { blob, width, height } = await renderJpeg(bitmap, {
      scale: Math.min(1, maxEdgePixels / longerEdge),
      rotation,
      quality,
    });
    const fileName = replaceExtension(file.fileName, 'jpg');
    return { ...(await writeTemporaryFile(blob, fileName)), width, height };
  },
};
