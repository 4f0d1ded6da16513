import { expect, test } from 'vitest';
import { addSimilarLetters } from '../../../domain/reading/recognition/addSimilarLetters';
import { chooseText } from '../../../domain/reading/recognition/chooseText';
import type { Frame } from '../../../domain/reading/recognition/decodeFrames';
import { findGlyphs } from '../../../domain/reading/recognition/findGlyphs';
import { buildLexicon } from '../../../domain/reading/recognition/Lexicon';
import { restoreAccents } from '../../../domain/reading/recognition/restoreAccents';
import { normalizeRecognizedText } from '../../../domain/reading/recognition/normalizeRecognizedText';

const lexicon = await buildLexicon(
  [['the', 'full', 'report', 'reference']],
  [['de', 'contrôle', 'reçu', 'référence', 'demandé', 'demande']],
  ['lee'],
);

/** A string stands for certain characters, and an object for one uncertain frame. */
type LinePart = string | Record<string, number>;

function buildGlyphs(...parts: LinePart[]) {
  const frames = parts
    .flatMap(part =>
      typeof part === 'string'
        ? [...part].map(character => ({ [character]: 1 }))
        : [part],
    )
    .flatMap((frame): Frame[] => [
      new Map(Object.entries(frame)),
      new Map([['', 1]]),
    ]);
  return findGlyphs(frames);
}

function decodeLine(...parts: LinePart[]): string {
  return normalizeRecognizedText(chooseText(buildGlyphs(...parts), lexicon));
}

function decodeWithConfidence(text: string, lineConfidence: number): string {
  return normalizeRecognizedText(
    chooseText(addSimilarLetters(buildGlyphs(text), lineConfidence), lexicon),
  );
}

test('consecutive frames of one character are one glyph', () => {
  expect(findGlyphs([new Map([['a', 0.8]]), new Map([['a', 1]])])).toHaveLength(
    1,
  );
});

test('a faint space splits two known words', () => {
  expect(decodeLine('full', { '': 0.995, ' ': 0.005 }, 'report')).toBe(
    'full report',
  );
});

test('a faint space does not split a known word', () => {
  expect(decodeLine('rep', { '': 0.9, ' ': 0.1 }, 'ort')).toBe('report');
});

test('an uncertain character is resolved towards a known word', () => {
  expect(decodeLine('ful', { '1': 0.7, l: 0.3 })).toBe('full');
});

test('a clearly printed unknown word is kept', () => {
  expect(decodeLine('Ful', { k: 0.998, l: 0.002 })).toBe('Fulk');
});

test('an uncertain character is resolved towards a known name', () => {
  expect(decodeLine('Le', { c: 0.6, e: 0.4 })).toBe('Lee');
});

test('a similar letter corrects a word in a low-confidence line', () => {
  expect(decodeWithConfidence('rcport', 0.9)).toBe('report');
});

test('a similar letter changes nothing in a high-confidence line', () => {
  expect(decodeWithConfidence('rcport', 0.995)).toBe('rcport');
});

test.each([
  ['Demande de controle recu', 'Demande de contrôle reçu'],
  ['the full reference', 'the full reference'],
])('restoring the accents of "%s" gives "%s"', (text, expected) => {
  expect(restoreAccents(text, lexicon)).toBe(expected);
});

test('an underline is removed, but not the underscore of an address', () => {
  expect(normalizeRecognizedText('__Write _ to ann_lee@post.example_')).toBe(
    'Write to ann_lee@post.example',
  );
});
