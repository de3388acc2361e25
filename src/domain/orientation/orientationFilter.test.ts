import { windowed } from 'es-toolkit';
import * as fc from 'fast-check';

import { wrapDifferenceDeg } from '@/domain/angles';
import { BERLIN_FIELD, connectPhone } from '@test/orientation/connectPhone';

import { createOrientationFilter } from './orientationFilter';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 40 };
const bearingArbitrary = fc.integer({ min: 0, max: 359 });
const tiltArbitrary = fc.integer({ min: 10, max: 90 });

function startFilter(settings = {}, overrideSample = _sample => ({})) {
  const filter = createOrientationFilter(BERLIN_FIELD);
  return connectPhone(
    sample => filter.processSample({ ...sample, ...overrideSample(sample) }),
    { tiltDeg: 30, azimuthDeg: 135, ...settings },
  );
}

function matchOrientation(tiltDeg, azimuthDeg, digitCount = 0) {
  return {
    tiltDeg: expect.closeTo(tiltDeg, digitCount),
    azimuthDeg: expect.closeTo(azimuthDeg, digitCount),
  };
}

describe('geometry', () => {
  it.each([
    [0, 135],
    [12.8, 147.8],
    [-26.9, 108.1],
  ])(
    'with declination %d° reads azimuth %d° from one sample',
    (declinationDeg, expectedDeg) => {
      const filter = createOrientationFilter({
        fieldNormUt: 48.3,
        fieldDipDeg: 65.6,
        declinationDeg,
      });

      const estimate = filter.processSample({
        timestampSeconds: 0,
        accelerationMps2: [-4.608, -1.677, 8.493],
        rotationRateRadps: [0, 0, 0],
        magneticFieldUt: [4.36, 16.6, -45.15],
      });

      expect(estimate).toMatchObject(matchOrientation(30, expectedDeg, 1));
    },
  );

  it('is independent of the rotation of the phone on the panel', () => {
    fc.assert(
      fc.property(
        tiltArbitrary,
        bearingArbitrary,
        bearingArbitrary,
        (tiltDeg, azimuthDeg, spinDeg) => {
          const phone = startFilter({
            tiltDeg,
            azimuthDeg,
            spinDeg,
            hasNoise: false,
          });

          const estimate = phone.advanceSeconds(0.2);

          expect(estimate.tiltDeg).toBeCloseTo(tiltDeg, 6);
          expect(
            wrapDifferenceDeg(estimate.azimuthDeg - azimuthDeg),
          ).toBeCloseTo(0, 6);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('crosses north without a jump', () => {
    fc.assert(
      fc.property(
        tiltArbitrary,
        bearingArbitrary,
        fc.boolean(),
        (tiltDeg, spinDeg, hasGyroscope) => {
          const phone = startFilter({
            tiltDeg,
            spinDeg,
            hasGyroscope,
            azimuthDeg: 355,
            hasNoise: false,
          });

          phone.advanceSeconds(1, { azimuthDeg: 5 });

          const azimuthsDeg = phone.results.map(result => result.azimuthDeg);
          const stepsDeg = windowed(azimuthsDeg, 2).map(([from, to]) =>
            Math.abs(wrapDifferenceDeg(to - from)),
          );
          expect(Math.max(...stepsDeg)).toBeLessThan(1);
          expect(azimuthsDeg.filter(deg => deg < 0 || deg >= 360)).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('reports the heading of the top edge of a flat phone', () => {
    const phone = startFilter({ tiltDeg: 0, azimuthDeg: 180, spinDeg: 90 });

    expect(phone.advanceSeconds(3).headingDeg).toBeCloseTo(270, 0);
  });

  it('starts exactly face down', () => {
    const phone = startFilter({
      tiltDeg: 0,
      isFaceDown: true,
      hasNoise: false,
    });

    expect(phone.advanceSeconds(1).tiltDeg).toBeCloseTo(180);
  });
});

describe('gyroscope', () => {
  it('detects rest after 1.5 s without movement', () => {
    const phone = startFilter();

    expect(phone.advanceSeconds(1.4).motionMode).toBe('motion');
    expect(phone.advanceSeconds(0.2).motionMode).toBe('rest');
  });

  it('learns a bias of 1.1°/s on each axis', () => {
    const phone = startFilter({}, () => ({
      rotationRateRadps: [0.02, -0.02, 0.02],
    }));

    expect(phone.advanceSeconds(30)).toMatchObject(matchOrientation(30, 135));
  });

  it('follows a turn of 1°/s instead of learning it as bias', () => {
    const phone = startFilter(
      { tiltDeg: 0, hasMagnetometer: false },
      ({ timestampSeconds }) => ({
        rotationRateRadps: [0, 0, timestampSeconds > 10 ? -0.01745 : 0],
      }),
    );

    expect(phone.advanceSeconds(20).headingDeg).toBeGreaterThan(9);
  });

  it('follows a movement without a gyroscope', () => {
    const phone = startFilter({ hasGyroscope: false, hasNoise: false });

    const estimate = phone.advanceSeconds(4, { tiltDeg: 50, azimuthDeg: 170 });

    expect(estimate).toMatchObject(matchOrientation(50, 170));
  });

  it('recovers at rest from a rotation that the gyroscope misreported', () => {
    const phone = startFilter({ hasNoise: false }, ({ timestampSeconds }) =>
      timestampSeconds > 5 && timestampSeconds < 5.1
        ? { rotationRateRadps: [15, 0, 0] }
        : {},
    );

    expect(phone.advanceSeconds(9)).toMatchObject(matchOrientation(30, 135));
  });
});

describe('disturbed field', () => {
  it('keeps the orientation and reports the disturbance', () => {
    const phone = startFilter();
    phone.advanceSeconds(10);

    const estimate = phone.advanceSeconds(10, { isFieldDisturbed: true });

    expect(estimate).toMatchObject({
      ...matchOrientation(30, 135),
      isFieldDisturbed: true,
    });
  });

  it('discards a north that came from a disturbed start', () => {
    const phone = startFilter({ isFieldDisturbed: true });
    phone.advanceSeconds(10);

    const estimate = phone.advanceSeconds(3, { isFieldDisturbed: false });

    expect(estimate).toMatchObject(matchOrientation(30, 135));
  });
});

describe('invalid input', () => {
  const INVALID_SAMPLES = [
    { accelerationMps2: [0, 0, 0] },
    { accelerationMps2: [NaN, 0, 9.8] },
    { rotationRateRadps: [0, Infinity, 0] },
    { magneticFieldUt: [0, 0, 0] },
    { magneticFieldUt: [NaN, NaN, NaN] },
    { timestampSeconds: NaN },
    { timestampSeconds: 0.9 },
  ];

  describe.each([
    ['at the start', 0],
    ['later', 1],
  ])('%s', (_, startSeconds) => {
    it.each(INVALID_SAMPLES)('recovers from %p', invalidFields => {
      const phone = startFilter({ hasNoise: false }, ({ timestampSeconds }) =>
        Math.abs(timestampSeconds - startSeconds) < 0.3 ? invalidFields : {},
      );

      expect(phone.advanceSeconds(2)).toMatchObject(matchOrientation(30, 135));
    });
  });

  it.each([60, -60])('restarts after a timestamp gap of %d s', gapSeconds => {
    const filter = createOrientationFilter(BERLIN_FIELD);
    filter.processSample({
      timestampSeconds: 100,
      accelerationMps2: [0, 0, 9.8],
    });

    const estimate = filter.processSample({
      timestampSeconds: 100 + gapSeconds,
      accelerationMps2: [0, 9.8, 0],
    });

    expect(estimate.tiltDeg).toBeCloseTo(90);
  });
});
