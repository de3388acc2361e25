import { buildDailyTotal, TEST_DATE } from '@test/builders';
import { ZERO_ENERGY } from '@test/timeSeries';

import { listYearMonths } from './yearMonths';

const months = listYearMonths(
  [
    buildDailyTotal({ date: '2025-12-01' }),
    buildDailyTotal({ date: '2026-01-01', productionKwh: 10 }),
    buildDailyTotal({ date: '2026-01-02', productionKwh: 2, missing: true }),
    buildDailyTotal({ ...ZERO_ENERGY, date: '2026-02-01', missing: true }),
  ],
  { getMonthKwh: () => 500 },
  { installDate: '2022-05-01', today: TEST_DATE },
);

it('includes the recorded energy of a missing day in the sum', () => {
  expect(months[0]).toMatchObject({ productionKwh: 12, isMissing: false });
});

it('marks a month that has only missing days', () => {
  expect(months[1].isMissing).toBe(true);
});

it('has no production, not 0 kWh, for a month without recorded energy', () => {
  expect(months[1].productionKwh).toBeNull();
});

it('has only a forecast for a future month', () => {
  expect(months[11]).toEqual({
    month: '2026-12',
    forecastKwh: 500,
    productionKwh: null,
    isMissing: false,
  });
});
