import { sumBy } from '../../common/arrays';
import { findMaxBy } from '../statistics';
import { toLexiconKey, type Lexicon } from './Lexicon';

const WORD_PATTERN = /[0-9A-Za-zÀ-ÿ]+/g;
const COMMON_WORD_RANK = 2000;
const UNLISTED_RANK = 100_000;
/** How much likelier in French than in English a line must be, as a log ratio. */
const MIN_FRENCH_EVIDENCE = 3;

function isFrench(text: string, lexicon: Lexicon): boolean {
  const evidence = sumBy(text.match(WORD_PATTERN) ?? [], word => {
    const key = toLexiconKey(word);
    const englishRank = lexicon.englishRanks.get(key) ?? UNLISTED_RANK;
    const frenchRank = lexicon.frenchRanks.get(key) ?? UNLISTED_RANK;
    return word.length > 1 ? Math.log((englishRank + 1) / (frenchRank + 1)) : 0;
  });
  return evidence >= MIN_FRENCH_EVIDENCE;
}

/** The lists also hold misspellings such as "etre", which show as a much rarer form without accents. */
function listSpellings(key: string, lexicon: Lexicon): string[] {
  const bestRank = lexicon.frenchRanks.get(key) ?? 0;
  const maxPlainRank = Math.max(COMMON_WORD_RANK, 2 * bestRank);
  const spellings = lexicon.frenchSpellings.get(key) ?? [];
  // Beside a participle such as "invité", the plain form is a word too.
  const hasParticiple = spellings.some(
    ({ word }) => word !== key && word.replace(/é(?=s?$)/, 'e') === key,
  );
  return spellings
    .filter(
      ({ word, rank }) => word !== key || hasParticiple || rank <= maxPlainRank,
    )
    .map(({ word }) => word);
}

function respellWord(word: string, lexicon: Lexicon): string {
  const lowerCaseWord = word.toLowerCase();
  const spellings = listSpellings(toLexiconKey(word), lexicon);
  const closest = findMaxBy(spellings, spelling =>
    sumBy([...spelling.split('').entries()], ([index, letter]) =>
      Number(letter === lowerCaseWord[index]),
    ),
  );
  // Capitals are often printed without accents, so they stay as read.
  if (!closest || word.slice(1) !== lowerCaseWord.slice(1)) {
    return word;
  }
  return word === lowerCaseWord ? closest : word.charAt(0) + closest.slice(1);
}

/** The model has no â, ç, ê, î, ô or û and drops other accents, so French lines take them from the lexicon. */
export function restoreAccents(text: string, lexicon: Lexicon): string {
  return isFrench(text, lexicon)
    ? text.replace(WORD_PATTERN, word => respellWord(word, lexicon))
    : text;
}
