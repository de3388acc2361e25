import { chunk, mean, median, memoize } from 'es-toolkit';
import Papa from 'papaparse';

import { wrapDifferenceDeg } from '@/domain/angles';
import { createOrientationFilter } from '@/domain/orientation/orientationFilter';

import { readSampleJson, readSampleText } from './samples';

const WARM_UP_SECONDS = 5;
const REST_MARGIN_SECONDS = 2;
const WINDOW_ROW_COUNT = 100;

/** The magnetic model at the time and location of the phone recordings. */
export const GRENOBLE_FIELD = {
  fieldNormUt: 47.1,
  fieldDipDeg: 61,
  declinationDeg: 0,
};

export const manifest = readSampleJson('orientation', 'manifest.json');

export function listRecordings(...groups) {
  return Object.keys(manifest).filter(fileName =>
    groups.includes(manifest[fileName].group),
  );
}

export function readRecording(fileName) {
  const { data } = Papa.parse(readSampleText('orientation', fileName), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return data.map(row => ({
    timestampSeconds: row.time_s,
    accelerationMps2: [row.accel_x_mps2, row.accel_y_mps2, row.accel_z_mps2],
    rotationRateRadps: [row.gyro_x_radps, row.gyro_y_radps, row.gyro_z_radps],
    magneticFieldUt: [row.mag_x_ut, row.mag_y_ut, row.mag_z_ut],
    rawMagneticFieldUt: [row.mag_raw_x_ut, row.mag_raw_y_ut, row.mag_raw_z_ut],
    truthTiltDeg: row.truth_tilt_deg ?? null,
    truthAzimuthDeg: row.truth_azimuth_deg,
    osAttitude: [row.os_qx, row.os_qy, row.os_qz, row.os_qw],
  }));
}

/** Returns each row with the filter's estimate. */
export function replayRows(fileName, rows) {
  const filter = createOrientationFilter({
    fieldNormUt: manifest[fileName].field_norm_ut,
    fieldDipDeg: manifest[fileName].field_dip_deg,
    declinationDeg: 0,
  });
  return rows.map(row => ({ ...row, ...filter.processSample(row) }));
}

export const replayRecording = memoize(fileName =>
  replayRows(fileName, readRecording(fileName)),
);

function splitRests(fileName, marginSeconds, rows = replayRecording(fileName)) {
  return manifest[fileName].rest_intervals_s.map(([start, end]) =>
    rows.filter(
      ({ timestampSeconds }) =>
        timestampSeconds >= start + marginSeconds && timestampSeconds <= end,
    ),
  );
}

const hasTruth = row => row.truthTiltDeg !== null;
const hasAzimuth = tiltDeg => tiltDeg >= 10 && tiltDeg <= 170;
const getTiltErrorDeg = row => row.tiltDeg - row.truthTiltDeg;
export const getAzimuthErrorDeg = row =>
  wrapDifferenceDeg(row.azimuthDeg - row.truthAzimuthDeg);
const calculateRms = values => Math.sqrt(mean(values.map(value => value ** 2)));

function calculateDeviationDeg(anglesDeg) {
  const offsetsDeg = anglesDeg.map(angleDeg =>
    wrapDifferenceDeg(angleDeg - anglesDeg[0]),
  );
  const meanDeg = mean(offsetsDeg);
  return calculateRms(offsetsDeg.map(offsetDeg => offsetDeg - meanDeg));
}

export function calculateRmse(rows) {
  const scoredRows = rows.filter(
    row => hasTruth(row) && row.timestampSeconds >= WARM_UP_SECONDS,
  );
  return {
    tiltDeg: calculateRms(scoredRows.map(getTiltErrorDeg)),
    azimuthDeg: calculateRms(
      scoredRows
        .filter(row => hasAzimuth(row.truthTiltDeg))
        .map(getAzimuthErrorDeg),
    ),
  };
}

export function calculateRestRmse(fileName, rows = replayRecording(fileName)) {
  return calculateRmse(splitRests(fileName, REST_MARGIN_SECONDS, rows).flat());
}

/** The median standard deviation of the 2 s windows at rest. */
export function calculateJitter(fileName) {
  const windows = splitRests(fileName, REST_MARGIN_SECONDS)
    .flatMap(restRows => chunk(restRows, WINDOW_ROW_COUNT))
    .filter(
      window =>
        window.length === WINDOW_ROW_COUNT &&
        window.every(row => hasAzimuth(row.tiltDeg)),
    );
  const calculateMedianDeg = key =>
    median(
      windows.map(window => calculateDeviationDeg(window.map(row => row[key]))),
    );
  return {
    tiltDeg: calculateMedianDeg('tiltDeg'),
    azimuthDeg: calculateMedianDeg('azimuthDeg'),
  };
}

function isSettled(row) {
  return (
    !hasTruth(row) ||
    (Math.abs(getTiltErrorDeg(row)) <= 0.5 &&
      Math.abs(getAzimuthErrorDeg(row)) <= 2)
  );
}

/** For each rest, the seconds until the start of the first settled 2 s. */
export function calculateSettleTimes(fileName) {
  return splitRests(fileName, 0).map(restRows => {
    const settledRow = restRows
      .slice(0, -WINDOW_ROW_COUNT)
      .find((_, index) =>
        restRows.slice(index, index + WINDOW_ROW_COUNT).every(isSettled),
      );
    return settledRow
      ? settledRow.timestampSeconds - restRows[0].timestampSeconds
      : Infinity;
  });
}
