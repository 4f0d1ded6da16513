import { splitIntoChunks } from '../../common/arrays';
import { normalizeText } from '../../common/text';
import { createTimeSlicer } from '../createTimeSlicer';

export interface Spelling {
  word: string;
  rank: number;
}

/** Common words, keyed by `toLexiconKey`. Rank 0 is a language's most frequent word. */
export interface Lexicon {
  englishRanks: Map<string, number>;
  frenchRanks: Map<string, number>;
  /** First names and common surnames. */
  names: Set<string>;
  /** The French words that share a key, such as "cote", "côte" and "côté". */
  frenchSpellings: Map<string, Spelling[]>;
}

const WORDS_PER_SLICE = 10_000;
const SURNAME_COUNT = 10_000;
/** The packaged lists leave out words of one letter. */
const ENGLISH_LETTER_WORDS = ['a', 'i', 's'];
const FRENCH_LETTER_WORDS = ['a', 'à', 'l', 'd', 'n', 's', 'j', 'c', 'y'];

export function toLexiconKey(word: string): string {
  return /^[ -~]*$/.test(word) ? word.toLowerCase() : normalizeText(word);
}

async function indexWords(
  rankedLists: string[][],
  onWord?: (key: string, spelling: Spelling) => void,
): Promise<Map<string, number>> {
  const yieldIfDue = createTimeSlicer();
  const ranks = new Map<string, number>();
  for (const rankedList of rankedLists) {
    let rank = 0;
    for (const words of splitIntoChunks(rankedList, WORDS_PER_SLICE)) {
      await yieldIfDue();
      // One call a slice, because Hermes normalises strings through the platform.
      const keys = toLexiconKey(words.join('|')).split('|');
      words.forEach((word, index) => {
        const key = keys[index] ?? word;
        ranks.set(key, Math.min(rank, ranks.get(key) ?? rank));
        onWord?.(key, { word, rank });
        rank += 1;
      });
    }
  }
  return ranks;
}

/** Each list is ordered from its most frequent word. */
export async function buildLexicon(
  englishLists: string[][],
  frenchLists: string[][],
  names: string[],
): Promise<Lexicon> {
  const frenchSpellings = new Map<string, Spelling[]>();
  const englishRanks = await indexWords(englishLists);
  const frenchRanks = await indexWords(frenchLists, (key, spelling) =>
    frenchSpellings.set(key, (frenchSpellings.get(key) ?? []).concat(spelling)),
  );
  return { englishRanks, frenchRanks, frenchSpellings, names: new Set(names) };
}

export async function loadLexicon(): Promise<Lexicon> {
  const yieldIfDue = createTimeSlicer();
  const { dictionary: english } = await import('@zxcvbn-ts/language-en');
  await yieldIfDue();
  const { dictionary: french } = await import('@zxcvbn-ts/language-fr');
  await yieldIfDue();
  return buildLexicon(
    [ENGLISH_LETTER_WORDS, english['wikipedia-en'], english['commonWords-en']],
    [FRENCH_LETTER_WORDS, french['wikipedia-fr'], french['commonWords-fr']],
    english['firstnames-en'].concat(
      english['lastnames-en'].slice(0, SURNAME_COUNT),
    ),
  );
}
