import { sum } from 'es-toolkit';

import { estimateMonthlyYield } from './estimateMonthlyYield';

const BERLIN = {
  lat: 52.52,
  lon: 13.41,
  capacityKwp: 1,
  tiltDeg: 35,
  azimuthDeg: 180,
};

describe('estimateMonthlyYield', () => {
  it('returns the months of Berlin within 1.5 kWh, January first', () => {
    const expectedKwh = [30, 50, 87, 111, 127, 125, 125, 116, 92, 65, 36, 24];

    const monthlyKwh = estimateMonthlyYield(BERLIN);

    const errorsKwh = expectedKwh.map((kwh, index) =>
      Math.abs(monthlyKwh[index] - kwh),
    );
    expect(Math.max(...errorsKwh)).toBeLessThan(1.5);
  });

  it('scales with capacityKwp', () => {
    const monthlyKwh = estimateMonthlyYield({ ...BERLIN, capacityKwp: 10 });

    expect(sum(monthlyKwh)).toBeCloseTo(9880, -2);
  });

  it('is lowest in June in the southern hemisphere', () => {
    const melbourne = { ...BERLIN, lat: -37.81, lon: 144.96, azimuthDeg: 0 };

    const monthlyKwh = estimateMonthlyYield(melbourne);

    expect(monthlyKwh.indexOf(Math.min(...monthlyKwh))).toBe(5);
  });

  it('returns 0 for a month of polar night', () => {
    expect(estimateMonthlyYield({ ...BERLIN, lat: 78.22 })[11]).toBe(0);
  });

  it('ignores the azimuth of a flat panel', () => {
    const flatSystem = { ...BERLIN, tiltDeg: 0 };

    expect(estimateMonthlyYield({ ...flatSystem, azimuthDeg: 45 })).toEqual(
      estimateMonthlyYield(flatSystem),
    );
  });
});
