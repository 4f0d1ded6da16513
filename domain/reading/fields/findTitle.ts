import type { TextLine } from '../layout';
import { findMaxBy, getWeightedMedian } from '../statistics';
import { findDates } from './findDates';
import { isNextLine } from './neighbors';
import {
  CONTACT_DETAILS_PATTERN,
  DOCUMENT_TYPE_PATTERN,
  LABEL_PATTERN,
  ORGANISATION_PATTERN,
  SALUTATION_PATTERN,
  STATIONERY_PATTERN,
} from './vocabulary';

interface PageStyle {
  centerX: number;
  bodyHeight: number;
}

const MAX_SEARCHED_LINE_COUNT = 20;
const MAX_TITLE_WORD_COUNT = 12;
const MIN_TITLE_SCORE = 1;

function getCenterX({ left, right }: TextLine): number {
  return (left + right) / 2;
}

function isUpperCase({ text }: TextLine): boolean {
  return text === text.toUpperCase();
}

function getPageStyle(lines: TextLine[]): PageStyle {
  const left = Math.min(...lines.map(line => line.left));
  const right = Math.max(...lines.map(line => line.right));
  return {
    centerX: (left + right) / 2,
    bodyHeight: getWeightedMedian(
      lines.map(({ height, text }) => ({ value: height, weight: text.length })),
    ),
  };
}

function canBeTitle({ text }: TextLine): boolean {
  const isSentencePart =
    /^[a-zà-ÿ]|[a-zà-ÿ][.,;]$|^(?:I|We|Je|Nous|Please|Thank) /.test(text);
  const isOtherField =
    LABEL_PATTERN.test(text) ||
    CONTACT_DETAILS_PATTERN.test(text) ||
    ORGANISATION_PATTERN.test(text) ||
    findDates(text).length > 0;
  return (
    /[a-zà-ÿ]{4}/i.test(text) &&
    text.split(' ').length <= MAX_TITLE_WORD_COUNT &&
    !isSentencePart &&
    !SALUTATION_PATTERN.test(text) &&
    (!isOtherField || DOCUMENT_TYPE_PATTERN.test(text))
  );
}

function scoreTitle(line: TextLine, style: PageStyle): number {
  const enlargement = Math.min(line.height / style.bodyHeight - 1, 0.5);
  const isCentered =
    Math.abs(getCenterX(line) - style.centerX) < 3 * style.bodyHeight;
  return (
    4 * enlargement +
    (DOCUMENT_TYPE_PATTERN.test(line.text) ? 2 : 0) +
    (isUpperCase(line) ? 1 : 0) +
    (isCentered ? 0.75 : 0) -
    (STATIONERY_PATTERN.test(line.text) ? 1.5 : 0)
  );
}

/** True if `lower` is the second line of the centred heading that `upper` starts. */
function isSameHeading(upper: TextLine, lower: TextLine): boolean {
  return (
    isNextLine(upper, lower) &&
    isUpperCase(upper) === isUpperCase(lower) &&
    Math.abs(upper.height - lower.height) < upper.height / 4 &&
    Math.abs(getCenterX(upper) - getCenterX(lower)) < upper.height &&
    upper.left !== lower.left
  );
}

/** The most prominent heading above the body. */
export function findTitle(lines: TextLine[]): string | null {
  const style = getPageStyle(lines);
  const topLines = lines.slice(0, MAX_SEARCHED_LINE_COUNT);
  const salutationIndex = topLines.findIndex(
    ({ text }) => SALUTATION_PATTERN.test(text) && /^dear|[,:]$/i.test(text),
  );
  // British letters put their heading on the line after the salutation.
  const candidates = topLines
    .slice(0, salutationIndex < 0 ? undefined : salutationIndex + 2)
    .filter(canBeTitle);
  const title = findMaxBy(candidates, line => scoreTitle(line, style));
  if (!title || scoreTitle(title, style) < MIN_TITLE_SCORE) {
    return null;
  }
  return candidates
    .filter(
      line =>
        line === title ||
        isSameHeading(line, title) ||
        isSameHeading(title, line),
    )
    .map(({ text }) => text)
    .join(' ');
}
