import type { TextLine } from '../layout';
import { findLineBelow, findLineToRight } from './neighbors';
import {
  INLINE_LABEL_PATTERN,
  LABEL_PATTERN,
  SALUTATION_PATTERN,
} from './vocabulary';

export interface LabelledValue {
  /** The whole line that the label starts. */
  labelLine: TextLine;
  value: TextLine;
}

/** In line heights. */
export const MAX_LABEL_GAP = 14;
const MAX_WORD_GAP = 1.5;
const LEADING_FILLER_PATTERN = /^[\s:;.,_*=-]+/;

/** The part of `line` from `startIndex`, assuming characters of equal width. */
function sliceLine(line: TextLine, startIndex: number): TextLine {
  const text = line.text.slice(startIndex).replace(LEADING_FILLER_PATTERN, '');
  const width = ((line.right - line.left) * text.length) / line.text.length;
  return { ...line, text, left: line.right - width };
}

function startsOtherField({ text }: TextLine): boolean {
  return (
    ` ${text}:`.search(INLINE_LABEL_PATTERN) === 0 || /:[\s_]*$/.test(text)
  );
}

function findValueStart(
  lines: TextLine[],
  labelLine: TextLine,
  labelLength: number,
): TextLine | null {
  const inline = sliceLine(labelLine, labelLength);
  if (inline.text.length > 1) {
    return inline;
  }
  const legibleLines = lines.filter(({ text }) => /\w.*\w/.test(text));
  const beside = findLineToRight(legibleLines, labelLine, MAX_LABEL_GAP);
  if (beside && !startsOtherField(beside)) {
    return sliceLine(beside, 0);
  }
  const below = findLineBelow(legibleLines, labelLine);
  const isValue =
    below &&
    !LABEL_PATTERN.test(below.text) &&
    !SALUTATION_PATTERN.test(below.text);
  return isValue ? sliceLine(below, 0) : null;
}

/** Joins the pieces into which the detector split one phrase. */
export function extendToRight(lines: TextLine[], line: TextLine): TextLine {
  const next = findLineToRight(lines, line, MAX_WORD_GAP);
  if (!next || LABEL_PATTERN.test(next.text)) {
    return line;
  }
  const rest = extendToRight(lines, next);
  return { ...line, text: `${line.text} ${rest.text}`, right: rest.right };
}

/** Splits a line such as "From: Ann Date: 2 May" into one line for each field. */
function splitFields(line: TextLine): TextLine[] {
  const splitIndex = [...line.text.matchAll(INLINE_LABEL_PATTERN)]
    .map(({ index }) => index)
    .find(index => /[A-Z]/.test(line.text.charAt(index + 1)));
  if (!splitIndex) {
    return [line];
  }
  const rest = sliceLine(line, splitIndex);
  const text = line.text.slice(0, splitIndex);
  return [{ ...line, text, right: rest.left }, ...splitFields(rest)];
}

/**
 * Finds the value after, beside or under each label that `labelPattern`
 * matches. `pageLines` must be in reading order.
 */
export function findLabelledValues(
  pageLines: TextLine[],
  labelPattern: RegExp,
): LabelledValue[] {
  const lines = pageLines.flatMap(splitFields);
  return lines.flatMap(labelLine => {
    const label = labelPattern.exec(labelLine.text)?.[0];
    const start = label && findValueStart(lines, labelLine, label.length);
    return start ? [{ labelLine, value: extendToRight(lines, start) }] : [];
  });
}
