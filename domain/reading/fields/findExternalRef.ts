import type { TextLine } from '../layout';
import { findDates } from './findDates';
import { findLabelledValues } from './findLabelledValues';

const REFERENCE = 'r[ée]f(?:[ée]rence)?s?(?![a-zà-ÿ])\\.?';
const NUMBER = '(?:n ?[°º]|no ?[.:]|number ?:|num[ée]ro ?:)';

/** In order of preference. "Your ref" and "V/Réf" are the recipient's, and match none. */
const REFERENCE_LABEL_PATTERNS = [
  `^(?:our|my|nos|notre|n ?/) ?${REFERENCE}(?: ?${NUMBER})?`,
  `^${REFERENCE}(?: ?${NUMBER})?`,
  `^(?:(?:letter|file|case|invoice|lettre|dossier|facture) )?${NUMBER}`,
].map(source => new RegExp(source, 'i'));

const MAX_REFERENCE_WORD_COUNT = 5;

/** Drops the date from "A-17 of 2 May 2026" and "17/02.05.2026", but not from "A/2026/05/02". */
function removeTrailingDate(text: string): string {
  const [match] = findDates(text);
  if (!match || match.endIndex < text.length) {
    return text;
  }
  const reference = text.slice(0, match.startIndex);
  const isSeparate =
    reference.endsWith(' ') ||
    (reference.endsWith('/') && !text.includes('/', match.startIndex));
  return isSeparate
    ? reference.replace(/(?: (?:of|dated|du|le))?[\s,/-]*$/i, '')
    : text;
}

function isReference(text: string): boolean {
  return /\d/.test(text) && text.split(' ').length <= MAX_REFERENCE_WORD_COUNT;
}

/** The sender's own reference for the letter. */
export function findExternalRef(lines: TextLine[]): string | null {
  const references = REFERENCE_LABEL_PATTERNS.flatMap(pattern =>
    findLabelledValues(lines, pattern),
  ).map(({ value }) => removeTrailingDate(value.text));
  return references.find(isReference) ?? null;
}
