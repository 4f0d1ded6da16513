import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../PhotoLibrary';
import { importNativeFile } from './nativeFileSystem';

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhotos({ maxCount }) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // In the other modes, iOS returns HEIC content under a .jpg name.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
      );
    }
    return Promise.all(
      assets.flatMap(({ uri, fileName, type }) =>
        uri ? [importNativeFile(uri, fileName ?? 'photo.jpg', type)] : [],
      ),
    );
  },
};
