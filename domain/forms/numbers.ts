import { DomainError } from '../common/DomainError';
import type { Language } from '../common/Preferences';
import { normalizeText } from '../common/text';

const MAX_FRACTION_DIGIT_COUNT = 6;
export const MAX_NUMBER_TEXT_LENGTH = 30;
/** A double holds every decimal of this many digits without loss. */
const MAX_DIGIT_COUNT = 15;

const POINT_PATTERN = /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/;
const COMMA_PATTERN = /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/;

/** The first pattern that matches decides an ambiguous text, such as `1,250`. */
const CONVENTIONS = {
  en: { decimalSeparator: '.', patterns: [POINT_PATTERN, COMMA_PATTERN] },
  fr: { decimalSeparator: ',', patterns: [COMMA_PATTERN, POINT_PATTERN] },
};

/** Parses a number typed with either decimal separator, or throws a DomainError. */
export function parseNumber(
  text: string,
  language: Language,
  maxFractionDigitCount = MAX_FRACTION_DIGIT_COUNT,
): number {
  const normalizedText = normalizeText(text).trim().replace('\u2212', '-');
  if (!normalizedText) {
    throw new DomainError('common.required');
  }
  const match = CONVENTIONS[language].patterns
    .map(pattern => pattern.exec(normalizedText))
    .find(Boolean);
  // Normalisation would turn a superscript into a plain digit.
  if (!match || !/\d/.test(normalizedText) || /\p{No}/u.test(text)) {
    throw new DomainError('forms.invalidNumber');
  }
  const [, sign, integerText = '', fractionText = ''] = match;
  const integerDigits = integerText.replace(/\D/g, '');
  const fractionDigits = fractionText.replace(/0+$/, '');
  if (fractionDigits.length > maxFractionDigitCount) {
    throw maxFractionDigitCount === 0
      ? new DomainError('forms.wholeNumberRequired')
      : new DomainError('forms.tooManyDecimals', {
          maxCount: maxFractionDigitCount,
        });
  }
  if (integerDigits.length + fractionDigits.length > MAX_DIGIT_COUNT) {
    throw new DomainError('forms.numberTooLarge');
  }
  const magnitude = Number(`0${integerDigits}.${fractionDigits}`);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/** The text, without grouping, that `parseNumber` reads as `value` in `language`. */
export function toNumberText(value: number, language: Language): string {
  return String(value).replace('.', CONVENTIONS[language].decimalSeparator);
}
