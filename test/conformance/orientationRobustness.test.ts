import { mean, range } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { toRadians } from '@/domain/angles';

import {
  calculateRestRmse,
  calculateRmse,
  listRecordings,
  manifest,
  readRecording,
  replayRows,
} from './orientationReplay';

const BIAS_RADPS = [0.5, -0.5, 0.5].map(toRadians);

function startInMotion(rows, fileName) {
  const [[, firstRestEndSeconds]] = manifest[fileName].rest_intervals_s;
  return rows.filter(row => row.timestampSeconds > firstRestEndSeconds + 2);
}

function startAtOffset(rows, offsetSeconds) {
  return rows
    .filter(row => row.timestampSeconds >= offsetSeconds)
    .map(row => ({
      ...row,
      timestampSeconds: row.timestampSeconds - offsetSeconds,
    }));
}

function addGyroscopeBias(rows) {
  return rows.map(row => ({
    ...row,
    rotationRateRadps: vec3.add([], row.rotationRateRadps, BIAS_RADPS),
  }));
}

function halveSampleRate(rows) {
  return rows.filter((_, index) => index % 2 === 0);
}

function repeatFieldSamples(rows) {
  return rows.map((row, index) => ({
    ...row,
    magneticFieldUt: rows[index - (index % 5)].magneticFieldUt,
  }));
}

function dropSamples(rows) {
  return rows.filter(row => row.timestampSeconds % 10 < 9.7);
}

describe.each([
  ['a start in motion', startInMotion],
  ['a gyroscope bias of 0.5°/s on each axis', addGyroscopeBias],
  ['samples at 25 Hz', halveSampleRate],
  ['a magnetometer at 10 Hz', repeatFieldSamples],
  ['a 0.3 s gap every 10 s', dropSamples],
])('with %s', (_, degradeRows) => {
  it.each(listRecordings('imu_undisturbed'))(
    '%s is within 0.5° of tilt and 2° of azimuth at rest',
    fileName => {
      const rows = degradeRows(readRecording(fileName), fileName);

      const rmse = calculateRestRmse(fileName, replayRows(fileName, rows));

      expect(rmse.tiltDeg).toBeLessThanOrEqual(0.5);
      expect(rmse.azimuthDeg).toBeLessThanOrEqual(2);
    },
  );
});

// Single starts exceed 8°: see Limits in docs/orientation.md.
it.each(listRecordings('phone_disturbed'))(
  '%s has a mean azimuth RMSE within 8° over 19 start offsets',
  fileName => {
    const rows = readRecording(fileName);

    const rmsesDeg = range(0, 95, 5).map(
      offsetSeconds =>
        calculateRmse(replayRows(fileName, startAtOffset(rows, offsetSeconds)))
          .azimuthDeg,
    );

    expect(mean(rmsesDeg)).toBeLessThanOrEqual(8);
  },
);
