import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  splitIntoRuns,
  wrapParagraph,
} from '../../../functions/src/reports/pdf/textLayout';

test('wrapping keeps every character, and no line exceeds the width', () => {
  fc.assert(
    fc.property(
      fc.string({ maxLength: 200, size: 'max' }),
      fc.integer({ min: 1, max: 40 }),
      (text, maxWidth) => {
        const lines = wrapParagraph(text, maxWidth, part => part.length);

        expect(lines.join('').replaceAll(' ', '')).toBe(
          text.replaceAll(' ', ''),
        );
        expect(lines.filter(line => line.length > maxWidth)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test('Arabic words run from right to left around a Latin reference in brackets', () => {
  const runs = splitIntoRuns('طلب (AB-12) جديد', 'rtl');

  expect(runs.map(run => run.text)).toEqual(['جديد', ' (AB-12) ', 'طلب']);
});
