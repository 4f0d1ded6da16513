/** Has no vowels, so no words, and no characters that look alike in handwriting. */
const ALPHABET = '34679CDFHJKMNPRTWX';
const LABEL_LENGTH = 5;

/** A short label, such as `K7M4X`, that stands on a paper letter until it has a reference. */
export function derivePaperLabel(entryUuid: string): string {
  let remainder = parseInt(entryUuid.slice(0, 8), 16);
  let label = '';
  while (label.length < LABEL_LENGTH) {
    label += ALPHABET[remainder % ALPHABET.length];
    remainder = Math.floor(remainder / ALPHABET.length);
  }
  return label;
}
