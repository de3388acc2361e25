import { buildRecentDays } from '@test/timeSeries';

import { calculatePerformanceRatioPct } from './performanceRatio';

const days = buildRecentDays(3, { productionKwh: 20 });

it('divides production by the forecast of the same days', () => {
  expect(calculatePerformanceRatioPct(days, { getDayKwh: () => 25 })).toBe(80);
});

it('returns null in polar night', () => {
  expect(calculatePerformanceRatioPct(days, { getDayKwh: () => 0 })).toBeNull();
});
