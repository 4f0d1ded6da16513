import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/files/StagedUpload';
import type { ScanPage } from '../../../src/repositories/ScanRepository';
import type { FileSystem } from '../../../src/services/FileSystem';
import { createTemporaryUri } from '../../../src/services/fileUris';
import type {
  ImageResizer,
  LocalImage,
  Rotation,
} from '../../../src/services/ImageResizer';
import {
  exportScan,
  ScanTooLargeError,
  type ExportOptions,
} from '../../../src/usecases/scan/exportScan';

let portraitJpeg: Buffer;

beforeAll(async () => {
  portraitJpeg = await sharp({
    create: { width: 30, height: 40, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
});

/** In-memory adapters. A resized image's size is proportional to its pixels and its quality. */
function createFixture() {
  const bytesByUri = new Map<string, Uint8Array>();
  const readBytes = async (uri: string) =>
    bytesByUri.get(uri) ?? Promise.reject(new Error(`ENOENT: ${uri}`));

  function createImage(sizeBytes: number, fileName = 'photo.jpg'): LocalImage {
    const uri = createTemporaryUri(fileName);
    const paddedJpeg = new Uint8Array(sizeBytes);
    paddedJpeg.set(portraitJpeg);
    bytesByUri.set(uri, paddedJpeg);
    return {
      uri,
      fileName,
      mime: 'image/jpeg',
      sizeBytes,
      width: 30,
      height: 40,
    };
  }

  const fileSystem: Partial<FileSystem> = {
    readBytes,
    async writeBytes(uri, bytes) {
      bytesByUri.set(uri, bytes);
    },
    async copy(sourceUri, targetUri) {
      bytesByUri.set(targetUri, await readBytes(sourceUri));
    },
    async remove(uri) {
      bytesByUri.delete(uri);
    },
  };
  const resizeToJpeg = vi.fn<ImageResizer['resizeToJpeg']>(
    async (file, { maxEdgePixels, quality }) => {
      const ratio = (maxEdgePixels / 2339) ** 2 * (quality / 75);
      return createImage(Math.round(file.sizeBytes * ratio), file.fileName);
    },
  );

  return {
    resizeToJpeg,
    loadPdf: async (uri = '') => PDFDocument.load(await readBytes(uri)),
    createPages: (
      count: number,
      sizeBytes: number,
      rotation: Rotation = 0,
    ): ScanPage[] =>
      Array(count).fill({
        id: 'page',
        image: createImage(sizeBytes),
        thumbnailUri: '',
        rotation,
      }),
    exportPages: (pages: ScanPage[], format: ExportOptions['format']) =>
      exportScan(
        {
          fileSystem: fileSystem as FileSystem,
          imageResizer: { resizeToJpeg },
        },
        pages,
        {
          format,
          baseName: 'Scan',
          onProgress() {},
        },
      ),
  };
}

describe('exportScan', () => {
  it('fits 50 pages of 900 kB in one PDF within the attachment limit', async () => {
    const { createPages, exportPages, loadPdf } = createFixture();

    const [file] = await exportPages(createPages(50, 900_000), 'pdf');

    expect(file?.sizeBytes).toBeLessThanOrEqual(MAX_ATTACHMENT_BYTES);
    expect((await loadPdf(file?.uri)).getPageCount()).toBe(50);
  });

  it('does not recompress pages that already fit', async () => {
    const { createPages, exportPages, resizeToJpeg } = createFixture();

    await exportPages(
      [...createPages(1, 5_000_000), ...createPages(20, 100_000)],
      'pdf',
    );

    expect(resizeToJpeg).not.toHaveBeenCalled();
  });

  it('rejects pages that exceed the limit at the smallest encoding', async () => {
    const { createPages, exportPages } = createFixture();

    await expect(
      exportPages(createPages(10, 10_000_000), 'pdf'),
    ).rejects.toThrow(ScanTooLargeError);
  });

  it('writes the rotation of each page to the PDF, in order', async () => {
    const { createPages, exportPages, loadPdf } = createFixture();

    const [file] = await exportPages(
      [...createPages(1, 1000, 90), ...createPages(1, 1000)],
      'pdf',
    );

    const pdfPages = (await loadPdf(file?.uri)).getPages();
    expect(pdfPages.map(page => page.getRotation().angle)).toEqual([90, 0]);
  });

  it('numbers the files of separate pages', async () => {
    const { createPages, exportPages } = createFixture();

    const files = await exportPages(createPages(2, 1000), 'jpeg');

    expect(files.map(file => file.fileName)).toEqual([
      'Scan (1).jpg',
      'Scan (2).jpg',
    ]);
  });
});
