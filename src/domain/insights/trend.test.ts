import { buildDailyTotal, TEST_DATE } from '@test/builders';

import { listTrendDays } from './trend';

const days = listTrendDays(
  [
    buildDailyTotal({ date: '2026-06-07', productionKwh: 99 }),
    buildDailyTotal({ date: '2026-06-08', productionKwh: 10 }),
    buildDailyTotal({ date: '2026-06-13', productionKwh: 2, missing: true }),
    buildDailyTotal({ date: '2026-06-14', productionKwh: 30 }),
  ],
  { getDayKwh: () => 25 },
  { installDate: '2026-06-01', today: TEST_DATE },
);

it('covers the 30 days before today', () => {
  expect([days[0].date, days.at(-1).date]).toEqual([
    '2026-05-16',
    '2026-06-14',
  ]);
});

it('averages the measured days of the last week', () => {
  expect(days.at(-1).movingAverageKwh).toBe(20);
});

it('has no value for a missing day', () => {
  expect(days.at(-2)).toMatchObject({
    status: 'missing',
    productionKwh: null,
    movingAverageKwh: null,
  });
});
