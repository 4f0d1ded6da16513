import { PDFiumLibrary } from '@hyzyla/pdfium';
import { DomainError } from '../../../../domain/common/DomainError';
import { scaleToEdge } from './bitmaps';
import { reportAsDamaged } from './documentErrors';
import type { NamedContent, PagedDocument } from './PagedDocument';

async function loadDocument(
  library: PDFiumLibrary,
  { fileName, content }: NamedContent,
) {
  try {
    return await library.loadDocument(content);
  } catch (error) {
    library.destroy();
    // The library exposes PDFium's error code only through the message.
    const isEncrypted =
      error instanceof Error && /password|security/i.test(error.message);
    throw new DomainError(
      isEncrypted ? 'files.needsPassword' : 'files.damaged',
      { fileName },
    );
  }
}

/**
 * Each document gets its own WebAssembly instance. An instance's memory never
 * shrinks, and a trap on one file must not corrupt the next.
 */
export async function openPdf(file: NamedContent): Promise<PagedDocument> {
  const library = await PDFiumLibrary.init();
  const document = await loadDocument(library, file);
  return {
    pageCount: document.getPageCount(),
    pixelSize: null,
    renderPage: (pageIndex, maxEdgePixels) =>
      reportAsDamaged(file, () => {
        const page = document.getPage(pageIndex);
        const { originalWidth: width, originalHeight: height } =
          page.getOriginalSize();
        if (width === 0 || height === 0) {
          throw new Error(`PDFium could not load pageIndex=${pageIndex}`);
        }
        return page.render({
          ...scaleToEdge({ width, height }, maxEdgePixels),
          render: 'bitmap',
          renderFormFields: true,
        });
      }),
    readPageText: pageIndex =>
      reportAsDamaged(file, async () => document.getPage(pageIndex).getText()),
    close() {
      document.destroy();
      library.destroy();
    },
  };
}
