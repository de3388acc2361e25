import { mean } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { calculateBearingDeg } from '@/domain/orientation/vectors';

import {
  calculateJitter,
  calculateRestRmse,
  calculateRmse,
  calculateSettleTimes,
  listRecordings,
  replayRecording,
} from './orientationReplay';

describe.each(listRecordings('imu_undisturbed', 'imu_disturbed'))(
  '%s',
  fileName => {
    it('is within 0.3° of tilt and 1° of azimuth at rest', () => {
      const rmse = calculateRestRmse(fileName);

      expect(rmse.tiltDeg).toBeLessThanOrEqual(0.3);
      expect(rmse.azimuthDeg).toBeLessThanOrEqual(1);
    });

    it('settles within 1 s of a cold start', () => {
      expect(calculateSettleTimes(fileName)[0]).toBeLessThanOrEqual(1);
    });

    it('settles within 2.5 s of every movement', () => {
      expect(Math.max(...calculateSettleTimes(fileName))).toBeLessThanOrEqual(
        2.5,
      );
    });
  },
);

it.each(
  listRecordings(
    'imu_undisturbed',
    'imu_disturbed',
    'imu_field_offset',
    'phone_rest',
  ),
)('%s jitters at most 0.05° in tilt and 0.1° in azimuth', fileName => {
  const jitter = calculateJitter(fileName);

  expect(jitter.tiltDeg).toBeLessThanOrEqual(0.05);
  expect(jitter.azimuthDeg).toBeLessThanOrEqual(0.1);
});

describe.each([
  ['phone_undisturbed', 5.5],
  ['phone_disturbed', 8],
])('walking, %s', (group, maxAzimuthRmseDeg) => {
  it.each(listRecordings(group))(
    `%s is within 1.3° of tilt and ${maxAzimuthRmseDeg}° of azimuth`,
    fileName => {
      const rmse = calculateRmse(replayRecording(fileName));

      expect(rmse.tiltDeg).toBeLessThanOrEqual(1.3);
      expect(rmse.azimuthDeg).toBeLessThanOrEqual(maxAzimuthRmseDeg);
    },
  );
});

it('has at most half the azimuth error of the OS in a disturbed field', () => {
  const walks = listRecordings('phone_disturbed').map(fileName =>
    replayRecording(fileName),
  );
  const osWalks = walks.map(rows =>
    rows.map(row => ({
      ...row,
      azimuthDeg: calculateBearingDeg(
        vec3.transformQuat([], [0, 0, 1], row.osAttitude),
      ),
    })),
  );
  const calculateMeanRmseDeg = recordings =>
    mean(recordings.map(rows => calculateRmse(rows).azimuthDeg));

  expect(calculateMeanRmseDeg(osWalks)).toBeCloseTo(12.5, 1);
  expect(calculateMeanRmseDeg(walks)).toBeLessThanOrEqual(6.2);
});
