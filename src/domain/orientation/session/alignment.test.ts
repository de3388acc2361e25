import * as fc from 'fast-check';

import { createAlignmentTracker } from './alignment';

const TARGET = { tiltDeg: 30, azimuthDeg: 0 };

/** Returns the tilt's on-target state after each sample, at 10 Hz. */
function trackTilts(tiltsDeg, isSteady = true) {
  const tracker = createAlignmentTracker();
  return tiltsDeg.map(tiltDeg => {
    const reading = { tiltDeg, azimuthDeg: null };
    return tracker.trackAlignment({ reading, isSteady }, TARGET, 0.1).tilt
      .isOnTarget;
  });
}

it('is never on target outside ±3°', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({ min: 26, max: 34, noNaN: true })),
      tiltsDeg => {
        const states = trackTilts(tiltsDeg);

        expect(
          tiltsDeg.filter(
            (tiltDeg, index) => states[index] && Math.abs(tiltDeg - 30) > 3,
          ),
        ).toEqual([]);
      },
    ),
    { seed: 3 },
  );
});

it('does not flicker at the edge of the band', () => {
  expect(trackTilts([32, 32.9, 33.1, 32.9, 33.1, 32.9])).toEqual([
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
});

it('accepts a deviation of 2.9° that persists', () => {
  expect(trackTilts(Array(20).fill(32.9)).at(-1)).toBe(true);
});

it('is not on target while the phone moves', () => {
  expect(trackTilts([30], false)).toEqual([false]);
});

it('takes the short way across north', () => {
  const observation = {
    reading: { tiltDeg: 30, azimuthDeg: 358 },
    isSteady: true,
  };

  const { azimuth } = createAlignmentTracker().trackAlignment(
    observation,
    TARGET,
    0.1,
  );

  expect(azimuth).toEqual({ deviationDeg: 2, isOnTarget: true });
});
