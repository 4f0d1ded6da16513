import { splitWords } from '../common/text';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const SNIPPET_LEADING_WORD_COUNT = 5;
const SNIPPET_WORD_COUNT = 22;
/** The capture group makes `split` keep the words. */
const WORD_PATTERN = /([\p{L}\p{N}\p{M}\p{Cf}]+)/u;

function isMatchingWord(text: string, queryTokens: string[]): boolean {
  return splitWords(text).some(word =>
    queryTokens.some(token => word.startsWith(token)),
  );
}

/** Splits `text` into runs that, joined, give `text` again. A word matches if it starts with a query token. */
export function highlightMatches(
  text: string,
  queryTokens: string[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const part of text.split(WORD_PATTERN).filter(Boolean)) {
    const isMatch = isMatchingWord(part, queryTokens);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += part;
    } else {
      segments.push({ text: part, isMatch });
    }
  }
  return segments;
}

/** The words around the first match in `excerpt`, or null if it has none. */
export function buildSnippet(
  excerpt: string,
  queryTokens: string[],
): string | null {
  const words = queryTokens.length > 0 ? excerpt.split(' ') : [];
  const matchIndex = words.findIndex(word => isMatchingWord(word, queryTokens));
  if (matchIndex < 0) {
    return null;
  }
  const startIndex = Math.max(0, matchIndex - SNIPPET_LEADING_WORD_COUNT);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  return [
    startIndex > 0 && '…',
    ...words.slice(startIndex, endIndex),
    endIndex < words.length && '…',
  ]
    .filter(Boolean)
    .join(' ');
}
