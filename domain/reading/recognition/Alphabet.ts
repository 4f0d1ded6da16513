/** The recogniser's output classes that are decoded. Class 0 is the blank and the last class is the space. */
export interface Alphabet {
  classCount: number;
  /** `characters[i]` is the text of class `classIndexes[i]`. */
  classIndexes: number[];
  characters: string[];
}

const SUPPORTED_CHARACTER_PATTERN = /^[!-~À-ÖØ-öø-ÿœŒ€£§°]$/;
const PLAIN_PUNCTUATION: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '—': '-',
  '–': '-',
  一: '-',
  '。': '.',
  '、': ',',
};

/**
 * Keeps the Latin characters of the model's mostly Chinese list. That removes
 * stray ideographs, and leaves about 3% of the output to scan.
 */
export function parseAlphabet(characterList: string): Alphabet {
  const entries = characterList.replace(/\r?\n$/, '').split(/\r?\n/);
  const supported = entries
    .map((entry, index) => ({
      classIndex: index + 1,
      character: PLAIN_PUNCTUATION[entry] ?? entry.normalize('NFKC'),
    }))
    .filter(({ character }) => SUPPORTED_CHARACTER_PATTERN.test(character));
  return {
    classCount: entries.length + 2,
    classIndexes: supported.map(({ classIndex }) => classIndex),
    characters: supported.map(({ character }) => character),
  };
}
