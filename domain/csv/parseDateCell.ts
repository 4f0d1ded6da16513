import { isValid } from 'date-fns/isValid';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';
import { removeDuplicates } from '../common/arrays';
import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
} from '../common/calendar';

/** Day zero of the serial numbers that spreadsheets store. */
const SERIAL_EPOCH = '1899-12-30';
/** The years 2009 to 2064. */
const SERIAL_PATTERN = /^[45]\d{4}$/;

const DATE_FORMATS = [
  'y-M-d',
  'y/M/d',
  'y.M.d',
  'd.M.y',
  'd/M/y',
  'M/d/y',
  'd-M-y',
  'M-d-y',
  'd MMMM y',
  'd-MMM-y',
  'MMMM d y',
];

/** Null unless `cell` can mean exactly one date with a four-digit year: 01/05/2027 can mean two. */
export function parseDateCell(cell: string): CalendarDate | null {
  if (SERIAL_PATTERN.test(cell)) {
    return addCalendarDays(SERIAL_EPOCH, Number(cell));
  }
  const readings = DATE_FORMATS.flatMap(format =>
    [enGB, fr].map(locale => parse(cell, format, 0, { locale })),
  );
  const [date = null, otherDate] = removeDuplicates(
    readings
      .filter(
        reading =>
          isValid(reading) && /^\d{4}$/.test(String(reading.getFullYear())),
      )
      .map(toCalendarDate),
  );
  return otherDate ? null : date;
}
