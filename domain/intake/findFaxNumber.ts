const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MAX_SEARCHED_LENGTH = 2_000;

const HEADER_KEY_PATTERN =
  /^x-(\w+-)?(fax-?(number|from|sender|csid|tsi)|caller-?id|calling-?(telephone)?number)$/;
/** Stops before a page count, as in "from 0145678900 3 pages". */
const NUMBER = String.raw`(\+?\(?\d+(?:(?:[ .-]|\) ?| \((?=\d+\)))\d+(?!\d| ?page))*)`;
const SENDER_LABEL = String.raw`(?:from|sender|caller[ -]?id|calling number|csid|tsi|remote id|de|du|exp[ée]diteur|[ée]metteur|appelant)`;

const HEADER_NUMBER_PATTERN = new RegExp(NUMBER);
/** RFC 3192 writes the address as FAX=+number@gateway. */
const ADDRESS_NUMBER_PATTERN = new RegExp(`^(?:fax[=._-]?)?${NUMBER}[@/]`, 'i');
const LABELLED_NUMBER_PATTERN = new RegExp(
  String.raw`(?:^|\W)${SENDER_LABEL}(?: fax)?(?: number)?[\s:="«]{1,20}${NUMBER}`,
  'gi',
);
const DATE_PATTERN =
  /^(\d{4}[.-]\d\d[.-]\d\d|\d\d[.-]\d\d[.-](19|20)\d\d)( |$)/;

function normalizeNumber(candidate = ''): string | null {
  const digits = candidate.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/\D/g, '');
  const isPlausible =
    digits.length >= MIN_DIGIT_COUNT &&
    digits.length <= MAX_DIGIT_COUNT &&
    !DATE_PATTERN.test(candidate);
  if (!isPlausible) {
    return null;
  }
  return candidate.startsWith('+') ? `+${digits}` : digits;
}

interface GatewayMessage {
  headers: { key: string; value: string }[];
  fromAddress: string | null;
  subject: string;
  text: string;
}

/** The caller's number, from a gateway's header, subject, text or sender address, in that order. */
export function findFaxNumber(message: GatewayMessage): string | null {
  const text = `${message.subject}\n${message.text}`.slice(
    0,
    MAX_SEARCHED_LENGTH,
  );
  const matches = [
    ...message.headers
      .filter(({ key }) => HEADER_KEY_PATTERN.test(key))
      .map(({ value }) => HEADER_NUMBER_PATTERN.exec(value)),
    ...text.matchAll(LABELLED_NUMBER_PATTERN),
    ADDRESS_NUMBER_PATTERN.exec(message.fromAddress ?? ''),
  ];
  return (
    matches.map(match => normalizeNumber(match?.[1])).find(Boolean) ?? null
  );
}
