import { buildDailyTotal, TEST_DATE } from '@test/builders';

import { calculatePeriodStatistics } from './periodStatistics';

const BOUNDS = { installDate: '2026-06-01', today: TEST_DATE };

const MEASURED_DAYS = [
  buildDailyTotal({ date: '2026-06-10', productionKwh: 10 }),
  buildDailyTotal({ date: '2026-06-11', productionKwh: 50 }),
];

it('returns the average and the records of the measured days', () => {
  expect(calculatePeriodStatistics(MEASURED_DAYS, BOUNDS)).toMatchObject({
    measuredDayCount: 2,
    averageKwh: 30,
    bestDay: { date: '2026-06-11' },
    worstDay: { date: '2026-06-10' },
  });
});

it('counts a missing day and excludes it from the average', () => {
  const missingDay = buildDailyTotal({ productionKwh: 3, missing: true });

  expect(
    calculatePeriodStatistics([...MEASURED_DAYS, missingDay], BOUNDS),
  ).toMatchObject({ missingDayCount: 1, averageKwh: 30 });
});

it('treats today as neither measured nor missing', () => {
  const today = buildDailyTotal({ date: TEST_DATE, missing: true });

  expect(calculatePeriodStatistics([today], BOUNDS)).toEqual({
    measuredDayCount: 0,
    missingDayCount: 0,
    averageKwh: null,
    bestDay: null,
    worstDay: null,
  });
});

it('includes a measured 0 kWh in the average', () => {
  const zeroDay = buildDailyTotal({ productionKwh: 0 });

  expect(
    calculatePeriodStatistics([...MEASURED_DAYS, zeroDay], BOUNDS).averageKwh,
  ).toBe(20);
});
