import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays } from '../../../domain/common/calendar';
import type { HalfDays } from '../../../domain/forms/FormInput';
import {
  buildLeave,
  listOverlaps,
  type LeavePeriod,
} from '../../../domain/forms/leave';

const CALENDAR = {
  weekendDays: [0, 6],
  holidays: ['2027-07-14', '2027-01-01'],
};

function buildPeriod(
  startDate: string,
  endDate: string,
  halfDays: Partial<HalfDays> = {},
): LeavePeriod {
  return {
    startDate,
    endDate,
    startsAtNoon: false,
    endsAtNoon: false,
    ...halfDays,
  };
}

test('weekends and holidays are not counted', () => {
  expect(
    buildLeave(buildPeriod('2027-07-12', '2027-07-19'), CALENDAR).dayCount,
  ).toBe(5);
});

test('the site’s own weekend applies', () => {
  expect(
    buildLeave(buildPeriod('2027-07-17', '2027-07-18'), {
      weekendDays: [5, 6],
      holidays: [],
    }).dayCount,
  ).toBe(1);
});

test('a half day counts only on a working day', () => {
  expect(
    buildLeave(
      buildPeriod('2027-07-15', '2027-07-17', {
        startsAtNoon: true,
        endsAtNoon: true,
      }),
      CALENDAR,
    ).dayCount,
  ).toBe(1.5);
});

test('leave over the new year is split between the years', () => {
  expect(
    buildLeave(buildPeriod('2026-12-30', '2027-01-04'), CALENDAR)
      .dayCountByYear,
  ).toEqual({ 2026: 2, 2027: 1 });
});

test('a day cannot both start and end at noon', () => {
  const period = buildPeriod('2027-07-15', '2027-07-15', {
    startsAtNoon: true,
    endsAtNoon: true,
  });
  expect(() => buildLeave(period, CALENDAR)).toThrow('forms.invalidHalfDays');
});

test('a period of centuries is refused', () => {
  expect(() =>
    buildLeave(buildPeriod('2027-07-15', '2207-07-15'), CALENDAR),
  ).toThrow('forms.periodTooLong');
});

test('a morning overlaps the whole day but not the afternoon', () => {
  const [morning, afternoon, wholeDay] = [
    buildPeriod('2027-07-15', '2027-07-15', { endsAtNoon: true }),
    buildPeriod('2027-07-15', '2027-07-15', { startsAtNoon: true }),
    buildPeriod('2027-07-15', '2027-07-15'),
  ];
  expect(listOverlaps(morning, [afternoon, wholeDay])).toEqual([wholeDay]);
});

test('splitting a leave at any noon keeps its day count', () => {
  const countDays = (period: LeavePeriod) =>
    buildLeave(period, CALENDAR).dayCount;
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.nat(30),
      fc.nat(30),
      (startOffset, firstLength, secondLength) => {
        const startDate = addCalendarDays('2026-12-01', startOffset);
        const splitDate = addCalendarDays(startDate, firstLength);
        const endDate = addCalendarDays(splitDate, secondLength);
        expect(
          countDays(buildPeriod(startDate, splitDate, { endsAtNoon: true })) +
            countDays(buildPeriod(splitDate, endDate, { startsAtNoon: true })),
        ).toBe(countDays(buildPeriod(startDate, endDate)));
      },
    ),
    { seed: 6 },
  );
});
