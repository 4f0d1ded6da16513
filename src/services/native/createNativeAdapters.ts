import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '../Adapters';
import { createLinkMediaStore } from '../createLinkMediaStore';
import { TEMPORARY_DIRECTORY_URI } from '../fileUris';
import { createNativeOcr } from '../reading/createNativeOcr';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { nativeCamera } from './nativeCamera';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeDocumentView } from './NativeDocumentView';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeImageResizer } from './nativeImageResizer';
import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativeSecureStore } from './nativeSecureStore';
import { nativeFileDownloader, uploadNativeFile } from './nativeTransfers';
import { nativeViewCapture } from './nativeViewCapture';

/** Call once, at launch: it also removes the previous run's temporary files. */
export function createNativeAdapters(): Adapters {
  nativeFileSystem.remove(TEMPORARY_DIRECTORY_URI).catch(console.warn);
  return {
    secureStore: nativeSecureStore,
    keyValueStore: AsyncStorage,
    fileSystem: nativeFileSystem,
    filePicker: nativeFilePicker,
    photoLibrary: nativePhotoLibrary,
    camera: nativeCamera,
    imageResizer: nativeImageResizer,
    ocr: createNativeOcr(),
    createMediaStore: links => createLinkMediaStore(links, uploadNativeFile),
    fileDownloader: nativeFileDownloader,
    fileSharer: nativeFileSharer,
    viewCapture: nativeViewCapture,
    network: createNativeNetworkMonitor(),
    deviceLanguage: {
      getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    },
    DatePicker: NativeDatePicker,
    DocumentView: NativeDocumentView,
  };
}
