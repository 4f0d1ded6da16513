import type { PixelSize } from './PagedDocument';

const STREAM_KEYWORD = 'stream';
const MAX_DICTIONARY_BYTES = 16_384;
const IMAGE_PATTERN = /\/Subtype\s*\/Image\b/;
/** The lookahead skips an indirect reference, such as `/Width 12 0 R`. */
const WIDTH_PATTERN = /\/Width\s+(\d+)\b(?!\s+\d+\s+R)/;
const HEIGHT_PATTERN = /\/Height\s+(\d+)\b(?!\s+\d+\s+R)/;

/** A stream's dictionary is never compressed or encrypted (ISO 32000-1, 7.5.7 and 7.6.1). */
function* listStreamDictionaries(content: Buffer): Generator<string> {
  let start = 0;
  let end = content.indexOf(STREAM_KEYWORD);
  while (end !== -1) {
    const text = content.toString(
      'latin1',
      Math.max(start, end - MAX_DICTIONARY_BYTES),
      end,
    );
    yield text.slice(text.lastIndexOf('endobj') + 1);
    start = end + STREAM_KEYWORD.length;
    end = content.indexOf(STREAM_KEYWORD, start);
  }
}

/**
 * The sizes that a PDF's image objects declare, found without decoding anything.
 * Inline images and indirect sizes are left to the renderer's memory limit.
 */
export function* listPdfImageSizes(content: Buffer): Generator<PixelSize> {
  for (const dictionary of listStreamDictionaries(content)) {
    if (IMAGE_PATTERN.test(dictionary)) {
      yield {
        width: Number(WIDTH_PATTERN.exec(dictionary)?.[1] ?? 0),
        height: Number(HEIGHT_PATTERN.exec(dictionary)?.[1] ?? 0),
      };
    }
  }
}
