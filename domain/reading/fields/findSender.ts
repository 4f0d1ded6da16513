import type { TextLine } from '../layout';
import { findDates } from './findDates';
import { extendToRight, findLabelledValues } from './findLabelledValues';
import {
  CONTACT_DETAILS_PATTERN,
  LABEL_PATTERN,
  ORGANISATION_PATTERN,
  SALUTATION_PATTERN,
  STATIONERY_PATTERN,
} from './vocabulary';

const SENDER_LABEL_PATTERN =
  /^\W*(?:from|sender(?:'s name)?|de la part de|de(?= ?:)|exp[ée]diteur|[ée]metteur) ?(?:[:;]|\.?$)/i;
const LETTERHEAD_LINE_COUNT = 3;

function canBeName({ text }: TextLine): boolean {
  return (
    /^[A-ZÀ-Þ].*[A-Za-zÀ-ÿ]{2}/.test(text) &&
    (!CONTACT_DETAILS_PATTERN.test(text) || ORGANISATION_PATTERN.test(text))
  );
}

function endsLetterhead({ text }: TextLine): boolean {
  return (
    findDates(text).length > 0 ||
    SALUTATION_PATTERN.test(text) ||
    LABEL_PATTERN.test(text)
  );
}

/** Stops at a date or a label, because the recipient's address follows them. */
function listLetterheadLines(lines: TextLine[]): TextLine[] {
  const topLines = lines
    .filter(({ text }) => !STATIONERY_PATTERN.test(text))
    .slice(0, LETTERHEAD_LINE_COUNT);
  const endIndex = topLines.findIndex(endsLetterhead);
  return endIndex < 0 ? topLines : topLines.slice(0, endIndex);
}

function findLetterhead(lines: TextLine[]): string | null {
  const names = listLetterheadLines(lines)
    .map(line => extendToRight(lines, line))
    .filter(canBeName);
  const isLetter = lines.some(({ text }) => SALUTATION_PATTERN.test(text));
  const name = isLetter
    ? names[0]
    : names.find(({ text }) => ORGANISATION_PATTERN.test(text));
  return name?.text ?? null;
}

/** The text after From or Expéditeur, else the name in the letterhead. */
export function findSender(lines: TextLine[]): string | null {
  const field = findLabelledValues(lines, SENDER_LABEL_PATTERN).find(
    ({ value }) =>
      /[a-z]{2}/i.test(value.text) && findDates(value.text).length === 0,
  );
  return field?.value.text ?? findLetterhead(lines);
}
