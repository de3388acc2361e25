import { HOUR_MS } from '@/domain/time/durations';

import { integratePowerKwh } from './powerCurve';

const TRIANGLE_CURVE = [
  { timeMs: 0, powerW: 0 },
  { timeMs: 2 * HOUR_MS, powerW: 2000 },
  { timeMs: 4 * HOUR_MS, powerW: 0 },
];

describe('integratePowerKwh', () => {
  it.each([
    [-1, 0],
    [1, 0.5],
    [2, 2],
    [3, 3.5],
    [5, 4],
  ])('integrates until hour %d to %d kWh', (hour, expectedKwh) => {
    expect(integratePowerKwh(TRIANGLE_CURVE, hour * HOUR_MS)).toBe(expectedKwh);
  });

  it('returns 0 for an empty curve', () => {
    expect(integratePowerKwh([])).toBe(0);
  });
});
