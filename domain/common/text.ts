import { removeDuplicates } from './arrays';

/** Longer prefixes are not stored, so a query word is truncated to this length. */
export const MAX_PREFIX_LENGTH = 20;

/** Letters that Unicode decomposition leaves distinct from their plain spelling. */
const LETTER_VARIANTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla to alef
  '\u0629': '\u0647', // teh marbuta to heh
  '\u0649': '\u064a', // alef maksura to yeh
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u06a9': '\u0643', // keheh to kaf
  '\u0640': '', // tatweel
};
const LETTER_VARIANT_PATTERN = new RegExp(
  `[${Object.keys(LETTER_VARIANTS).join('')}]`,
  'g',
);
/** Both ranges start at a multiple of 16, so the low four bits are the digit. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Removes differences of case, accents and Arabic letter variants. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(
      LETTER_VARIANT_PATTERN,
      letter => LETTER_VARIANTS[letter] ?? letter,
    )
    .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16));
}

/** The normalised runs of letters and digits in `text`, in order. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Every prefix of every word, for `array-contains` look-ups while typing. */
export function buildPrefixTokens(text: string): string[] {
  const prefixes = splitWords(text).flatMap(word => {
    const characters = [...word].slice(0, MAX_PREFIX_LENGTH);
    return characters.map((_, index) =>
      characters.slice(0, index + 1).join(''),
    );
  });
  return removeDuplicates(prefixes);
}

/** Joins the lines that have text. */
export function joinLines(...lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}
