import { expect, test } from 'vitest';
import { NO_SUGGESTIONS } from '../../../domain/reading/fields/suggestFields';
import { listOffers } from '../../../domain/reading/listOffers';

test.each([
  ['', 'available'],
  ['Road works', 'accepted'],
  ['My own words', 'blocked'],
])('with "%s" in the field, a suggestion is %s', (subject, status) => {
  expect(
    listOffers({ ...NO_SUGGESTIONS, subject: 'Road works' }, { subject }),
  ).toEqual([{ field: 'subject', value: 'Road works', status }]);
});

test('one reading of an ambiguous date can replace the other', () => {
  const suggestions = {
    ...NO_SUGGESTIONS,
    letterDate: '2026-04-03',
    alternativeLetterDate: '2026-03-04',
  };
  expect(listOffers(suggestions, { letterDate: '2026-04-03' })).toMatchObject([
    { value: '2026-04-03', status: 'accepted' },
    { value: '2026-03-04', status: 'available' },
  ]);
});
