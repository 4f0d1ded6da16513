import bidiFactory from 'bidi-js';
import { containsArabic } from '../../../../domain/letters/textDirection';

export type TextDirection = 'ltr' | 'rtl';

/** Text that is drawn with one font. */
export interface TextRun {
  text: string;
  script: 'latin' | 'arabic';
}

const bidi = bidiFactory();

/** Splits one line into runs, ordered from left to right. */
export function splitIntoRuns(
  line: string,
  direction: TextDirection,
): TextRun[] {
  if (direction === 'ltr' && !containsArabic(line)) {
    return [{ text: line, script: 'latin' }];
  }
  const visualLine = bidi.getReorderedString(
    line,
    bidi.getEmbeddingLevels(line, direction),
  );
  const runs: TextRun[] = [];
  for (const character of visualLine) {
    const script = containsArabic(character) ? 'arabic' : 'latin';
    const run = runs.at(-1);
    if (run?.script !== script) {
      runs.push({ text: character, script });
    } else if (script === 'arabic') {
      // PDFKit shapes Arabic text and then reverses it, so it needs the reverse of the visual order.
      run.text = character + run.text;
    } else {
      run.text += character;
    }
  }
  return runs;
}

/** Joins `parts` with `separator` into as few lines as fit `maxWidth`. */
function packParts(
  parts: string[],
  separator: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const separatorWidth = measureText(separator);
  const lines: string[][] = [];
  let lineWidth = 0;
  for (const part of parts) {
    const line = lines.at(-1);
    const partWidth = measureText(part);
    if (line && lineWidth + separatorWidth + partWidth <= maxWidth) {
      line.push(part);
      lineWidth += separatorWidth + partWidth;
    } else {
      lines.push([part]);
      lineWidth = partWidth;
    }
  }
  return lines.map(line => line.join(separator));
}

/** Breaks a paragraph at spaces, and inside a word only if it is wider than `maxWidth`. */
export function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const words = paragraph
    .split(' ')
    .flatMap(word =>
      measureText(word) > maxWidth
        ? packParts(word.match(/.\p{M}*/gu) ?? [], '', maxWidth, measureText)
        : [word],
    );
  return packParts(words, ' ', maxWidth, measureText);
}

/** The paragraphs of `text`, without the control and format characters that have no glyph. */
export function splitParagraphs(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(paragraph =>
      paragraph
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Cc}/gu, ' ')
        .replaceAll('\u202f', '\u00a0'),
    );
}
