import type {
  ScanPage,
  ScanRepository,
} from '../../repositories/ScanRepository';
import type { Adapters } from '../../services/Adapters';
import type { CameraHandle } from '../../services/Camera';
import { PAGE_ENCODING, THUMBNAIL_ENCODING } from './scanLimits';

export type ScanAdapters = Pick<Adapters, 'fileSystem' | 'imageResizer'>;

export async function capturePage(
  { fileSystem, imageResizer }: ScanAdapters,
  repository: ScanRepository,
  camera: CameraHandle,
): Promise<ScanPage> {
  const photo = await camera.capturePhoto();
  try {
    const image = await imageResizer.resizeToJpeg(photo, PAGE_ENCODING);
    const thumbnail = await imageResizer.resizeToJpeg(
      image,
      THUMBNAIL_ENCODING,
    );
    return await repository.createPage(image, thumbnail);
  } finally {
    await fileSystem.remove(photo.uri);
  }
}
