import { toLexiconKey, type Lexicon } from './Lexicon';

const RANK_OFFSET = 10;
const UNKNOWN_WORD_COST = 7;
const UNKNOWN_LETTER_COST = 2;
const SINGLE_LETTER_COST = 7;
const NAME_COST = 10;
const NUMBER_COST = 3;
const DIGIT_COST = 1;
/** For each change between letters and digits, or from lower case to capitals, inside a word. */
const TRANSITION_COST = 3;
const TRANSITION_PATTERN =
  /\d(?=\D)|\D(?=\d)|[a-z](?=[A-Z])|[A-Z]{2}(?=[a-z])/g;

function getSpellingCost(word: string, lexicon: Lexicon): number {
  if (/^\d+$/.test(word)) {
    return NUMBER_COST + word.length * DIGIT_COST;
  }
  const key = toLexiconKey(word);
  const rank = Math.min(
    lexicon.englishRanks.get(key) ?? Infinity,
    lexicon.frenchRanks.get(key) ?? Infinity,
  );
  const unknownCost =
    word.length === 1
      ? SINGLE_LETTER_COST
      : UNKNOWN_WORD_COST + word.length * UNKNOWN_LETTER_COST;
  const nameCost = lexicon.names.has(key) ? NAME_COST : Infinity;
  return Math.min(Math.log(rank + RANK_OFFSET), nameCost, unknownCost);
}

/** How unlikely a run of letters and digits is, as an approximate negative log probability. */
export function getWordCost(word: string, lexicon: Lexicon): number {
  if (word === '') {
    return 0;
  }
  const transitionCount = word.match(TRANSITION_PATTERN)?.length ?? 0;
  return getSpellingCost(word, lexicon) + transitionCount * TRANSITION_COST;
}
