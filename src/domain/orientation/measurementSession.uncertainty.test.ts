import { clamp } from 'es-toolkit';

import { rotateField } from '@test/orientation/rotateField';
import { startSessionWithNorth } from '@test/orientation/startMeasurementSession';

const WALK_START_SECONDS = 8;

/** Moves the phone, at azimuth 180°, while the field rotates by `angleDeg`. */
function walkThroughRotatingField(angleDeg, durationSeconds) {
  const overrideSample = sample => {
    const walkSeconds = sample.timestampSeconds - WALK_START_SECONDS;
    const progress = clamp(walkSeconds / durationSeconds, 0, 1);
    return { magneticFieldUt: rotateField(sample, angleDeg * progress) };
  };
  const { session, phone } = startSessionWithNorth({}, { overrideSample });
  phone.startScript('wobble');
  return { session, phone, measurement: phone.advanceSeconds(durationSeconds) };
}

it.each([-14, -10, 10, 14])(
  'covers the error from a field that rotates by %d° during a walk',
  angleDeg => {
    const { north, reading } = walkThroughRotatingField(
      angleDeg,
      15,
    ).measurement;

    expect(Math.abs(reading.azimuthDeg - 180)).toBeLessThan(
      north.uncertaintyDeg,
    );
  },
);

it('keeps an uncertainty under 4° during a walk in a constant field', () => {
  const { north } = walkThroughRotatingField(0, 15).measurement;

  expect(north.uncertaintyDeg).toBeLessThan(4);
});

it('limits the uncertainty from corrections to 15°', () => {
  const { north } = walkThroughRotatingField(20, 30).measurement;

  expect(north.uncertaintyDeg).toBeCloseTo(15, 0);
});

it('resets the uncertainty at the next acquisition', () => {
  const { session, phone } = walkThroughRotatingField(14, 15);

  session.acquireNorth();

  expect(phone.advanceSeconds(3).north.uncertaintyDeg).toBeCloseTo(3, 0);
});

it('does not count a turn without a gyroscope as uncertainty', () => {
  const { phone } = startSessionWithNorth({ hasGyroscope: false });

  const { north } = phone.advanceSeconds(5, { azimuthDeg: 220 });

  expect(north.uncertaintyDeg).toBeCloseTo(6, 0);
});
