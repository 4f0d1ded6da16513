import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '../../../src/services/Adapters';
import { createLinkMediaStore } from '../../../src/services/createLinkMediaStore';
import { createLocalMediaStore } from '../../createLocalMediaStore';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserDocumentView } from './BrowserDocumentView';
import { browserFileSharer } from './browserFileSharer';
import { browserFileSystem } from './browserFileSystem';
import { browserImageResizer } from './browserImageResizer';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserFilePicker, browserPhotoLibrary } from './browserPickers';
import { browserSecureStore } from './browserSecureStore';
import { browserFileDownloader, uploadBrowserFile } from './browserTransfers';
import { browserViewCapture } from './browserViewCapture';
import { createBrowserOcr } from './reading/createBrowserOcr';

export function createBrowserAdapters(): Adapters {
  return {
    secureStore: browserSecureStore,
    keyValueStore: AsyncStorage,
    fileSystem: browserFileSystem,
    filePicker: browserFilePicker,
    photoLibrary: browserPhotoLibrary,
    camera: browserCamera,
    imageResizer: browserImageResizer,
    ocr: createBrowserOcr(),
    createMediaStore: links =>
      createLocalMediaStore(
        browserFileSystem,
        createLinkMediaStore(links, uploadBrowserFile),
      ),
    fileDownloader: browserFileDownloader,
    fileSharer: browserFileSharer,
    viewCapture: browserViewCapture,
    network: browserNetworkMonitor,
    deviceLanguage: { getLanguageTag: () => navigator.language },
    DatePicker: BrowserDatePicker,
    DocumentView: BrowserDocumentView,
  };
}
