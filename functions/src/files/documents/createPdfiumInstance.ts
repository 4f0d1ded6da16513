import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';

const wasmModule = new WebAssembly.Module(
  readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')),
);

export interface HeapLimit {
  maxBytes: number;
  /** Set when an allocation is refused. PDFium then traps, or silently leaves out an image. */
  wasExceeded: boolean;
}

export interface PdfiumInstance {
  library: PDFiumLibrary;
  heapLimit: HeapLimit;
}

/** Emscripten's allocator grows the heap only through the `emscripten_resize_heap` import. */
function addHeapLimit(
  imports: WebAssembly.Imports,
  heapLimit: HeapLimit,
): WebAssembly.Imports {
  const resizeHeap = imports.env?.emscripten_resize_heap;
  if (typeof resizeHeap !== 'function') {
    throw new Error('PDFium has no import env.emscripten_resize_heap');
  }
  const resizeWithinLimit = (signedBytes: number) => {
    // A size of 2 GiB or more arrives as a negative 32-bit integer.
    if (signedBytes < 0 || signedBytes > heapLimit.maxBytes) {
      heapLimit.wasExceeded = true;
      return false;
    }
    return resizeHeap(signedBytes);
  };
  return {
    ...imports,
    env: { ...imports.env, emscripten_resize_heap: resizeWithinLimit },
  };
}

/** A WebAssembly instance whose heap can't grow past `heapLimit.maxBytes`. */
export async function createPdfiumInstance(
  maxBytes: number,
): Promise<PdfiumInstance> {
  const heapLimit = { maxBytes, wasExceeded: false };
  const library = await PDFiumLibrary.init({
    instantiateWasm(imports, receiveInstance) {
      const instance = new WebAssembly.Instance(
        wasmModule,
        addHeapLimit(imports, heapLimit),
      );
      receiveInstance(instance);
      return instance.exports;
    },
  });
  return { library, heapLimit };
}
