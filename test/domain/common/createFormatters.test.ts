import { expect, test } from 'vitest';
import { createFormatters } from '../../../domain/common/createFormatters';

test.each([
  ['en', '1 Feb 2026'],
  ['fr', '1 févr. 2026'],
] as const)('formats a calendar date in %s', (language, expected) => {
  expect(createFormatters(language).formatDate('2026-02-01')).toBe(expected);
});

test.each([
  ['en', 1, '1\u00a0KB'],
  ['en', 20 * 1024 * 1024, '20\u00a0MB'],
  ['fr', 1.5 * 1024 * 1024, '1,5\u00a0Mo'],
] as const)(
  'formats in %s a size of %d bytes',
  (language, sizeBytes, expected) => {
    expect(createFormatters(language).formatFileSize(sizeBytes)).toBe(expected);
  },
);

test('shows every minor digit of an amount', () => {
  expect(createFormatters('en').formatMoney(1250.125, 'IQD')).toContain(
    '1,250.125',
  );
});
