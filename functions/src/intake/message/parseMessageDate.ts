import { MINUTE_MS } from '../../../../domain/common/calendar';
import { instantSchema } from '../../../../domain/common/schemas';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

/** RFC 5322 section 4.3, and the European names. It reads any other name as UTC. */
const OFFSET_HOURS_BY_ZONE: Record<string, number> = {
  edt: -4,
  est: -5,
  cdt: -5,
  cst: -6,
  mdt: -6,
  mst: -7,
  pdt: -7,
  pst: -8,
  cet: 1,
  met: 1,
  cest: 2,
  mest: 2,
  eet: 2,
  eest: 3,
};

const WEEKDAY = String.raw`(?:[^\d\s,]+\s*,\s*|[^\d\s,]+\s+)??`;
const DAY = String.raw`(?<day>\d{1,2})`;
const MONTH = String.raw`(?<month>${MONTH_NAMES.join('|')})[a-z]*\.?`;
const YEAR = String.raw`(?<year>\d{2,4})`;
const TIME = String.raw`(?<hour>\d{1,2}) ?[:.] ?(?<minute>\d{1,2})(?: ?[:.] ?(?<second>\d{1,2})(?:\.\d+)?)?(?: ?(?<meridiem>[ap]m)\b)?`;
const ZONE = String.raw`(?: ?(?<zone>[a-z]+))?(?: ?(?<sign>[+-])(?<offsetHours>\d{1,2}?):?(?<offsetMinutes>\d{2})?(?![\d:]))?`;

/** Numeric forms such as 01/02/2024 are left out, because their order is ambiguous. */
const DATE_PATTERNS = [
  `${WEEKDAY}${DAY}[ -]${MONTH},?[ -]${YEAR},? (?:at )?${TIME}${ZONE}`,
  `${WEEKDAY}${MONTH} ${DAY},? ${YEAR},? (?:at )?${TIME}${ZONE}`,
  `${WEEKDAY}${MONTH} ${DAY} ${TIME} ${YEAR}${ZONE}`,
  `${WEEKDAY}${MONTH} ${DAY} ${TIME}${ZONE} ${YEAR}`,
  String.raw`(?<year>\d{4})-(?<month>\d{2})-${DAY}[t ]${TIME}${ZONE}`,
].map(source => new RegExp(`^${source}`));

type DateFields = Record<string, string | undefined>;

/** Expands two- and three-digit years as RFC 5322 section 4.3 does. */
function getYear(fields: DateFields): number {
  const year = Number(fields.year);
  if (fields.year?.length === 4) {
    return year;
  }
  return year + (year < 50 ? 2000 : 1900);
}

function getMonthIndex({ month = '' }: DateFields): number {
  return MONTH_NAMES.includes(month)
    ? MONTH_NAMES.indexOf(month)
    : Number(month) - 1;
}

function getHour({ hour, meridiem }: DateFields): number {
  return meridiem
    ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0)
    : Number(hour);
}

function getOffsetMinutes(fields: DateFields): number {
  if (!fields.sign) {
    return (OFFSET_HOURS_BY_ZONE[fields.zone ?? ''] ?? 0) * 60;
  }
  const minutes =
    Number(fields.offsetHours) * 60 + Number(fields.offsetMinutes ?? 0);
  return fields.sign === '-' ? -minutes : minutes;
}

/**
 * Returns the instant of a Date header, or null if it names none. `Date.parse`
 * is unfit: it invents a date from almost any text, in the server's time zone.
 */
export function parseMessageDate(header: string): number | null {
  const value = header
    .slice(0, 200)
    .replace(/\([^)]*\)|"/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  const fields = DATE_PATTERNS.map(pattern => pattern.exec(value)).find(
    match => match !== null,
  )?.groups;
  if (!fields) {
    return null;
  }
  const components = [
    getMonthIndex(fields),
    Number(fields.day),
    getHour(fields),
    Number(fields.minute),
  ] as const;
  const date = new Date(Date.UTC(getYear(fields), ...components));
  const hasOverflowed = [
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
  ].some((component, index) => component !== components[index]);
  const instant =
    date.getTime() +
    Number(fields.second ?? 0) * 1000 -
    getOffsetMinutes(fields) * MINUTE_MS;
  return !hasOverflowed && instantSchema.safeParse(instant).success
    ? instant
    : null;
}
