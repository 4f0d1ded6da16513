import { text } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import libmime from 'libmime';

/**
 * libmime and postal-mime refuse UTF-7, because it can hide markup from HTML
 * filters. Mail is only ever shown as plain text here, so iconv-lite decodes it.
 */
const UTF7_LABEL_PATTERN = /^(unicode-1-1-)?utf-?7$/i;
const ENCODED_WORD_PATTERN = /[=]\?([\w*.:-]+)\?([bq])\?([^?]*)\?=/gi;

export async function decodeText(
  content: Buffer,
  charset: string | null,
): Promise<string> {
  return charset && UTF7_LABEL_PATTERN.test(charset)
    ? iconv.decode(content, 'utf-7')
    : text(libmime.createDecodeStream(charset).end(content));
}

function escapeHighBytes(binary: string): string {
  return binary.replace(
    /[\x80-\xff]/g,
    byte => `=${byte.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Rewrites the encoded words that the header parser misreads: UTF-7, and Q words with unescaped 8-bit bytes. */
export function normalizeEncodedWords(headerBlock: Buffer): Buffer {
  const normalized = headerBlock
    .toString('latin1')
    .replace(
      ENCODED_WORD_PATTERN,
      (word, charset: string, encoding: string, payload: string) => {
        if (!UTF7_LABEL_PATTERN.test(charset)) {
          return encoding.toUpperCase() === 'Q' ? escapeHighBytes(word) : word;
        }
        const bytes = Buffer.from(
          libmime.decodeWord('ascii', encoding, payload),
        );
        return libmime.encodeWord(iconv.decode(bytes, 'utf-7'), 'B');
      },
    );
  return Buffer.from(normalized, 'latin1');
}
