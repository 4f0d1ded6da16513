import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DomainError } from '../../../domain/common/DomainError';
import {
  paginateBlocks,
  type BlockSlice,
} from '../../../domain/letters/paginateBlocks';
import type { PrintDocument } from '../../../domain/letters/PrintDocument';
import { PrintedPage } from '../../components/letters/print/PrintedPage';
import {
  PrintMeasurer,
  type PrintMeasurements,
} from '../../components/letters/print/PrintMeasurer';
import {
  PAGE_HEIGHT_DOTS,
  PAGE_WIDTH_DOTS,
} from '../../components/letters/print/printStyles';
import { useAdapters } from '../../services/AdaptersContext';
import { createTemporaryUri } from '../../services/fileUris';
import type { LocalFile } from '../../services/LocalFile';

const MAX_PRINTED_PAGE_COUNT = 100;
/** A longer document is captured at 200 dpi instead of 300, to stay within the attachment size limit. */
const MAX_FULL_RESOLUTION_PAGE_COUNT = 15;
const JPEG_QUALITY = 0.7;

function getCaptureSize(pageCount: number) {
  const scale = pageCount > MAX_FULL_RESOLUTION_PAGE_COUNT ? 2 / 3 : 1;
  return {
    width: Math.round(PAGE_WIDTH_DOTS * scale),
    height: Math.round(PAGE_HEIGHT_DOTS * scale),
  };
}

/**
 * Turns a PrintDocument into a temporary A4 PDF, one call at a time. The caller
 * renders `offscreenView`, which mounts each page while it is captured.
 */
export function usePdfRenderer() {
  const { viewCapture, fileSystem } = useAdapters();
  const [content, setContent] = useState<ReactNode>(null);
  const pageRef = useRef<View>(null);

  async function paginateDocument(document: PrintDocument) {
    const { blocks, metrics } = await new Promise<PrintMeasurements>(resolve =>
      setContent(<PrintMeasurer document={document} onMeasured={resolve} />),
    );
    const pages = paginateBlocks(blocks, metrics);
    if (pages.length > MAX_PRINTED_PAGE_COUNT) {
      throw new DomainError('letters.tooManyPages', {
        maxPageCount: MAX_PRINTED_PAGE_COUNT,
      });
    }
    return pages;
  }

  /** Returns a JPEG, which pdf-lib embeds without decoding it. */
  async function capturePage(
    document: PrintDocument,
    pages: BlockSlice[][],
    pageIndex: number,
  ) {
    await new Promise<void>(resolve =>
      setContent(
        <PrintedPage
          key={pageIndex}
          ref={pageRef}
          document={document}
          pages={pages}
          pageIndex={pageIndex}
          // Native views are mounted in the frame after their layout.
          onLayout={() => requestAnimationFrame(() => resolve())}
        />,
      ),
    );
    const image = await viewCapture.captureView(pageRef, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      ...getCaptureSize(pages.length),
    });
    try {
      return await fileSystem.readBytes(image.uri);
    } finally {
      await fileSystem.remove(image.uri);
    }
  }

  async function buildPdfBytes(document: PrintDocument) {
    const pages = await paginateDocument(document);
    // Imported on demand, to keep it out of the app's start-up.
    const { PageSizes, PDFDocument } = await import('pdf-lib');
    const pdf = await PDFDocument.create();
    pdf.setTitle(document.title);
    for (const pageIndex of pages.keys()) {
      const image = await pdf.embedJpg(
        await capturePage(document, pages, pageIndex),
      );
      const page = pdf.addPage(PageSizes.A4);
      page.drawImage(image, page.getSize());
    }
    return pdf.save();
  }

  async function createPdf(document: PrintDocument): Promise<LocalFile> {
    const bytes = await buildPdfBytes(document).finally(() => setContent(null));
    const fileName = `${document.title}.pdf`;
    const uri = createTemporaryUri(fileName);
    await fileSystem.writeBytes(uri, bytes);
    return { uri, fileName, mime: 'application/pdf', sizeBytes: bytes.length };
  }

  const offscreenView = content && (
    <View aria-hidden style={styles.offscreen}>
      {content}
    </View>
  );
  return { createPdf, offscreenView };
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, start: -2 * PAGE_WIDTH_DOTS },
});
