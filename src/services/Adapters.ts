import type { Camera } from './Camera';
import type { DatePicker } from './DatePicker';
import type { DeviceLanguage } from './DeviceLanguage';
import type { DocumentView } from './DocumentView';
import type { FileDownloader } from './FileDownloader';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { FileSystem } from './FileSystem';
import type { ImageResizer } from './ImageResizer';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaLinks, MediaStore } from './MediaStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PhotoLibrary } from './PhotoLibrary';
import type { OcrAdapter } from './reading/OcrAdapter';
import type { SecureStore } from './SecureStore';
import type { ViewCapture } from './ViewCapture';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Adapters {
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  photoLibrary: PhotoLibrary;
  camera: Camera;
  imageResizer: ImageResizer;
  ocr: OcrAdapter;
  createMediaStore(links: MediaLinks): MediaStore;
  fileDownloader: FileDownloader;
  fileSharer: FileSharer;
  viewCapture: ViewCapture;
  network: NetworkMonitor;
  deviceLanguage: DeviceLanguage;
  DatePicker: DatePicker;
  DocumentView: DocumentView;
}
