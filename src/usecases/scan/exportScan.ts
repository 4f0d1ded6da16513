import { MAX_ATTACHMENT_BYTES } from '../../../domain/files/StagedUpload';
import type { ScanPage } from '../../repositories/ScanRepository';
import { createTemporaryUri } from '../../services/fileUris';
import type { LocalFile } from '../../services/LocalFile';
import type { ScanAdapters } from './capturePage';
import { joinPages } from './joinPages';
import { PAGE_ENCODING } from './scanLimits';

export interface ExportOptions {
  /** `pdf` gives one file, and `jpeg` one file for each page. */
  format: 'pdf' | 'jpeg';
  /** The file name without its extension. */
  baseName: string;
  onProgress(fraction: number): void;
}

export class ScanTooLargeError extends Error {
  constructor(sizeBytes: number) {
    super(
      `The PDF has ${sizeBytes} bytes; the limit is ${MAX_ATTACHMENT_BYTES}.`,
    );
    this.name = 'ScanTooLargeError';
  }
}

async function exportJpeg(
  { fileSystem, imageResizer }: ScanAdapters,
  { image, rotation }: ScanPage,
  fileName: string,
): Promise<LocalFile> {
  if (rotation !== 0) {
    return imageResizer.resizeToJpeg(
      { ...image, fileName },
      { ...PAGE_ENCODING, rotation },
    );
  }
  const uri = createTemporaryUri(fileName);
  await fileSystem.copy(image.uri, uri);
  return { ...image, uri, fileName };
}

async function exportJpegs(
  adapters: ScanAdapters,
  pages: readonly ScanPage[],
  { baseName, onProgress }: ExportOptions,
): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const [index, page] of pages.entries()) {
    const suffix = pages.length > 1 ? ` (${index + 1})` : '';
    files.push(await exportJpeg(adapters, page, `${baseName}${suffix}.jpg`));
    onProgress(files.length / pages.length);
  }
  return files;
}

async function exportPdf(
  adapters: ScanAdapters,
  pages: readonly ScanPage[],
  { baseName, onProgress }: ExportOptions,
): Promise<LocalFile> {
  const bytes = await joinPages(adapters, pages, onProgress);
  if (bytes.length > MAX_ATTACHMENT_BYTES) {
    throw new ScanTooLargeError(bytes.length);
  }
  const fileName = `${baseName}.pdf`;
  const uri = createTemporaryUri(fileName);
  await adapters.fileSystem.writeBytes(uri, bytes);
  const [firstPage] = pages;
  const preview =
    firstPage && (await exportJpeg(adapters, firstPage, 'preview.jpg'));
  return {
    uri,
    fileName,
    mime: 'application/pdf',
    sizeBytes: bytes.length,
    previewUri: preview?.uri,
  };
}

/** Writes `pages` to temporary files, and leaves the pages themselves unchanged. */
export async function exportScan(
  adapters: ScanAdapters,
  pages: readonly ScanPage[],
  options: ExportOptions,
): Promise<LocalFile[]> {
  return options.format === 'pdf'
    ? [await exportPdf(adapters, pages, options)]
    : exportJpegs(adapters, pages, options);
}
