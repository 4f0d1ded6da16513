import type { Candidate, Glyph } from './findGlyphs';
import { getWordCost } from './getWordCost';
import type { Lexicon } from './Lexicon';

interface Hypothesis {
  /** The text before `word`. */
  prefix: string;
  /** The unfinished last word, whose lexicon cost is not yet in `cost`. */
  word: string;
  cost: number;
}

const BEAM_WIDTH = 48;
const BEAM_COST_RANGE = 6;
const LEXICON_WEIGHT = 0.3;
/** Offsets the lexicon cost of a longer text, which would otherwise favour dropping characters. */
const CHARACTER_BONUS = 0.5;
const PENDING_LETTER_COST = 0.6;
/** The model was trained mostly on text without spaces, and underrates them by about this factor. */
const SPACE_ODDS_FACTOR = 40;
const MIN_SPACE_PROBABILITY = 0.00002;
const WORD_CHARACTER_PATTERN = /[0-9A-Za-zÀ-ÿ]/;

function appendCandidate(
  beam: Hypothesis[],
  { character, probability }: Candidate,
  lexicon: Lexicon,
): Hypothesis[] {
  const characterCost =
    -Math.log(probability) - character.length * CHARACTER_BONUS;
  const isInWord = character === '' || WORD_CHARACTER_PATTERN.test(character);
  return beam.map(({ prefix, word, cost }) =>
    isInWord
      ? { prefix, word: word + character, cost: cost + characterCost }
      : {
          prefix: prefix + word + character,
          word: '',
          cost:
            cost + characterCost + LEXICON_WEIGHT * getWordCost(word, lexicon),
        },
  );
}

/** Charges an unfinished word in advance. Otherwise a long run without spaces would crowd out its splits. */
function estimateCost({ word, cost }: Hypothesis): number {
  return cost + word.length * PENDING_LETTER_COST;
}

function advanceBeam(
  beam: Hypothesis[],
  candidates: Candidate[],
  lexicon: Lexicon,
): Hypothesis[] {
  const extensions = candidates.flatMap(candidate =>
    appendCandidate(beam, candidate, lexicon),
  );
  const maxCost = Math.min(...extensions.map(estimateCost)) + BEAM_COST_RANGE;
  const hypotheses = extensions
    .filter(hypothesis => estimateCost(hypothesis) <= maxCost)
    .sort((a, b) => estimateCost(a) - estimateCost(b));
  // Hypotheses that share their last word have the same future, so only the best is kept.
  const bestByWord = new Map<string, Hypothesis>();
  for (const hypothesis of hypotheses) {
    if (bestByWord.size === BEAM_WIDTH) {
      break;
    }
    if (!bestByWord.has(hypothesis.word)) {
      bestByWord.set(hypothesis.word, hypothesis);
    }
  }
  return [...bestByWord.values()];
}

function listSpaceCandidates(spaceProbability: number): Candidate[] {
  const spaceWeight = spaceProbability * SPACE_ODDS_FACTOR;
  const probability = spaceWeight / (spaceWeight + 1 - spaceProbability);
  return [
    { character: ' ', probability },
    { character: '', probability: 1 - probability },
  ];
}

/**
 * Beam search for the text that best fits both the model and the lexicon. It
 * only chooses among each glyph's candidates, so a clearly printed name or code
 * is never replaced by a dictionary word.
 */
export function chooseText(glyphs: Glyph[], lexicon: Lexicon): string {
  let beam: Hypothesis[] = [{ prefix: '', word: '', cost: 0 }];
  for (const { candidates, spaceProbability } of glyphs) {
    if (spaceProbability >= MIN_SPACE_PROBABILITY) {
      beam = advanceBeam(beam, listSpaceCandidates(spaceProbability), lexicon);
    }
    beam = advanceBeam(beam, candidates, lexicon);
  }
  const [best] = advanceBeam(
    beam,
    [{ character: ' ', probability: 1 }],
    lexicon,
  );
  return best?.prefix ?? '';
}
