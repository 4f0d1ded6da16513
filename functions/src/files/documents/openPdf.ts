import { runInNewContext } from 'node:vm';
import type { PDFiumPage } from '@hyzyla/pdfium';
import { DomainError } from '../../../../domain/common/DomainError';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMAGE_MEGAPIXELS,
} from '../../../../domain/files/limits';
import { scaleToEdge } from './bitmaps';
import {
  createPdfiumInstance,
  type PdfiumInstance,
} from './createPdfiumInstance';
import { assertPixelCount, reportAsDamaged } from './documentErrors';
import { listPdfImageSizes } from './listPdfImageSizes';
import type { NamedContent, PagedDocument } from './PagedDocument';

const MAX_BYTES_FOR_REUSE = 4_000_000;
const MAX_IDLE_INSTANCE_COUNT = 2;
/** The heap allowed beyond the file's own size, while only its structure is read. */
const OPENING_HEAP_BYTES = 128 * BYTES_PER_MEGABYTE;
/** The same once a page is loaded. It holds a decoded image of MAX_IMAGE_MEGAPIXELS. */
const RENDERING_HEAP_BYTES = 768 * BYTES_PER_MEGABYTE;
const PAGE_TIMEOUT_MS = 60_000;

const idleInstances: PdfiumInstance[] = [];

async function loadDocument(
  { library }: PdfiumInstance,
  { fileName, content }: NamedContent,
) {
  try {
    return await library.loadDocument(content);
  } catch (error) {
    // The library exposes PDFium's error code only through the message.
    const isEncrypted =
      error instanceof Error && /password|security/i.test(error.message);
    throw new DomainError(
      isEncrypted ? 'files.needsPassword' : 'files.damaged',
      { fileName },
    );
  }
}

function renderBitmap(page: PDFiumPage, maxEdgePixels: number) {
  const { originalWidth: width, originalHeight: height } =
    page.getOriginalSize();
  if (width === 0 || height === 0) {
    throw new Error(`PDFium could not load pageIndex=${page.number}`);
  }
  return page.render({
    ...scaleToEdge({ width, height }, maxEdgePixels),
    render: 'bitmap',
    renderFormFields: true,
  });
}

/**
 * An open document has a WebAssembly instance to itself. An instance's memory
 * never shrinks, and a trap on one file must not corrupt the next, so it is
 * reused only after a small file of which no page was loaded. Any other is left
 * to the garbage collector, because a call into a trapped instance can trap again.
 */
export async function openPdf(
  file: NamedContent,
  pageTimeoutMs = PAGE_TIMEOUT_MS,
): Promise<PagedDocument> {
  for (const size of listPdfImageSizes(file.content)) {
    assertPixelCount(file, size, MAX_IMAGE_MEGAPIXELS);
  }
  const instance =
    idleInstances.pop() ?? (await createPdfiumInstance(OPENING_HEAP_BYTES));
  const { heapLimit } = instance;
  heapLimit.maxBytes = file.content.length + OPENING_HEAP_BYTES;
  const document = await loadDocument(instance, file);
  let isReusable = file.content.length <= MAX_BYTES_FOR_REUSE;

  function readPage<Result>(
    pageIndex: number,
    read: (page: PDFiumPage) => Result | Promise<Result>,
  ): Promise<Result> {
    isReusable = false;
    heapLimit.maxBytes = file.content.length + RENDERING_HEAP_BYTES;
    heapLimit.wasExceeded = false;
    return reportAsDamaged(file, async () => {
      // PDFium works synchronously, and only `vm` can interrupt synchronous code.
      const result: Result = await runInNewContext(
        'run()',
        { run: () => read(document.getPage(pageIndex)) },
        { timeout: pageTimeoutMs },
      );
      if (heapLimit.wasExceeded) {
        throw new Error(`Heap limit exceeded at pageIndex=${pageIndex}`);
      }
      return result;
    });
  }

  return {
    pageCount: document.getPageCount(),
    pixelSize: null,
    renderPage: (pageIndex, maxEdgePixels) =>
      readPage(pageIndex, page => renderBitmap(page, maxEdgePixels)),
    readPageText: pageIndex => readPage(pageIndex, page => page.getText()),
    close() {
      if (isReusable && idleInstances.length < MAX_IDLE_INSTANCE_COUNT) {
        document.destroy();
        idleInstances.push(instance);
      }
    },
  };
}
