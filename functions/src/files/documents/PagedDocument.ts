export interface NamedContent {
  fileName: string;
  content: Buffer;
}

export interface TypedContent extends NamedContent {
  mime: string;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** Opaque 8-bit sRGB pixels, four bytes each in RGBA order. */
export interface PageBitmap extends PixelSize {
  data: Uint8Array;
}

/** An open PDF or image file. Page indexes are zero-based. */
export interface PagedDocument {
  pageCount: number;
  /** The first page's stored pixels after orientation. Null for a PDF. */
  pixelSize: PixelSize | null;
  /** Renders the page upright, in its true proportions, within `maxEdgePixels`. */
  renderPage(pageIndex: number, maxEdgePixels: number): Promise<PageBitmap>;
  /** The page's text layer. Empty for an image or a scanned page. */
  readPageText(pageIndex: number): Promise<string>;
  close(): void;
}
