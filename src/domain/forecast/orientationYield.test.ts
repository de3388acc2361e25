import { maxBy, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { createOrientationYield } from './orientationYield';

describe('bestOrientation', () => {
  it.each([
    ['Berlin', 52.52, 13.41, 39, 180],
    ['Madrid', 40.42, -3.7, 36, 180],
    ['Singapore', 1.35, 103.82, 0, 180],
    ['São Paulo', -23.55, -46.63, 24, 0],
    ['Sydney', -33.87, 151.21, 32, 0],
  ])('suits the latitude of %s', (_city, lat, lon, tiltDeg, azimuthDeg) => {
    const { bestOrientation } = createOrientationYield({ lat, lon });

    expect(bestOrientation).toEqual({ tiltDeg, azimuthDeg });
  });

  it('is within 1° of the result of an exhaustive search', () => {
    const arbitraryCoordinates = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(arbitraryCoordinates, coordinates => {
        const { bestOrientation, getYearKwhPerKwp } =
          createOrientationYield(coordinates);

        const expectedTiltDeg = maxBy(range(91), tiltDeg =>
          getYearKwhPerKwp({ ...bestOrientation, tiltDeg }),
        );
        expect(
          Math.abs(bestOrientation.tiltDeg - expectedTiltDeg),
        ).toBeLessThanOrEqual(1);
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe('yield by orientation in Berlin', () => {
  const berlin = createOrientationYield({ lat: 52.52, lon: 13.41 });

  it('returns the yearly kWh of 1 kWp', () => {
    expect(
      berlin.getYearKwhPerKwp({ tiltDeg: 35, azimuthDeg: 180 }),
    ).toBeCloseTo(988, -1);
  });

  it.each([
    [39, 180, 100],
    [29, 180, 99],
    [39, 200, 99],
    [35, 90, 79],
  ])(
    'rates tilt %d° and azimuth %d° at %d%% of the best',
    (tiltDeg, azimuthDeg, expectedPct) => {
      expect(berlin.getShareOfBestPct({ tiltDeg, azimuthDeg })).toBeCloseTo(
        expectedPct,
        0,
      );
    },
  );
});
