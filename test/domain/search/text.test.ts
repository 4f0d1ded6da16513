import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPrefixTokens } from '../../../domain/common/text';
import { highlightMatches } from '../../../domain/search/highlight';
import { buildWordTokens } from '../../../domain/search/tokens';

const OPTIONS = { seed: 11, numRuns: 300 };
const anyText = fc.string({ unit: 'grapheme', maxLength: 60 });

test('a heading is found by its own text', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(buildPrefixTokens(text)).toEqual(
        expect.arrayContaining(buildWordTokens(text)),
      );
    }),
    OPTIONS,
  );
});

test('composed and decomposed text give the same tokens', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(buildWordTokens(text.normalize('NFD'))).toEqual(
        buildWordTokens(text.normalize('NFC')),
      );
    }),
    OPTIONS,
  );
});

test('highlighting loses no character', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(
        highlightMatches(text, buildWordTokens(text).slice(0, 2))
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    OPTIONS,
  );
});

test('highlighting marks the word as it is written', () => {
  expect(
    highlightMatches('La Préfecture écrit', ['prefe']).filter(
      segment => segment.isMatch,
    ),
  ).toEqual([{ text: 'Préfecture', isMatch: true }]);
});

test('Arabic presentation forms, as in a PDF text layer, match plain letters', () => {
  expect(buildWordTokens('\ufe87\ufecb\ufe8e\ufea9\ufe93')).toEqual(
    buildWordTokens('اعادة'),
  );
});
