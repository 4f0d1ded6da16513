const BASE64_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BEGIN_LINE_PATTERN = /^begin [0-7]{3,4} (.+)$/;

export interface UuencodedFile {
  fileName: string;
  content: Buffer;
}

function getSextet(character: string): number {
  return (character.charCodeAt(0) + 32) % 64;
}

/** A line is its byte count, then base64 in another alphabet. Trailing spaces, which are zeros, may have been stripped. */
function decodeLine(line: string): Buffer {
  const bytes = Buffer.alloc(line ? getSextet(line) : 0);
  const base64 = [...line.slice(1)]
    .map(character => BASE64_ALPHABET[getSextet(character)])
    .join('');
  bytes.write(`${base64}AAA`, 'base64');
  return bytes;
}

/** Separates the complete `begin` to `end` blocks of `text` from its other lines. */
export function extractUuencodedFiles(text: string): {
  files: UuencodedFile[];
  remainingText: string;
} {
  const files: UuencodedFile[] = [];
  const lines: string[] = [];
  let openBlock: { fileName: string; lineIndex: number } | null = null;
  for (const line of text.split(/\r?\n/)) {
    const fileName = BEGIN_LINE_PATTERN.exec(line)?.[1];
    if (fileName) {
      openBlock = { fileName, lineIndex: lines.length };
    }
    if (openBlock && line.trim() === 'end') {
      const dataLines = lines.splice(openBlock.lineIndex).slice(1);
      const content = Buffer.concat(dataLines.map(decodeLine));
      files.push({ fileName: openBlock.fileName, content });
      openBlock = null;
    } else {
      lines.push(line);
    }
  }
  return { files, remainingText: lines.join('\n') };
}
