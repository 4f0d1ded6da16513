import { isExists } from 'date-fns/isExists';
import { isPresent, removeDuplicates } from '../../common/arrays';
import { toCalendarDate, type CalendarDate } from '../../common/calendar';

export interface DateMatch {
  date: CalendarDate;
  /** The month-first reading of a numeric date that is valid in both orders. */
  alternativeDate: CalendarDate | null;
  startIndex: number;
  endIndex: number;
}

/** Capture group numbers. */
type FieldOrder = { year: number; month: number; day: number };

const DAY_FIRST: FieldOrder = { day: 1, month: 2, year: 3 };
const MONTH_FIRST: FieldOrder = { month: 1, day: 2, year: 3 };
const YEAR_FIRST: FieldOrder = { year: 1, month: 2, day: 3 };
const EITHER_ORDER = [DAY_FIRST, MONTH_FIRST];

const MONTH_NAMES = [
  'january|janvier|janv?',
  'february|feb|f[ée]vrier|f[ée]vr?',
  'march|mars?',
  'april|apr|avril|avr',
  'may|mai',
  'june?|juin',
  'july?|juillet|juill?',
  'august|aug|ao[ûu]t',
  'september|septembre|sept?',
  'october|octobre|oct',
  'november|novembre|nov',
  'december|d[ée]cembre|d[ée]c',
];
const MONTH_PATTERNS = MONTH_NAMES.map(
  names => new RegExp(`^(?:${names})$`, 'i'),
);
const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th|er)?';
const YEAR = '((?:19|20)\\d\\d)';
const SEPARATORS = ['\\.', '/', '-'].map(separator => ` ?${separator} ?`);
/** A two-digit year from this value up is in the 1900s. */
const CENTURY_PIVOT = 50;

function defineFormat(source: string, orders: FieldOrder[]) {
  return { pattern: new RegExp(source, 'gi'), orders };
}

/** One format for each separator, which stands wherever `template` has an underscore. */
function defineNumericFormats(template: string, orders: FieldOrder[]) {
  return SEPARATORS.map(separator =>
    defineFormat(template.replace(/_/g, separator), orders),
  );
}

/**
 * From the least ambiguous. A date uses one separator throughout, so digits
 * joined to it by another are not part of it. Digits may touch a date directly
 * only where its own fields have their full width.
 */
const DATE_FORMATS = [
  defineFormat(`(?<!\\d)${DAY}(?: of)?[ ./-]*${MONTH}[ .,/-]*${YEAR}`, [
    DAY_FIRST,
  ]),
  defineFormat(`(?<![a-z])${MONTH}[ .-]*${DAY}[ .,-]+${YEAR}`, [MONTH_FIRST]),
  ...defineNumericFormats(
    `(?<!\\d)(\\d\\d?)_(\\d\\d?)_${YEAR}(?!\\d)`,
    EITHER_ORDER,
  ),
  ...defineNumericFormats(`(?<!\\d)${YEAR}_(\\d\\d)_(\\d\\d)`, [YEAR_FIRST]),
  ...defineNumericFormats(`(\\d\\d)_(\\d\\d)_${YEAR}`, EITHER_ORDER),
  ...defineNumericFormats(`${YEAR}_(\\d\\d)_(\\d\\d)(?!\\d)`, [YEAR_FIRST]),
  // The look-arounds exclude telephone numbers written in pairs of digits.
  ...defineNumericFormats(
    '(?<!\\d|\\b\\d\\d_)(\\d\\d?)_(\\d\\d?)_(\\d\\d)(?!\\d|_\\d\\d\\b)',
    EITHER_ORDER,
  ),
  defineFormat(`(?<!\\d)${DAY}[ /-]${MONTH}[ /-](\\d\\d)(?![\\d:])`, [
    DAY_FIRST,
  ]),
];

function parseMonth(text: string): number {
  return (
    Number(text) || MONTH_PATTERNS.findIndex(pattern => pattern.test(text)) + 1
  );
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) {
    return year;
  }
  return year + (year >= CENTURY_PIVOT ? 1900 : 2000);
}

function parseDate(groups: string[], order: FieldOrder): CalendarDate | null {
  const year = parseYear(groups[order.year] ?? '');
  const monthIndex = parseMonth(groups[order.month] ?? '') - 1;
  const day = Number(groups[order.day]);
  return isExists(year, monthIndex, day)
    ? toCalendarDate(new Date(year, monthIndex, day))
    : null;
}

/** Finds English and French dates, in text order. An ambiguous numeric date is read day first. */
export function findDates(text: string): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const { pattern, orders } of DATE_FORMATS) {
    for (const groups of text.matchAll(pattern)) {
      const startIndex = groups.index;
      const endIndex = startIndex + groups[0].length;
      const [date, alternativeDate = null] = removeDuplicates(
        orders.map(order => parseDate(groups, order)).filter(isPresent),
      );
      const isOverlapping = matches.some(
        other => other.startIndex < endIndex && startIndex < other.endIndex,
      );
      if (date && !isOverlapping) {
        matches.push({ date, alternativeDate, startIndex, endIndex });
      }
    }
  }
  return matches.sort((a, b) => a.startIndex - b.startIndex);
}
