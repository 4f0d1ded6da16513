import { DomainError } from '../common/DomainError';
import type { Language } from '../common/Preferences';
import { parseNumber, toNumberText } from './numbers';

export const MAX_AMOUNT_MINOR = 1e14;

/** ISO 4217 exponents other than 2. Intl is not asked, because its data differs between devices and the server. */
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export interface MoneyFormat {
  language: Language;
  /** ISO 4217 code. */
  currency: string;
}

export function getMinorDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** getMinorDigitCount(currency));
}

export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorDigitCount(currency);
}

export function assertAmountInRange(amountMinor: number): void {
  if (amountMinor < 0) {
    throw new DomainError('forms.belowMin', { min: 0 });
  }
  if (amountMinor > MAX_AMOUNT_MINOR) {
    throw new DomainError('forms.numberTooLarge');
  }
}

/** Parses a typed amount into minor units, or throws a DomainError. */
export function parseAmountMinor(
  text: string,
  { language, currency }: MoneyFormat,
): number {
  const amount = parseNumber(text, language, getMinorDigitCount(currency));
  const amountMinor = toMinorUnits(amount, currency);
  assertAmountInRange(amountMinor);
  return amountMinor;
}

export function toAmountText(
  amountMinor: number,
  { language, currency }: MoneyFormat,
): string {
  return toNumberText(toMajorUnits(amountMinor, currency), language);
}
