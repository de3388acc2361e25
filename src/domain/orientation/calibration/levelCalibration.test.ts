import { createOrientationFilter } from '@/domain/orientation/orientationFilter';
import { BERLIN_FIELD, connectPhone } from '@test/orientation/connectPhone';

import { createLevelCalibration } from './levelCalibration';

function calibrateLevel(settings = {}, turnDeg = 180) {
  const calibration = createLevelCalibration();
  const phone = connectPhone(calibration.processSample, {
    tiltDeg: 2,
    hasCameraBump: true,
    ...settings,
  });
  calibration.startReading();
  phone.advanceSeconds(2);
  phone.advanceSeconds(5, { spinDeg: turnDeg });
  calibration.startReading();
  return phone.advanceSeconds(2);
}

it.each([true, false])(
  'separates a 1.2° camera bump from a 2° slope (gyroscope: %p)',
  hasGyroscope => {
    expect(calibrateLevel({ hasGyroscope }).correctionDeg).toBeCloseTo(1.2, 1);
  },
);

it('removes the camera bump from the tilt of a panel', () => {
  const filter = createOrientationFilter(BERLIN_FIELD);
  const phone = connectPhone(filter.processSample, {
    tiltDeg: 35,
    hasCameraBump: true,
    hasNoise: false,
  });

  filter.setSurfaceNormal(calibrateLevel().surfaceNormal);

  expect(phone.advanceSeconds(1).tiltDeg).toBeCloseTo(35, 1);
});

it('rejects a turn of 90°', () => {
  expect(calibrateLevel({}, 90).reason).toBe('notTurned');
});

it.each([6, 30])('rejects a surface with a slope of %d°', tiltDeg => {
  expect(calibrateLevel({ tiltDeg }).reason).toBe('tooSteep');
});

it('rejects a correction that no phone needs', () => {
  expect(calibrateLevel({ tiltDeg: 6, hasGyroscope: false }, 0).reason).toBe(
    'implausible',
  );
});

it('takes no reading while the phone moves', () => {
  const calibration = createLevelCalibration();
  const phone = connectPhone(calibration.processSample, { tiltDeg: 0 });
  phone.startScript('wobble');

  calibration.startReading();

  expect(phone.advanceSeconds(5).status).toBe('measuring');
});
