import { splitWords } from '../../common/text';
import { MAX_SUBJECT_LENGTH } from '../../mail/schemas';
import type { TextLine } from '../layout';
import {
  extendToRight,
  findLabelledValues,
  MAX_LABEL_GAP,
  type LabelledValue,
} from './findLabelledValues';
import { findLineBelow, findLineToLeft, isNextLine } from './neighbors';
import { RANKED_LABEL_PATTERNS, UPPER_LABEL_PATTERN } from './subjectLabels';
import { LABEL_PATTERN, SALUTATION_PATTERN } from './vocabulary';

const MAX_SUBJECT_LINE_COUNT = 3;
/** In line heights. */
const MAX_MISALIGNMENT = 1.5;
const MAX_EXACT_MISALIGNMENT = 0.7;
const MIN_WRAPPED_LINE_LENGTH = 45;
const UNFINISHED_PATTERN =
  /(?:[,&-]|\s(?:of|for|and|the|to|on|in|de|du|des|et|pour|la|le|les|au|sur|à))$/i;

/** True if the first word of `next` would not have fitted at the end of `line`. */
function isWrapped(lines: TextLine[], line: TextLine, next: TextLine): boolean {
  const rightMargin = Math.max(...lines.map(({ right }) => right));
  const characterWidth = (line.right - line.left) / line.text.length;
  const [firstWord = ''] = next.text.split(' ');
  return (
    line.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    next.text.length < line.text.length &&
    !line.text.endsWith('.') &&
    line.right + (firstWord.length + 1) * characterWidth > rightMargin
  );
}

function isAligned(line: TextLine, other: TextLine): boolean {
  return Math.abs(other.left - line.left) <= line.height * MAX_MISALIGNMENT;
}

/** A blank line ends a subject, unless its text is clearly unfinished. */
function isDoubleSpaced(
  lines: TextLine[],
  line: TextLine,
  next: TextLine,
): boolean {
  return (
    UNFINISHED_PATTERN.test(line.text) &&
    !line.text.endsWith(',') &&
    findLineBelow(lines, line) === next
  );
}

/** Forms list related labels, often without a colon, such as "Project title" over "Project leader". */
function hasSameFirstWord(line: TextLine, other: TextLine): boolean {
  return splitWords(line.text)[0] === splitWords(other.text)[0];
}

function isContinuation(
  lines: TextLine[],
  { labelLine, value }: LabelledValue,
  next: TextLine,
): boolean {
  if (
    !(isNextLine(value, next) || isDoubleSpaced(lines, value, next)) ||
    LABEL_PATTERN.test(next.text) ||
    hasSameFirstWord(labelLine, next) ||
    SALUTATION_PATTERN.test(next.text)
  ) {
    return false;
  }
  const neighbor = findLineToLeft(lines, next, MAX_LABEL_GAP);
  if (neighbor && neighbor.centerY !== labelLine.centerY) {
    return false;
  }
  if (Math.abs(next.left - labelLine.left) <= value.height) {
    return (
      UNFINISHED_PATTERN.test(value.text) ||
      /^[a-zà-ÿ]/.test(next.text) ||
      isWrapped(lines, value, next)
    );
  }
  // The left edge of a value is exact if it has its own box, and estimated if it shares the label's.
  const isOutdented =
    value.left > labelLine.right &&
    value.left - next.left > value.height * MAX_EXACT_MISALIGNMENT;
  return isAligned(value, next) && !isOutdented;
}

/** A label printed on two lines, such as "Project" over "Title", may have text beside both. */
function listTextsAbove(
  lines: TextLine[],
  { labelLine, value }: LabelledValue,
): string[] {
  if (!/^title/i.test(labelLine.text)) {
    return [];
  }
  return findLabelledValues(lines, UPPER_LABEL_PATTERN)
    .map(field => field.value)
    .filter(above => isNextLine(above, value) && isAligned(above, value))
    .filter(
      ({ text }) => !LABEL_PATTERN.test(text) && !/^(?:#|no\.|\d)/i.test(text),
    )
    .map(({ text }) => text);
}

/** A form's value may start on the line above its label, which then belongs to no other field. */
function listOverflowTexts(
  lines: TextLine[],
  { labelLine, value }: LabelledValue,
): string[] {
  return lines
    .filter(
      above =>
        value.left > labelLine.right &&
        isNextLine(above, value) &&
        Math.abs(above.left - value.left) <=
          value.height * MAX_EXACT_MISALIGNMENT &&
        !LABEL_PATTERN.test(above.text) &&
        !findLineToLeft(lines, above, MAX_LABEL_GAP) &&
        !lines.some(other => isNextLine(other, above)),
    )
    .map(({ text }) => text);
}

function joinContinuations(lines: TextLine[], field: LabelledValue): string {
  const texts = [
    ...listOverflowTexts(lines, field),
    ...listTextsAbove(lines, field),
    field.value.text,
  ];
  let current = field;
  while (texts.length < MAX_SUBJECT_LINE_COUNT) {
    const next = lines.find(line => isContinuation(lines, current, line));
    if (!next) {
      break;
    }
    current = { ...field, value: extendToRight(lines, next) };
    texts.push(current.value.text);
  }
  return texts.join(' ');
}

/** A sentence of the body can wrap just before the word "subject". */
function isInsideSentence({ labelLine }: LabelledValue): boolean {
  return /^[a-z]{2}[^:]*$/.test(labelLine.text);
}

/** The text after Subject, Re or Objet, else after a label such as Title. */
export function findLabelledSubject(lines: TextLine[]): string | null {
  const field = RANKED_LABEL_PATTERNS.flatMap(pattern =>
    findLabelledValues(lines, pattern),
  ).find(candidate => !isInsideSentence(candidate));
  return field
    ? joinContinuations(lines, field).slice(0, MAX_SUBJECT_LENGTH)
    : null;
}
