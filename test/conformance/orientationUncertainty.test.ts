import { clamp, meanBy, range } from 'es-toolkit';

import { createMeasurementSession } from '@/domain/orientation/measurementSession';
import { rotateField } from '@test/orientation/rotateField';

import {
  getAzimuthErrorDeg,
  GRENOBLE_FIELD,
  listRecordings,
  readRecording,
} from './orientationReplay';

const SESSION_START_SECONDS = range(5, 85, 10);
const SESSION_SECONDS = 35;
const ACQUISITION_ROW_INDEX = 150;

function splitSessions(fileName) {
  const rows = readRecording(fileName);
  return SESSION_START_SECONDS.map(startSeconds =>
    rows.filter(
      ({ timestampSeconds }) =>
        timestampSeconds >= startSeconds &&
        timestampSeconds < startSeconds + SESSION_SECONDS,
    ),
  );
}

/** Rotates by 12° at 1°/s after the acquisition, in alternating directions. */
function addFieldRotation(rows, sessionIndex) {
  const sign = sessionIndex % 2 === 0 ? -1 : 1;
  const startSeconds = rows[0].timestampSeconds + 6;
  return rows.map(row => ({
    ...row,
    magneticFieldUt: rotateField(
      row,
      sign * clamp(row.timestampSeconds - startSeconds, 0, 12),
    ),
  }));
}

function replaySession(rows) {
  const session = createMeasurementSession({
    referenceField: GRENOBLE_FIELD,
    hasMagnetometer: true,
  });
  return rows.map((row, index) => {
    if (index === ACQUISITION_ROW_INDEX) session.acquireNorth();
    const { north, reading } = session.processSample(row);
    return { ...row, north, azimuthDeg: reading?.azimuthDeg ?? null };
  });
}

/** The share of azimuths whose error is within the displayed uncertainty. */
function calculateCoveragePct(sessions) {
  const rows = sessions
    .flatMap(replaySession)
    .filter(row => row.truthTiltDeg >= 10 && row.truthTiltDeg <= 90)
    .filter(row => row.azimuthDeg !== null);
  return meanBy(rows, row =>
    Math.abs(getAzimuthErrorDeg(row)) <= Math.round(row.north.uncertaintyDeg)
      ? 100
      : 0,
  );
}

it.each([
  [85, 'phone_undisturbed'],
  [65, 'phone_disturbed'],
])('covers %d%% of the azimuth errors in %s', (minCoveragePct, group) => {
  const sessions = listRecordings(group).flatMap(splitSessions);

  expect(calculateCoveragePct(sessions)).toBeGreaterThanOrEqual(minCoveragePct);
});

it('covers 70% of the azimuth errors in a gradually rotating field', () => {
  const sessions = listRecordings('phone_undisturbed')
    .flatMap(splitSessions)
    .map(addFieldRotation);

  expect(calculateCoveragePct(sessions)).toBeGreaterThanOrEqual(70);
});
