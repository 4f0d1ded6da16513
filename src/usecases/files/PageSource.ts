import type { PageImageSize } from '../../../domain/files/contracts';

export interface PageImages {
  pageCount: number;
  /** JPEG `data:` URLs. A page that can't be rendered has no entry. */
  imagesByIndex: Record<number, string>;
}

/** The pages of one file, on the device or on the server. */
export interface PageSource {
  /** Unique to the file's content. */
  id: string;
  fileName: string;
  loadPages(size: PageImageSize, pageIndexes: number[]): Promise<PageImages>;
}

export function toJpegDataUrl(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
