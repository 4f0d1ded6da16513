import { expect, test } from 'vitest';
import {
  createEmptyLetterForm,
  letterFormSchema,
} from '../../../domain/letters/LetterForm';
import { fillMergeFields } from '../../../domain/letters/mergeFields';
import { toParagraphBlocks } from '../../../domain/letters/PrintDocument';
import { getTextDirection } from '../../../domain/letters/textDirection';

test('a merge field is filled whatever its case and spacing', () => {
  expect(
    fillMergeFields('Dear {{ Recipient }},', { recipient: 'Ms Benali' }),
  ).toBe('Dear Ms Benali,');
});

test('a merged value is not interpreted', () => {
  expect(
    fillMergeFields('{{recipient}}', {
      recipient: '$& {{unit}}',
      unit: 'Finance',
    }),
  ).toBe('$& {{unit}}');
});

test('a letter with an unfilled merge field is refused', () => {
  const body = fillMergeFields('Your letter {{theirReference}}', {
    theirReference: null,
  });
  const form = {
    ...createEmptyLetterForm('unit-1', 'en'),
    correspondentName: 'Ms Benali',
    subject: 'Permit',
    body,
  };
  expect(letterFormSchema.safeParse(form).error?.issues).toMatchObject([
    { path: ['body'], message: 'letters.unfilledMergeField' },
  ]);
});

test.each([
  ['Préfecture', 'ltr'],
  ['14 - إعادة النظر', 'rtl'],
  ['Objet : إعادة', 'ltr'],
])('the direction of "%s" is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

test('a blank line becomes a space', () => {
  expect(toParagraphBlocks('One\r\n \r\nTwo').map(({ kind }) => kind)).toEqual([
    'text',
    'space',
    'text',
  ]);
});

test('a very long paragraph is split without loss', () => {
  const paragraph = 'word '.repeat(2_000).trim();
  const parts = toParagraphBlocks(paragraph).map(block =>
    block.kind === 'text' ? block.text : '',
  );
  expect(parts).toHaveLength(3);
  expect(parts.join('')).toBe(paragraph);
});
