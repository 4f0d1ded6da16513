import { DomainError } from '../../domain/common/DomainError';
import { checkDocument } from '../../functions/src/files/checkDocument';
import type { NamedContent } from '../../functions/src/files/documents/PagedDocument';
import { withDocument } from '../../functions/src/files/documents/withDocument';

const RENDER_EDGE_PIXELS = 1_000;

export interface DocumentReport {
  mime: string;
  /** Null for a file that needs a password, as is `hasText`. */
  pages: number | null;
  width: number | null;
  height: number | null;
  hasText: boolean | null;
  needsPassword: boolean;
}

/** Checks the file as an upload is checked, then renders and reads every page. */
export async function inspectDocument(
  file: NamedContent,
): Promise<DocumentReport> {
  const { mime, previewError } = await checkDocument(file);
  if (previewError === 'files.needsPassword') {
    return {
      mime,
      pages: null,
      width: null,
      height: null,
      hasText: null,
      needsPassword: true,
    };
  }
  if (previewError) {
    throw new DomainError(previewError, { fileName: file.fileName });
  }
  return withDocument({ ...file, mime }, async document => {
    let hasText = false;
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex += 1) {
      await document.renderPage(pageIndex, RENDER_EDGE_PIXELS);
      hasText ||= (await document.readPageText(pageIndex)).trim() !== '';
    }
    return {
      mime,
      pages: document.pageCount,
      width: document.pixelSize?.width ?? null,
      height: document.pixelSize?.height ?? null,
      hasText,
      needsPassword: false,
    };
  });
}
