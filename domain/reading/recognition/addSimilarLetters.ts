import type { Glyph } from './findGlyphs';

/** Letters that look alike in small or worn print. */
const SIMILAR_LETTER_GROUPS = [
  'aeo',
  'ceo',
  'aes',
  'anu',
  'il',
  'flt',
  'mn',
  'bh',
  'vy',
  'BE',
  'EF',
  'FP',
  'CG',
  'DOQ',
  'IT',
  'MN',
];
const LINE_DOUBT_FACTOR = 2;
const MIN_PROBABILITY = 0.02;
const MAX_PROBABILITY = 0.15;

function listSimilarLetters(letter: string): string[] {
  const groups = SIMILAR_LETTER_GROUPS.filter(group => group.includes(letter));
  return [...new Set(groups.join(''))].filter(other => other !== letter);
}

/**
 * In a poorly printed line the model is often sure of a wrong letter, so
 * similar letters become candidates too. A clearly printed line gets none.
 */
export function addSimilarLetters(
  glyphs: Glyph[],
  lineConfidence: number,
): Glyph[] {
  const probability = Math.min(
    LINE_DOUBT_FACTOR * (1 - lineConfidence),
    MAX_PROBABILITY,
  );
  if (probability < MIN_PROBABILITY) {
    return glyphs;
  }
  return glyphs.map(glyph => ({
    ...glyph,
    candidates: glyph.candidates.concat(
      listSimilarLetters(glyph.best.character).map(character => ({
        character,
        probability,
      })),
    ),
  }));
}
