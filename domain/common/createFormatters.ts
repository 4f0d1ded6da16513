import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { toLocalDate, type CalendarDate } from './calendar';
import type { Language } from './Preferences';
import { BYTES_PER_MEGABYTE } from '../files/limits';
import { getMinorDigitCount } from '../forms/money';

const BYTES_PER_KILOBYTE = 1024;

const CONVENTIONS = {
  en: { locale: enGB, kilobyteSymbol: 'KB', megabyteSymbol: 'MB' },
  fr: { locale: fr, kilobyteSymbol: 'Ko', megabyteSymbol: 'Mo' },
} as const;

/** A calendar date, or an instant. A number is shown in the device's time zone, and a TZDate in its own. */
type DateValue = CalendarDate | number | Date;

export function createFormatters(language: Language) {
  const { locale, kilobyteSymbol, megabyteSymbol } = CONVENTIONS[language];

  const createDateFormatter = (pattern: string) => (value: DateValue) =>
    format(typeof value === 'string' ? toLocalDate(value) : value, pattern, {
      locale,
    });

  const formatNumber = (value: number, maximumFractionDigits = 2) =>
    value.toLocaleString(locale.code, { maximumFractionDigits });

  return {
    formatDate: createDateFormatter('d MMM yyyy'),
    formatShortDate: createDateFormatter('d MMM'),
    formatLongDate: createDateFormatter('d MMMM yyyy'),
    formatMonth: createDateFormatter('MMMM yyyy'),
    formatWeekday: createDateFormatter('EEE'),
    formatTime: createDateFormatter('HH:mm'),
    formatDateTime: createDateFormatter('d MMM yyyy, HH:mm'),
    formatNumber,
    formatPercent: (ratio: number) =>
      ratio.toLocaleString(locale.code, { style: 'percent' }),
    /** `amount` is in major units, and `currency` is an ISO 4217 code. */
    formatMoney: (amount: number, currency: string) =>
      amount.toLocaleString(locale.code, {
        style: 'currency',
        currency,
        // Intl rounds some currencies, such as IQD, to whole units.
        minimumFractionDigits: getMinorDigitCount(currency),
        maximumFractionDigits: getMinorDigitCount(currency),
      }),
    formatFileSize: (sizeBytes: number) =>
      sizeBytes < BYTES_PER_MEGABYTE
        ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))}\u00a0${kilobyteSymbol}`
        : `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1)}\u00a0${megabyteSymbol}`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
