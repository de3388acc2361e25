import { buildDailyTotal } from '@test/builders';

import { filterMeasuredDays, getDayStatus } from './dayStatus';

const BOUNDS = { installDate: '2026-06-01', today: '2026-06-15' };

it.each([
  [
    'a complete day with 0 kWh',
    'measured',
    '2026-06-01',
    buildDailyTotal({ productionKwh: 0 }),
  ],
  [
    'an incomplete day',
    'missing',
    '2026-06-14',
    buildDailyTotal({ missing: true }),
  ],
  ['today', 'in_progress', '2026-06-15', buildDailyTotal({ missing: true })],
  ['a day that is not loaded', 'blank', '2026-06-14', null],
  ['a day before the install date', 'blank', '2026-05-31', buildDailyTotal()],
  ['a future day', 'blank', '2026-06-16', buildDailyTotal()],
])('gives %s the status %s', (_title, expected, date, total) => {
  expect(getDayStatus(date, total, BOUNDS)).toBe(expected);
});

it('filters out missing days and today', () => {
  const measuredDay = buildDailyTotal({ date: '2026-06-13' });
  const totals = [
    measuredDay,
    buildDailyTotal({ missing: true }),
    buildDailyTotal({ date: BOUNDS.today }),
  ];

  expect(filterMeasuredDays(totals, BOUNDS)).toEqual([measuredDay]);
});
