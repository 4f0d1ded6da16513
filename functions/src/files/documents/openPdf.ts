import { PDFiumLibrary } from '@hyzyla/pdfium';
import { DomainError } from '../../../../domain/common/DomainError';
import { scaleToEdge } from './bitmaps';
import { reportAsDamaged } from './documentErrors';
import type { NamedContent, PagedDocument } from './PagedDocument';

const MAX_BYTES_FOR_REUSE = 4_000_000;
const MAX_IDLE_LIBRARY_COUNT = 2;
const idleLibraries: PDFiumLibrary[] = [];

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
 * An open document has a WebAssembly instance to itself. An instance's memory
 * never shrinks, and a trap on one file must not corrupt the next, so it is
 * reused only after a small file of which no page was loaded.
 */
export async function openPdf(file: NamedContent): Promise<PagedDocument> {
  const library = idleLibraries.pop() ?? (await PDFiumLibrary.init());
  const document = await loadDocument(library, file);
  let isReusable = file.content.length <= MAX_BYTES_FOR_REUSE;

  function loadPage(pageIndex: number) {
    isReusable = false;
    return document.getPage(pageIndex);
  }

  return {
    pageCount: document.getPageCount(),
    pixelSize: null,
    renderPage: (pageIndex, maxEdgePixels) =>
      reportAsDamaged(file, () => {
        const page = loadPage(pageIndex);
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
      reportAsDamaged(file, async () => loadPage(pageIndex).getText()),
    close() {
      document.destroy();
      if (isReusable && idleLibraries.length < MAX_IDLE_LIBRARY_COUNT) {
        idleLibraries.push(library);
      } else {
        library.destroy();
      }
    },
  };
}
