import { DomainError } from '../../../domain/common/DomainError';
import { readUploadTextContract } from '../../../domain/reading/contracts';
import { NO_SUGGESTIONS } from '../../../domain/reading/fields/suggestFields';
import {
  readPage,
  type ReadingProgress,
  type ReadingResult,
} from '../../../domain/reading/readPage';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import type { Adapters } from '../../services/Adapters';
import type { LocalFile } from '../../services/LocalFile';
import { findDeviceImage } from '../files/createLocalPageSource';
import type { FileServices } from '../files/FileServices';
import { uploadFile } from '../files/uploadFile';

type ReadingServices = FileServices & Pick<Adapters, 'network' | 'ocr'>;

interface ReadScanOptions {
  signal: AbortSignal;
  onProgress(progress: ReadingProgress): void;
}

/** The share of the progress bar that the upload fills. */
const UPLOAD_FRACTION = 0.6;

async function readOnDevice(
  { ocr }: ReadingServices,
  imageFile: LocalFile,
  options: ReadScanOptions,
): Promise<ReadingResult> {
  const [engine, image] = await Promise.all([
    ocr.loadEngine(),
    ocr.loadImage(imageFile.uri),
  ]);
  return readPage(engine, image, options);
}

async function readOnServer(
  services: ReadingServices,
  file: LocalFile,
  { signal, onProgress }: ReadScanOptions,
): Promise<ReadingResult> {
  if (!services.network.isOnline()) {
    throw new DomainError('reading.needsNetwork');
  }
  const upload = await uploadFile(services, file, {
    signal,
    onProgress: fraction =>
      onProgress({
        fraction: fraction * UPLOAD_FRACTION,
        suggestions: NO_SUGGESTIONS,
      }),
  });
  return services.api.call(readUploadTextContract, upload, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

/** A device can't render a picked PDF or TIFF, so the server reads it. */
export function readScan(
  services: ReadingServices,
  file: LocalFile,
  options: ReadScanOptions,
): Promise<ReadingResult> {
  const imageFile = findDeviceImage(file);
  return imageFile
    ? readOnDevice(services, imageFile, options)
    : readOnServer(services, file, options);
}
