import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../../domain/common/calendar';
import { getReceivedInstant } from '../../../domain/mail/getReceivedInstant';

const NOW = Date.UTC(2026, 5, 15, 9, 30);

test('the instant falls on the chosen date in every time zone', () => {
  const timeZones = fc.constantFrom(
    'Pacific/Pago_Pago',
    'America/Los_Angeles',
    'UTC',
    'Europe/Paris',
    'Asia/Kathmandu',
    'Pacific/Auckland',
    'Pacific/Kiritimati',
  );
  const dates = fc
    .integer({ min: -730, max: 1 })
    .map(dayCount => addCalendarDays('2026-06-15', dayCount));
  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      expect(
        getDateInTimeZone(getReceivedInstant(date, timeZone, NOW), timeZone),
      ).toBe(date);
    }),
    { seed: 1 },
  );
});

test('today keeps the current time', () => {
  expect(getReceivedInstant('2026-06-15', 'Europe/Paris', NOW)).toBe(NOW);
});
