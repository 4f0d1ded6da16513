import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCalendarDate } from '../../../domain/common/calendar';
import { findDates } from '../../../domain/reading/fields/findDates';

const listDates = (text: string) => findDates(text).map(({ date }) => date);

test.each([
  '14 March 2026',
  '14th of March, 2026',
  'March 14, 2026',
  'MAR. 14,2026',
  'le 14 mars 2026',
  '14-Mar-26',
  '14/03/2026',
  '14.3.26',
  '3/14/2026',
  '2026-03-14',
])('reads %s', text => {
  expect(findDates(text)).toMatchObject([
    { date: '2026-03-14', alternativeDate: null },
  ]);
});

test.each(['1er août 2026', '1er aout 2026'])(
  'reads the French date %s',
  text => {
    expect(listDates(text)).toEqual(['2026-08-01']);
  },
);

test.each([
  '40217733/14.03.2026',
  '40217733/14/03/2026',
  '40217733/14/03/26',
  '4021773314.03.2026',
  '14.03.202640217733',
  '40217733 14 March 2026',
  '40217733-2026-03-14',
])('ignores the digits that touch the date in %s', text => {
  expect(listDates(text)).toEqual(['2026-03-14']);
});

test('no number joined by a slash changes a dotted date', () => {
  const dates = fc.date({
    min: new Date(1990, 0),
    max: new Date(2049, 0),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.nat(), fc.nat(), (date, prefix, suffix) => {
      const text = `${prefix}/${format(date, 'dd.MM.yyyy')}/${suffix}`;
      expect(listDates(text)).toEqual([toCalendarDate(date)]);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('an ambiguous date is read day first, with the other order as its alternative', () => {
  expect(findDates('03/04/2026')).toMatchObject([
    { date: '2026-04-03', alternativeDate: '2026-03-04' },
  ]);
});

test.each(['31/02/2026', '01.02.03.04.05', '14/03-2026', 'March 2026'])(
  '%s is not a date',
  text => {
    expect(listDates(text)).toEqual([]);
  },
);
