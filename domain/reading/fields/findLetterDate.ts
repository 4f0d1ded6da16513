import type { TextLine } from '../layout';
import { findMaxBy } from '../statistics';
import { findDates, type DateMatch } from './findDates';
import { MAX_LABEL_GAP } from './findLabelledValues';
import { hasSubjectLabel, hasTitleLabel } from './subjectLabels';
import { findLineToLeft } from './neighbors';

const DATE_LABEL_PATTERN = /(?:^|\d )(?:letter |issue )?(?:date|sent)\W*$/i;
/** Nothing, or a place name, as in "Lyon, le". */
const DATELINE_PATTERN =
  /^(?:\W*|le ?|[^\d,]{2,30}, ?(?:le ?)?|fait [àa] .*|\S+ le ?)$/i;
/** Words that introduce the date of something other than this letter. */
const OTHER_EVENT_PATTERN =
  /\b(?:due|deadline|birth|born|expir\w*|received|revised|rev|effective|until|before|by|your|votre|vos|re[çc]u|naissance|limite|avant|jusqu)\b|[ée]ch[ée]ance|\bv\/r/i;
const MAX_LABEL_LENGTH = 24;
const MAX_OTHER_WORD_COUNT = 4;

const SCORES = {
  dateline: 3,
  shortLine: 2,
  faxTimestamp: 1,
  unrelated: 0,
};

/** The text before the date, or the label in the cell to its left. */
function getLeadingText(lines: TextLine[], line: TextLine, match: DateMatch) {
  if (match.startIndex > 0) {
    return line.text.slice(0, match.startIndex);
  }
  const neighborText = findLineToLeft(lines, line, MAX_LABEL_GAP)?.text ?? '';
  return /date|:$/i.test(neighborText) ? neighborText : '';
}

function scoreDate(leadingText: string, trailingText: string): number {
  if (DATE_LABEL_PATTERN.test(leadingText)) {
    return SCORES.dateline;
  }
  if (
    OTHER_EVENT_PATTERN.test(leadingText) ||
    hasSubjectLabel(leadingText) ||
    hasTitleLabel(leadingText)
  ) {
    return SCORES.unrelated;
  }
  if (DATELINE_PATTERN.test(leadingText) && !/\w/.test(trailingText)) {
    return SCORES.dateline;
  }
  if (
    /\bdated?\b/i.test(leadingText) &&
    leadingText.length <= MAX_LABEL_LENGTH
  ) {
    return SCORES.dateline;
  }
  const otherText = `${leadingText} ${trailingText}`;
  const otherWordCount = otherText.match(/[a-zà-ÿ]{2,}/gi)?.length ?? 0;
  if (otherWordCount > MAX_OTHER_WORD_COUNT || trailingText.endsWith('.')) {
    return SCORES.unrelated;
  }
  return /\d:\d\d/.test(otherText) ? SCORES.faxTimestamp : SCORES.shortLine;
}

/** The topmost labelled date or dateline. A date inside a sentence is never used. */
export function findLetterDate(lines: TextLine[]): DateMatch | null {
  const candidates = lines
    .filter(({ text }) => /\d\d/.test(text))
    .flatMap(line =>
      findDates(line.text).map(match => ({
        match,
        score: scoreDate(
          getLeadingText(lines, line, match),
          line.text.slice(match.endIndex),
        ),
      })),
    )
    .filter(({ score }) => score > SCORES.unrelated);
  return findMaxBy(candidates, ({ score }) => score)?.match ?? null;
}
