import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../../domain/common/Preferences';
import {
  MAX_AMOUNT_MINOR,
  parseAmountMinor,
  toAmountText,
} from '../../../domain/forms/money';
import { parseNumber } from '../../../domain/forms/numbers';
import { getLineTotalMinor } from '../../../domain/forms/purchase';

test.each([
  ['1 250,50', 1250.5],
  ['1\u202f250,50', 1250.5],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1’250.50', 1250.5],
  ['1,250,000', 1_250_000],
  ['1.250.000', 1_250_000],
  ['12,5', 12.5],
  ['0,250', 0.25],
  ['.5', 0.5],
  [' -3 ', -3],
  ['-0', 0],
  ['١٢', 12],
])('%j is %d in every language', (text, expected) => {
  expect(LANGUAGES.map(language => parseNumber(text, language))).toEqual([
    expected,
    expected,
  ]);
});

test.each([
  ['1,250', 'en', 1250],
  ['1,250', 'fr', 1.25],
  ['1.250', 'en', 1.25],
  ['1.250', 'fr', 1250],
] as const)('the ambiguous %j in %s is %d', (text, language, expected) => {
  expect(parseNumber(text, language)).toBe(expected);
});

test.each(['-', ',', 'ten', '1e3', '1,2,3', '12 50', '1.2.3,4', '0x10', '2²'])(
  '%j is not a number',
  text => {
    expect(() => parseNumber(text, 'en')).toThrow('forms.invalidNumber');
  },
);

test('a number that a double would round is refused', () => {
  expect(() => parseNumber('9007199254740993', 'en')).toThrow(
    'forms.numberTooLarge',
  );
});

test.each([
  ['1.005', 'EUR', 'forms.tooManyDecimals'],
  ['1.5', 'XOF', 'forms.wholeNumberRequired'],
  ['-1', 'EUR', 'forms.belowMin'],
])('the price %j in %s is refused with %s', (text, currency, expectedCode) => {
  expect(() => parseAmountMinor(text, { language: 'en', currency })).toThrow(
    expectedCode,
  );
});

test('any amount survives a round trip through text', () => {
  const formats = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    currency: fc.constantFrom('EUR', 'XOF', 'TND'),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      formats,
      (amountMinor, format) => {
        expect(
          parseAmountMinor(toAmountText(amountMinor, format), format),
        ).toBe(amountMinor);
      },
    ),
    { seed: 6, numRuns: 1_000 },
  );
});

test('a line total rounds half a minor unit up where a float product would round down', () => {
  expect(getLineTotalMinor(1.005, 100)).toBe(101);
});
