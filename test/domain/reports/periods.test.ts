import { expect, test } from 'vitest';
import { getPeriods } from '../../../domain/reports/periods';

test('last month ends on a leap day', () => {
  expect(getPeriods('2028-03-31').lastMonth).toEqual({
    fromDate: '2028-02-01',
    toDate: '2028-02-29',
  });
});

test('in January, last month and last year both end on 31 December', () => {
  expect(getPeriods('2027-01-01')).toMatchObject({
    lastMonth: { fromDate: '2026-12-01', toDate: '2026-12-31' },
    lastYear: { fromDate: '2026-01-01', toDate: '2026-12-31' },
  });
});
